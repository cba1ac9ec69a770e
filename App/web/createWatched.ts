import { useSyncExternalStore } from 'react';

/** Like `useState`, for a value that the browser reports whether or not a component is showing it. */
export function createWatched<Value>(
  value: Value,
): [useValue: () => Value, setValue: (next: Value) => void] {
  const watchers = new Set<() => void>();

  function subscribe(watcher: () => void): () => void {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  }
  function useValue(): Value {
    return useSyncExternalStore(subscribe, () => value);
  }
  function setValue(next: Value): void {
    value = next;
    watchers.forEach(watcher => watcher());
  }
  return [useValue, setValue];
}
