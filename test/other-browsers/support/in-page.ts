// These are sent to the browser as text, so each must stand alone.

/** Screens under the one in front stay in the page, hidden. */
export function shownElements(selector: string, pattern: string) {
  const nameOf = (element: Element) =>
    // An icon is a character of Unicode's private use area.
    (element.ariaLabel ?? element.textContent).replace(/\p{Co}/gu, '').trim();
  return [...document.querySelectorAll(selector)].filter(
    element =>
      new RegExp(pattern).test(nameOf(element)) &&
      element.checkVisibility({ visibilityProperty: true }) &&
      !element.closest('[inert]'),
  );
}

export function guardClicks() {
  const guard = (event: MouseEvent) => {
    // WebDriver cannot work a file chooser, so that stays shut.
    if (event.target.type === 'file') event.preventDefault();
    if (!event.isTrusted || !window.aimedAt) return;
    if (window.aimedAt.contains(event.target)) {
      window.aimedAt = null;
    } else {
      // The control has moved or been drawn anew, and whatever took its place must not be pressed.
      event.preventDefault();
      event.stopPropagation();
    }
  };
  addEventListener('click', guard, { capture: true });
}

/** Lets the next click through only if it lands on this control. */
export function aimAt(control: Element) {
  window.aimedAt = control;
}

export const clickHasLanded = () => !window.aimedAt;
