// Finds native views as a person would: by their text, or by their role and name.
import { setTimeout } from 'node:timers/promises';

import { root } from '../system/fabric';
import { TEXT_INPUTS } from '../views/text-input';

const LOOK_EVERY_MS = 20;
/** Counted in looks and not by the clock, which also runs while Jest translates a screen. */
const MOST_LOOKS = 1500;

/** Tries until `check` stops throwing, and gives its result. */
export async function waitFor(check) {
  for (let looks = 1; ; looks++) {
    try {
      return await check();
    } catch (error) {
      if (looks === MOST_LOOKS)
        throw new Error(`${error.message}\n\nOn screen:\n${describeScreen()}`, {
          cause: error,
        });
    }
    await setTimeout(LOOK_EVERY_MS);
  }
}

/** A view and, in order, all that `childrenOf` finds under it. */
function gather(view, childrenOf, views = []) {
  views.push(view);
  for (const child of childrenOf(view)) gather(child, childrenOf, views);
  return views;
}

/** Every view, shown or covered. */
export const allViews = (view = root) =>
  gather(view, ({ children }) => children);

const isShown = ({ props }) =>
  props.display !== 'none' && props.activityState !== 0;

const uncoveredChildren = ({ name, children }) =>
  (name === 'RNSScreenStack' ? children.slice(-1) : children).filter(isShown);

export const topModal = () =>
  allViews().findLast(({ name }) => name === 'RCTModalHostView');

/** The views of the screen in front, or of the modal that covers it. */
export const shownViews = () => gather(topModal() ?? root, uncoveredChildren);

const textOf = view =>
  view.name === 'RCTRawText'
    ? view.props.text
    : view.children.map(textOf).join('');

const isSilent = ({ props }) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

function nameOf(view) {
  if (view.props.accessibilityLabel) return view.props.accessibilityLabel;
  if (view.name === 'RCTText') return textOf(view);
  const spoken = view.children.filter(child => !isSilent(child));
  return spoken.map(nameOf).filter(Boolean).join(' ');
}

const roleOf = ({ name, props }) =>
  TEXT_INPUTS.includes(name)
    ? 'textbox'
    : (props.role ?? props.accessibilityRole);

function matches(text, wanted) {
  const plain = text.replace(/\s+/g, ' ').trim();
  return typeof wanted === 'string' ? plain === wanted : wanted.test(plain);
}

export const queryText = text =>
  shownViews().find(
    view => view.name === 'RCTText' && matches(textOf(view), text),
  );

export const queryRole = (role, name) =>
  shownViews().find(
    view => roleOf(view) === role && matches(nameOf(view), name),
  );

/** Waits until `query` gives something. */
export const find = (query, description) =>
  waitFor(() => {
    const found = query();
    if (!found) throw new Error(`There is no ${description}`);
    return found;
  });

export const findText = text => find(() => queryText(text), `text ${text}`);

export const findRole = (role, name) =>
  find(() => queryRole(role, name), `${role} ${name}`);

/** Waits until an image from a matching address has loaded. */
export const findImage = address =>
  find(
    () =>
      shownViews().find(
        ({ props, outcome }) =>
          outcome?.width && matches(props.source[0].uri, address),
      ),
    `image from ${address}`,
  );

export const describeScreen = () =>
  shownViews()
    .flatMap(view => {
      if (view.name === 'RCTImageView')
        return `image: ${view.props.source?.[0].uri} ${JSON.stringify(view.outcome)}`;
      if (roleOf(view)) return `${roleOf(view)}: ${nameOf(view)}`;
      return view.name === 'RCTText' && !isSilent(view) ? textOf(view) : [];
    })
    .join('\n');
