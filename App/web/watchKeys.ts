export function watchKeys(onKey: (key: string) => void): () => void {
  const listener = ({ key, altKey, ctrlKey, metaKey }: KeyboardEvent): void => {
    // With these, the same keys are the browser's Back and page zoom.
    if (!altKey && !ctrlKey && !metaKey) onKey(key);
  };
  addEventListener('keydown', listener);
  return () => removeEventListener('keydown', listener);
}
