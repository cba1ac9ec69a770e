// A field holds its own `text`. It ignores what JavaScript sets until JavaScript has seen the latest typing.
import { addNativeView, fire } from '../system/fabric';
import { hideKeyboard, showKeyboard } from '../system/keyboard';

export const TEXT_INPUTS = [
  'AndroidTextInput',
  'RCTMultilineTextInputView',
  'RCTSinglelineTextInputView',
];

export let focusedField;

function moveFocus(view) {
  const left = focusedField;
  focusedField = view;
  if (left && left !== view) {
    fire(left, 'topEndEditing', { text: left.text });
    fire(left, 'topBlur');
  }
  if (view && left !== view) fire(view, 'topFocus');
  if (view) showKeyboard();
  else hideKeyboard();
}

function blur(view) {
  if (view === focusedField) moveFocus(undefined);
}

function setText(view, eventCount = 0, text) {
  if (eventCount >= view.eventCount) view.text = text ?? view.text;
}

export function enterText(view, text) {
  moveFocus(view);
  view.text = text.slice(0, view.props.maxLength);
  fire(view, 'topChange', { text: view.text, eventCount: ++view.eventCount });
}

export function enterReturn(view) {
  const { submitBehavior } = view.props;
  if (submitBehavior === 'newline') return enterText(view, `${view.text}\n`);
  fire(view, 'topSubmitEditing', { text: view.text });
  if (submitBehavior === 'blurAndSubmit') blur(view);
}

for (const name of TEXT_INPUTS)
  addNativeView(name, {
    mount(view) {
      Object.assign(view, { text: '', eventCount: 0 });
      if (view.props.autoFocus) moveFocus(view);
    },
    update: view =>
      setText(view, view.props.mostRecentEventCount, view.props.text),
    unmount: blur,
    commands: { focus: moveFocus, blur, setTextAndSelection: setText },
  });
