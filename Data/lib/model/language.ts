import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LANGUAGES } from '../language/languages';

export const languageSchema = z.enum(LANGUAGES, {
  error: () =>
    i18n.t('Language must be one of these: {codes}', {
      codes: LANGUAGES.join(', '),
    }),
});

/** What a person chooses. Null is the language of whichever device they use. */
export const ownLanguageSchema = languageSchema.nullable();
