import { defineConfig } from '@lingui/cli';
import { formatter } from '@lingui/format-json';

import { LANGUAGES } from './Data/lib/language/languages';

const LINK_PAGE = 'App/web/sharedPage';

/** Each part has a catalogue of its own, so that a link's page does not download the app's words. */
const catalogueOf = (
  home: string,
  include = [home],
  exclude: string[] = [],
): { path: string; include: string[]; exclude: string[] } => ({
  path: `${home}/locales/{locale}`,
  include,
  exclude: ['**/*.test.*', '**/*.stories.*', '**/*.d.ts', ...exclude],
});

export default defineConfig({
  locales: LANGUAGES.filter(language => language !== 'en'),
  catalogs: [
    catalogueOf('Data/lib'),
    catalogueOf(
      'App/app',
      ['App/{app,common,native,web}/**/*.{ts,tsx}'],
      [`${LINK_PAGE}/**`],
    ),
    catalogueOf(LINK_PAGE),
    catalogueOf('Server/src', ['Server/src', 'packages/report-pdf/lib']),
  ],
  format: formatter({ style: 'minimal' }),
  orderBy: 'messageId',
});
