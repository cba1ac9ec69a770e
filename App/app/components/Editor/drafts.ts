import {
  createContext,
  type Dispatch,
  type SetStateAction,
  use,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { useRoute } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** What one person has in their open forms: by the screen's route key, then by name. It is only ever in memory. */
export type Drafts = Map<string, Record<string, unknown>>;

export const DraftsContext = createContext<Drafts | undefined>(undefined);

function useDraft<Value>(
  name: string,
): [kept: Value | undefined, keep: (value: Value) => void] {
  const drafts = use(DraftsContext);
  const { key } = useRoute();
  return [
    drafts?.get(key)?.[name] as Value | undefined,
    value => drafts?.set(key, { ...drafts.get(key), [name]: value }),
  ];
}

/** As useState, but the value is back when its screen is, after a sign-in or a turn has ended. `name` is unique in the screen. */
export function useDraftState<Value>(
  name: string,
  initial: Value | (() => Value),
  /** With false, it is only useState. */
  isKept = true,
): [Value, Dispatch<SetStateAction<Value>>] {
  const [kept = initial, keep] = useDraft<Value>(name);
  const [value, setValue] = useState(kept);
  useEffect(() => {
    if (isKept) keep(value);
  });
  return [value, setValue];
}

/** As `useDraftState`, for a whole form. Never give it one that holds a password. */
export function useDraftForm<Values extends FieldValues>(
  name: string,
  form: Pick<UseFormReturn<Values>, 'reset' | 'subscribe'>,
): void {
  const [kept, keep] = useDraft<Record<'values' | 'defaults', Values>>(name);

  const resume = useEffectEvent(() => {
    if (kept) {
      // Restores the defaults that the form was opened with. Against newer ones, a colleague's change would count as
      // typed here, and be undone.
      form.reset(kept.defaults);
      form.reset(kept.values, { keepDefaultValues: true });
    }
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) =>
        keep({ values, defaults: defaultValues as Values }),
    });
  });
  useEffect(() => resume(), []);
}
