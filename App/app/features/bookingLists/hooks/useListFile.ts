import { fromByteArray } from 'base64-js';

import { i18n, listSizeRefusal } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { type ChosenFile, useDevice } from '@app/device';
import { useDrops } from '@app/hooks/useDrops';

export interface ListFile {
  name: string;
  /** Read once, so that what is imported is what was previewed. */
  base64: string;
}

/** A workbook or CSV file from the device: chosen in its picker or, in a browser, dropped on the window. */
export function useListFile(onFile: (file: ListFile) => void): {
  choose: () => void;
  takesDrops: boolean;
  hovering: boolean;
} {
  const { documents } = useDevice();

  async function read([file, another]: ChosenFile[]): Promise<void> {
    if (!file) return;
    const refusal = another
      ? i18n.t('Drop one file at a time')
      : listSizeRefusal(file.size)?.detail;
    if (refusal) return notify(refusal, 'wrong');
    const bytes = new Uint8Array(await file.arrayBuffer());
    onFile({ name: file.name, base64: fromByteArray(bytes) });
  }
  const failed = (): void =>
    notify(i18n.t('The file could not be opened'), 'wrong');
  const hovering = useDrops(documents, files => void read(files).catch(failed));

  return {
    choose: () => void documents.pickList().then(read).catch(failed),
    takesDrops: 'watchDrops' in documents,
    hovering,
  };
}
