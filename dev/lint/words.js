import lingui from 'eslint-plugin-lingui';

import { wholeMessages } from './whole-messages.js';

/** Refuses a bare string wherever a person could come to read it. */
export const words = {
  files: ['{App,Data,Server,packages/report-pdf}/**/*.{ts,tsx}'],
  ignores: [
    '**/*.{test,stories}.{ts,tsx}',
    'App/.storybook/**',
    'Data/lib/language/languages.ts',
    'Server/src/db/migrations/**',
    // For whoever runs the server, or writes a program against it.
    'Server/src/{main,settings,verify}.ts',
    'Server/src/verify/**',
    'Server/src/http/{openapi,route-notes}.ts',
    'Server/src/child-process.ts',
    // SQL, XML, CSS and the operators of PDF.
    'Server/src/db/{announcements,database}.ts',
    'Server/src/workbooks/write-workbook.ts',
    'App/web/sharedPage/styles/**',
    'App/web/{screenFocus,watchKeys}.ts',
    'App/web/page/stylePage.ts',
    'packages/report-pdf/lib/text/**',
  ],
  plugins: { lingui, stowshot: { rules: { 'whole-messages': wholeMessages } } },
  rules: {
    'stowshot/whole-messages': 'error',
    'lingui/no-unlocalized-strings': [
      'error',
      {
        // Codes, keys, paths and the names of headers and screens: no spaces, and not simply a capitalised word.
        ignore: [
          '^(?![A-Z][a-z]+[.:?!…]?$)\\S*$',
          '^[^A-Za-z]*$',
          '^Bearer ?$',
          // An SVG path, and an operator of SQL.
          '^M[\\d. LMhvz-]+$',
          '^is not$',
          // A colour, and the route that holds the tabs.
          '^rgba\\(',
          '^Tabs$',
        ],
        ignoreNames: [
          'className',
          'summary',
          'fontFamily',
          'boxShadow',
          'inset',
          'textMode',
          'parent',
          'BROWSER_SANS',
          'd',
          'transform',
          'screen',
          'renewAt',
          'EXAMPLE_NUMBER',
        ],
        ignoreFunctions: [
          'i18n.t',
          'AppRegistry.registerComponent',
          '*.querySelector',
          '*.includes',
          'Error',
          '*.meta',
          '*.navigate',
          '*.popTo',
          'navigation.replace',
          'linkTo',
          'leaveFor',
          'province.startsWith',
          'console.*',
          'logger.*',
          '*.logger.*',
          'log.*',
          '*.select',
          '*.selectFrom',
          '*.innerJoin',
          '*.leftJoin',
          '*.where',
          '*.as',
          '*.returning',
          '*.updateTable',
          '*.setIsolationLevel',
          '*.log.*',
          'blameSetting',
          'request.get',
          'response.set',
          'app.set',
        ],
      },
    ],
  },
};
