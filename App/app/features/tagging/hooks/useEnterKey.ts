import { useRef, useState } from 'react';
import type {
  TextInput,
  TextInputKeyPressEvent,
  TextInputSubmitEditingEvent,
} from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { DOUBLE_TAP_MS } from '@app/components/TapGuard';
import type { KeyPress } from '@app/components/Touchable';
import type { ControlProps, FormItem } from '@app/features/tagKinds/kind';

import { takesText } from '../formItems';

/** Longer than a hand scanner pauses between two keys. */
const END_OF_SCAN_MS = 150;

interface Form {
  fields: readonly FormItem[];
  valueOf: (fieldId: string) => string;
  /** Enter in the last text field, with the tags that take no typing and are still empty. */
  onEnd: (unanswered: FormItem[]) => void;
}

/** Some scanners type LF as Ctrl+J, with which a browser opens its downloads and takes the focus. */
function ignoreLineFeed(event: TextInputKeyPressEvent): void {
  const { key, ctrlKey }: Partial<KeyPress> = event.nativeEvent;
  if (ctrlKey && key?.toLowerCase() === 'j') event.preventDefault();
}

/** The props with which Enter leads from one text field to the next, for a person and for a hand scanner that types. */
export function useEnterKey({
  fields,
  valueOf,
  onEnd,
}: Form): (field: FormItem) => ControlProps['input'] {
  const inputs = useRef<Record<string, TextInput | null>>({});
  const arrival = useRef<{ id: string; text: string; time: number }>(null);
  // What Enter finds in a field is selected, so that a scan replaces it rather than running on from it.
  const [selected, setSelected] = useState<{ id: string; text: string }>();
  const typed = fields.filter(takesText);

  // It waits, or the LF of a CR LF would press a button on whatever follows the form.
  const end = useDebouncedCallback((id: string, entered: string) => {
    const typingWentOn = !entered.endsWith(valueOf(id));
    if (!typingWentOn)
      onEnd(fields.filter(field => !takesText(field) && !valueOf(field.id)));
  }, END_OF_SCAN_MS);

  function enter(
    id: string,
    next: FormItem | undefined,
    { nativeEvent: { text }, timeStamp: time }: TextInputSubmitEditingEvent,
  ): void {
    const last = arrival.current;
    const isRepeat =
      last?.id === id && last.text === text && time - last.time < DOUBLE_TAP_MS;
    if (isRepeat || end.isPending()) return;
    if (!next) return end(id, text);

    const found = { id: next.id, text: valueOf(next.id) };
    arrival.current = { ...found, time };
    inputs.current[next.id]?.focus();
    if (found.text) setSelected(found);
  }

  return field => {
    if (!takesText(field)) return {};
    const { id } = field;
    const next = typed[typed.indexOf(field) + 1];
    return {
      ref: input => void (inputs.current[id] = input),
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
