import { listSizeRefusal } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { type ChosenFile, useDevice } from '@app/device';
import { useDrops } from '@app/hooks/useDrops';

export interface ListFile {
  name: string;
  /** Read once, so that what is imported is what was previewed. */
  bytes: ArrayBuffer;
}

/** A CSV file from the device: chosen in its picker or, in a browser, dropped on the window. */
export function useListFile(onFile: (file: ListFile) => void): {
  choose: () => void;
  takesDrops: boolean;
  hovering: boolean;
} {
  const { documents } = useDevice();

  async function read([file, another]: ChosenFile[]): Promise<void> {
    if (!file) return;
    const refusal = another
      ? 'Drop one file at a time'
      : listSizeRefusal(file.size)?.detail;
    if (refusal) notify(refusal, 'wrong');
    else onFile({ name: file.name, bytes: await file.arrayBuffer() });
  }
  const failed = (): void => notify('The file could not be opened', 'wrong');
  const hovering = useDrops(documents, files => void read(files).catch(failed));

  return {
    choose: () => void documents.pickCsv().then(read).catch(failed),
    takesDrops: 'watchDrops' in documents,
    hovering,
  };
}
