// iOS presents one modal at a time, and takes a moment to dismiss it. Android stacks them freely.
import { setImmediate, setTimeout } from 'node:timers';

import { addNativeView } from '../system/fabric';
import { isAndroid } from '../system/platform';

const SLIDE_MS = 500;

let presented;
let isPickerOpen = false;
let isPickerLeaving = false;

export const presentPicker = () => (isPickerOpen = true);

/** The photo picker has answered, and begins to slide away. */
export function dismissPicker() {
  isPickerOpen = false;
  isPickerLeaving = true;
  setTimeout(() => (isPickerLeaving = false), SLIDE_MS);
}

if (!isAndroid)
  addNativeView('RCTModalHostView', {
    mount(view) {
      if (presented || isPickerOpen || isPickerLeaving)
        console.error('iOS refused a modal: another is presented');
      else presented = view;
    },
    unmount(view) {
      if (isPickerLeaving)
        console.error('iOS left an empty modal under the photo picker');
      if (view === presented) setImmediate(() => (presented = undefined));
    },
  });
