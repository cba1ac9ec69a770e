/** A screen reader sends only `click`, and dictation only `input`. */
const EVENTS = ['pointerdown', 'keydown', 'wheel', 'click', 'input'];

export function watchActivity(onActivity: () => void): () => void {
  const watch = new AbortController();
  const options = { capture: true, passive: true, signal: watch.signal };
  for (const name of EVENTS) addEventListener(name, onActivity, options);
  return () => watch.abort();
}
