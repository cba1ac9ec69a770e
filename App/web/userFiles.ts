import type { DropListener } from '@app/device';

/** Opens the browser's file chooser. Empty if the person cancels. */
export function chooseFiles(
  accepted: string[],
  several: boolean,
): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = several;
  input.hidden = true;
  input.accept = accepted.join();
  // Safari forgets an input that is not in the page.
  document.body.append(input);

  return new Promise(resolve => {
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export function watchDroppedFiles(listener: DropListener<File[]>): () => void {
  const watching = new AbortController();
  const on = (
    type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
    handle?: (transfer: DataTransfer) => void,
  ): void =>
    window.addEventListener(
      type,
      event => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Otherwise the browser would leave the app to show the file.
        event.preventDefault();
        handle?.(event.dataTransfer);
      },
      { signal: watching.signal },
    );

  // Every element that the pointer crosses is entered before the last one is left.
  let entered = 0;
  const setEntered = (count: number): void => {
    entered = Math.max(count, 0);
    listener.onHover(entered > 0);
  };

  on('dragenter', () => setEntered(entered + 1));
  on('dragleave', () => setEntered(entered - 1));
  on('dragover');
  on('drop', transfer => {
    setEntered(0);
    listener.onDrop(Array.from(transfer.files));
  });
  return () => watching.abort();
}
