import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { lineSchema } from '../model/fields';
import { toEnteredLine } from '../text';
import { type KindRules, PLAIN } from './kind';

/** Letter case and spacing make no other option. Accents and signs do: A+ is not A-. */
function keyOf(text: string): string {
  return text.normalize('NFKC').toUpperCase().replace(/\s/g, '');
}

function optionsError(options: readonly string[]): string | undefined {
  if (options.length === 0) return i18n.t('A choice needs at least one option');
  const keys = options.map(keyOf);
  const repeated = options.find(
    (option, index) => keys.indexOf(keyOf(option)) < index,
  );
  return repeated && i18n.t('“{option}” is listed twice', { option: repeated });
}

/** A value is the option's own text, so it reads the same after the option has been renamed or removed. */
export const choice: KindRules<{ options?: string[] }> = {
  ...PLAIN,
  settings: {
    options: z
      .array(
        lineSchema(() => i18n.t('An option'), LIMITS.optionLength),
        { error: () => i18n.t('Options must be a list') },
      )
      .max(LIMITS.optionsPerChoice, {
        error: () =>
          i18n.t('A choice may have at most {most} options', {
            most: LIMITS.optionsPerChoice,
          }),
      }),
  },
  settingErrors: ({ options = [] }) => ({ options: optionsError(options) }),
  keyOf,
  normalise(text, { options }) {
    const line = toEnteredLine(text);
    return options?.find(option => keyOf(option) === keyOf(line)) ?? line;
  },
  error: (value, { options }) =>
    options?.includes(value) ? null : i18n.t('Choose one of the options'),
};
