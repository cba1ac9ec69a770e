import type { TextFieldProps } from '@app/components/TextField';

const MOST_LINES = 8;

/** For a field that a list is pasted into. A long list scrolls inside it, so that the rest of the form stays near. */
export function listInput(lines: number): Partial<TextFieldProps> {
  return {
    multiline: true,
    numberOfLines: Math.min(lines, MOST_LINES),
    textAlignVertical: 'top',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
  };
}
