// What a person does, as the events that the native side would send.
import { setImmediate } from 'node:timers/promises';

import { fire } from '../system/fabric';
import { hideKeyboard, isKeyboardOpen } from '../system/keyboard';
import { emit } from '../system/modules';
import { isAndroid } from '../system/platform';
import { enterReturn, enterText, focusedField } from '../views/text-input';
import { find, queryRole, shownViews, topModal } from './screen';

/** Lets React draw what follows at once from an event, and the views take it up. */
export async function settle() {
  for (let turn = 0; turn < 5; turn++) await setImmediate();
}

const findEnabled = (role, name) =>
  find(() => {
    const view = queryRole(role, name);
    const { accessibilityState, editable } = view?.props ?? {};
    return !accessibilityState?.disabled && editable !== false && view;
  }, `enabled ${role} ${name}`);

/** React Native decides who gets the touch, so a list may take it to close the keyboard. */
export async function tap(view) {
  const touch = {
    identifier: 0,
    target: view.tag,
    pageX: 1,
    pageY: 1,
    locationX: 1,
    locationY: 1,
    timestamp: performance.now(),
  };
  const event = { ...touch, changedTouches: [touch] };
  fire(view, 'topTouchStart', { ...event, touches: [touch] });
  fire(view, 'topTouchEnd', { ...event, touches: [] });
  await settle();
}

export const press = async (name, role = 'button') =>
  tap(await findEnabled(role, name));

/** Replaces a field's text. The field takes the focus, and the keyboard opens. */
export async function type(label, text) {
  enterText(await findEnabled('textbox', label), text);
  await settle();
}

export async function pressReturn() {
  enterReturn(focusedField);
  await settle();
}

function pressHardwareBack() {
  const modal = topModal();
  if (isKeyboardOpen) hideKeyboard();
  else if (modal) fire(modal, 'topRequestClose');
  else emit('hardwareBackPress');
}

function swipeFromEdge() {
  const stack = shownViews().find(({ name }) => name === 'RNSScreenStack');
  const screen = stack?.children.slice(1).at(-1);
  if (!screen || screen.props.gestureEnabled === false) return;
  const event = screen.props.preventNativeDismiss
    ? 'topNativeDismissCancelled'
    : 'topDismissed';
  fire(screen, event, { dismissCount: 1 });
}

/** Android's Back button, or the swipe from the edge on iOS. */
export async function goBack() {
  if (isAndroid) pressHardwareBack();
  else swipeFromEdge();
  await settle();
}
