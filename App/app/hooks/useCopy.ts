import { notify, notifyOfError } from '@app/components/Notice';
import { useDevice } from '@app/device';

interface Copy {
  text: string;
  /** Says what was copied: "Link copied". */
  notice: string;
}

/** Gives the function that puts a text on the clipboard, and says so. */
export function useCopy(): (copy: Copy) => void {
  const device = useDevice();
  return ({ text, notice }) =>
    void device.copyText(text).then(() => notify(notice), notifyOfError);
}
