import { useState } from 'react';
import { Platform } from 'react-native';

import { i18n, PIN_SLIPS_FILE_NAME, pinSlipsUrl } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { useBackend } from '@app/data';
import { useDevice } from '@app/device';
import { withLanguage } from '@app/language';
import { problemOf } from '@app/utils/problemOf';

/** Hands over the PDF of these people's first PINs or, without ids, of everyone's. */
export function usePinSlips(ids?: string[]): {
  busy: boolean;
  print: () => void;
} {
  const backend = useBackend();
  const { documents } = useDevice();
  const [busy, setBusy] = useState(false);

  async function handOver(): Promise<void> {
    // Renews a lapsed token, which a download cannot.
    await backend.call('getMe', {});
    const pdf = await documents.download(
      backend.locateFile(withLanguage(pinSlipsUrl(ids))),
      PIN_SLIPS_FILE_NAME(),
    );
    // A phone prints from its share sheet. The chosen app reads the file later, so it stays in the cache until sign-out.
    if (Platform.OS !== 'web') return documents.share?.(pdf);
    await documents.save(pdf);
    documents.release(pdf);
  }

  function explain(error: unknown): void {
    const { code, detail } = problemOf(error);
    if (code === 'not_found')
      notify(i18n.t('There is no first PIN left to print'), 'waiting');
    else notify(detail, 'wrong');
  }

  return {
    busy,
    print() {
      if (busy) return;
      setBusy(true);
      void handOver()
        .catch(explain)
        .finally(() => setBusy(false));
    },
  };
}
