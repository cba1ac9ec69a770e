import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 200;

/** What was typed, as of the last pause. */
export function useSettled<Value>(typed: Value): Value {
  return useDebounce(typed, TYPING_PAUSE_MS)[0];
}
