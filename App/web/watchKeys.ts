/** Each of these has its own use for the arrow keys. */
const KEEPS_ITS_KEYS = 'input, textarea, [role=radiogroup], [aria-modal]';

export function watchKeys(onKey: (key: string) => void): () => void {
  function listener(event: KeyboardEvent): void {
    const { key, target } = event;
    // With these, the same keys are the browser's Back and Forward.
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    // Dictation would set off a character that acts anywhere on the page (WCAG 2.1.4).
    if (key.length === 1) return;
    if (target instanceof Element && target.closest(KEEPS_ITS_KEYS)) return;
    onKey(key);
  }
  addEventListener('keydown', listener);
  return () => removeEventListener('keydown', listener);
}
