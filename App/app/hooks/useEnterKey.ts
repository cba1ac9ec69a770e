import { useRef, useState } from 'react';
import type {
  TextInputKeyPressEvent,
  TextInputProps,
  TextInputSubmitEditingEvent,
} from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import type { KeyPress } from '@app/components/Touchable';

/** Longer than a hand scanner pauses between two keys. */
const END_OF_SCAN_MS = 150;

interface Form<Id> {
  /** The text fields, in order. */
  ids: readonly Id[];
  valueOf: (id: Id) => string;
  focus: (id: Id) => void;
  /** Enter in the last of them. */
  onEnd: () => void;
  /** A second Enter within this time is ignored. By default, that is only a scanner's. */
  repeatMs?: number;
}

export type EnterProps = Pick<
  TextInputProps,
  | 'enterKeyHint'
  | 'onSubmitEditing'
  | 'onKeyPress'
  | 'selection'
  | 'onSelectionChange'
>;

/** Some scanners type LF as Ctrl+J, with which a browser opens its downloads and takes the focus. */
function ignoreLineFeed(event: TextInputKeyPressEvent): void {
  const { key, ctrlKey }: Partial<KeyPress> = event.nativeEvent;
  if (ctrlKey && key?.toLowerCase() === 'j') event.preventDefault();
}

/** The props with which Enter leads from one text field to the next, for a person and for a hand scanner that types. */
export function useEnterKey<Id extends string>({
  ids,
  valueOf,
  focus,
  onEnd,
  repeatMs = END_OF_SCAN_MS,
}: Form<Id>): (id: Id) => EnterProps {
  const arrival = useRef<{ id: string; text: string; time: number }>(null);
  // What Enter finds in a field is selected, so that a scan replaces it rather than running on from it.
  const [selected, setSelected] = useState<{ id: string; text: string }>();

  // It waits, or the LF of a CR LF would press a button on whatever follows the form.
  const end = useDebouncedCallback((id: Id, entered: string) => {
    const typingWentOn = !entered.endsWith(valueOf(id));
    if (!typingWentOn) onEnd();
  }, END_OF_SCAN_MS);

  function enter(
    id: Id,
    next: Id | undefined,
    { nativeEvent: { text }, timeStamp: time }: TextInputSubmitEditingEvent,
  ): void {
    const last = arrival.current;
    const isRepeat =
      last?.id === id && last.text === text && time - last.time < repeatMs;
    if (isRepeat || end.isPending()) return;
    if (!next) return end(id, text);

    const found = { id: next, text: valueOf(next) };
    arrival.current = { ...found, time };
    focus(next);
    if (found.text) setSelected(found);
  }

  return id => {
    const next = ids[ids.indexOf(id) + 1];
    return {
      enterKeyHint: next ? 'next' : 'done',
      onSubmitEditing: event => enter(id, next, event),
      onKeyPress: ignoreLineFeed,
      ...(selected?.id === id && {
        selection:
          selected.text === valueOf(id)
            ? { start: 0, end: selected.text.length }
            : undefined,
        onSelectionChange: () => setSelected(undefined),
      }),
    };
  };
}
