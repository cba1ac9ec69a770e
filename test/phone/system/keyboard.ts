import { emit } from './modules';
import { isAndroid, SCREEN } from './platform';

const HEIGHT = 336;

export let isKeyboardOpen = false;

/** Android tells of the keyboard only once it has moved. */
function moveKeyboard(open) {
  if (open === isKeyboardOpen) return;
  isKeyboardOpen = open;
  const frameWhen = shown => ({
    screenX: 0,
    screenY: SCREEN.height - (shown ? HEIGHT : 0),
    width: SCREEN.width,
    height: shown || !isAndroid ? HEIGHT : 0,
  });
  for (const tense of isAndroid ? ['Did'] : ['Will', 'Did'])
    emit(`keyboard${tense}${open ? 'Show' : 'Hide'}`, {
      ...(!isAndroid && { startCoordinates: frameWhen(!open) }),
      endCoordinates: frameWhen(open),
      duration: isAndroid ? 0 : 250,
      easing: 'keyboard',
    });
}

export const showKeyboard = () => moveKeyboard(true);
export const hideKeyboard = () => moveKeyboard(false);
