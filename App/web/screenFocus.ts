import type { FrontScreen } from '@app/device';

/** Marks the control that was last used on a screen. Kept in the page, it goes when the screen does. */
const LAST_USED = 'data-last-used-on';

function shown(selector: string): HTMLElement[] {
  return [...document.querySelectorAll<HTMLElement>(selector)].filter(
    element => element.getClientRects().length > 0,
  );
}

const lastUsedOn = ({ key }: FrontScreen): string => `[${LAST_USED}="${key}"]`;

function startOf(screen: FrontScreen): HTMLElement | undefined {
  const [lastUsed] = shown(lastUsedOn(screen));
  // On a desk a tab starts at the list, which is a section. Any other screen stands beside that.
  const own = screen.isTab ? '' : ':not(section *)';
  const [title] = shown(`main h1${own}`);
  if (title) title.tabIndex = -1;
  return lastUsed ?? title ?? shown(`main button:not(#skip-link)${own}`)[0];
}

/**
 * Moves the keyboard's focus to the title of a screen that opens, and back to the control that was last used on one
 * that is uncovered. It waits for the next frame, so that it never makes the browser lay out a page twice.
 */
export function createScreenFocus(): (screen: FrontScreen) => void {
  let front: FrontScreen | undefined;
  let adrift = false;
  /** The title or sheet that has the focus. Loading replaces the one, and closing removes the other. */
  let holder: Element | null = null;

  function settle(): void {
    if (!adrift || !front) return;
    // A table keeps it while a row opens beside it, so that the keys go on to the next row.
    const taken = shown(
      ':is(input, textarea, [role=grid], [aria-modal] *):focus',
    );
    if (taken.length > 0) adrift = false;
    else startOf(front)?.focus({ preventScroll: true });
  }

  addEventListener('focusin', ({ target }) => {
    if (!front || !(target instanceof Element)) return;
    adrift = false;
    holder = target.closest('h1, [aria-modal]');
    // Returning to a field would raise a phone's keyboard.
    if (!target.matches('main :not(h1, input, textarea, nav *, #skip-link)'))
      return;
    document.querySelector(lastUsedOn(front))?.removeAttribute(LAST_USED);
    target.setAttribute(LAST_USED, front.key);
  });

  new MutationObserver(() => {
    if (holder && !holder.isConnected) adrift = true;
    if (adrift) requestAnimationFrame(settle);
  }).observe(document.body, { childList: true, subtree: true });

  return screen => {
    // A page that has just loaded is read from its top.
    if (front && front.key !== screen.key) {
      adrift = true;
      requestAnimationFrame(settle);
    }
    front = screen;
  };
}
