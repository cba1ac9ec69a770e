import { evidenceFileName, evidenceUrl, i18n } from '@stowshot/data';

import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend } from '@app/data';
import { useDevice } from '@app/device';
import { withLanguage } from '@app/language';

/** Gives the function that downloads a shipment's ZIP. */
export function useEvidenceExport(id: string): () => void {
  const backend = useBackend();
  const { documents } = useDevice();

  async function download(): Promise<void> {
    // A download can neither renew a lapsed token nor say why it was refused, and this call does both.
    const { reference, photoCount } = await backend.call('getShipment', { id });
    notify(
      i18n.t(
        'Downloading a ZIP with {count, plural, one {# photo} other {# photos}}',
        { count: photoCount },
      ),
      'accent',
    );
    await documents.saveFromServer(
      backend.locateFile(withLanguage(evidenceUrl(id))),
      evidenceFileName(reference),
    );
  }
  return () => void download().catch(notifyOfError);
}
