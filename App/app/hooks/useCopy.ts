import { notify, notifyOfError } from '@app/components/Notice';
import { useDevice } from '@app/device';

/** Gives the function that puts a text on the clipboard, and says so by its name. */
export function useCopy(): (name: string, text: string) => void {
  const device = useDevice();
  return (name, text) =>
    void device
      .copyText(text)
      .then(() => notify(`${name} copied`), notifyOfError);
}
