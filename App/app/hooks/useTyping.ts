import { createContext, use } from 'react';

/** Hears of typing in any field below it. A phone's keyboard and a handheld's keypad touch none of the app's views. */
export const TypingContext = createContext<(() => void) | undefined>(undefined);

/** For the `onChange` of every TextInput. */
export function useTyping(): (() => void) | undefined {
  return use(TypingContext);
}
