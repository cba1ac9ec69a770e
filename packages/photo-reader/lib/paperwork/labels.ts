import type { NumberKind } from '@stowshot/data';

/** `other` labels a number that must not be taken for one of ours. */
export type LabelKind = NumberKind | 'other';

export interface Label {
  /** More than one for a heading such as "Container / Seal No.". */
  kinds: LabelKind[];
  /** Whether it says "No." or ends in a colon. A bare "Booking" may be only a title. */
  isExplicit: boolean;
  start: number;
  end: number;
}

/** A space in a wording is optional, since the recogniser drops many. */
const WORDINGS: Record<LabelKind, string[]> = {
  booking: [
    'BOOKING( CONFIRMATION| CONF\\b| ?/ (RELEASE|EDO|DO\\b|SO\\b))?',
    'BKN?G(?=\\b|NO|NU|REF)',
    'BOOK(?=\\W*(NO|#))',
    'BK(?=\\W*(NO|#))',
    'BUCHUNGS?',
    'BOEKINGS?',
    'RESERVA(TION)?',
    '订舱(单|编)?号?',
  ],
  seal: [
    'SEAL(?!AND|ED|ING)(S\\b|\\(S\\))?( [12](?= ?:| ))?',
    'PLOMBEN?',
    'PLOMB\\b',
    'SIEGEL',
    'ZEGEL',
    'PRECINTOS?',
    'SELLOS?\\b',
    'SCELLE',
    'LACRE',
    'SIGILLO',
    'SO CHI\\b',
    '(铅封|封条|封铅)号?',
    '封号',
  ],
  container: [
    'CONTAINERS?',
    'CONTENEDOR',
    'CONTENEUR',
    'CONT\\b',
    'CNTR',
    'CTNR',
    'EQUIPMENT',
    '箱号',
  ],
  other: [
    '[HM]?B/L',
    '[HM]?BL(?=\\W|NO)',
    'BOL\\b',
    'BILL OF LADING',
    'WAYBILL',
    'ORDER',
    'P\\.?O(?=\\W|NO)',
    'INVOICE',
    'CONTRACT',
    'VOYAGE',
    'VOY\\b',
    'VESSEL',
    'TEL\\b',
    'PHONE',
    'FAX\\b',
    'CALL\\b',
    'LOT(?=\\W|NO)',
    'BATCH',
    'ITEM',
    'SKU',
    'ART(?=\\W|NO)',
    'PART(?=\\W|NO)',
    'MODEL',
    '[SPC]/NO?',
    'TRACKING',
    '提单号?',
  ],
};

/** Short ones count only as whole words: a value may well start with N or ID. */
const NUMBER_WORD =
  '(NUMBERS?|NUMMER|REFERENCE|(NOS|NBR|NUM|NR|REF|ID|CODE|N)\\b(?!/A|-)|REF(?=NO)|(?!N0\\d)NO(\\(S\\))?|#)';

/** Lets a wording match through the usual misreadings. */
function loosely(wording: string): string {
  return wording
    .replace(/ (?=[A-Z[])/g, ' ?')
    .replaceAll('O', '[O0]')
    .replace(/[IL]/g, '[IL1]');
}

const KINDS = Object.keys(WORDINGS) as LabelKind[];
const LABEL = new RegExp(
  `(?:${KINDS.map(kind => `(?<${kind}>${kind === 'other' ? '\\b' : ''}(?:${loosely(WORDINGS[kind].join('|'))}))`).join('|')})` +
    `(?<numbered>(?:[ .-]{0,2}${loosely(NUMBER_WORD)})*)[.,]?(?: ?\\([A-Z .]+\\))?(?<colon> *:)?`,
  'g',
);

export function findLabels(text: string): Label[] {
  const labels: Label[] = [];
  for (const { 0: words, index, groups = {} } of text.matchAll(LABEL)) {
    const label = {
      kinds: KINDS.filter(kind => groups[kind]),
      isExplicit: Boolean(groups.numbered || groups.colon),
      start: index,
      end: index + words.length,
    };
    // "BL-004512" is a value, whatever it starts with.
    if (!label.isExplicit && /^-\d/.test(text.slice(label.end))) continue;
    const last = labels.at(-1);
    if (last && /^ ?(\/|AND) ?$/.test(text.slice(last.end, label.start))) {
      last.kinds = [...new Set([...last.kinds, ...label.kinds])];
      last.isExplicit ||= label.isExplicit;
      last.end = label.end;
    } else labels.push(label);
  }
  return labels;
}

/** Whether a text is only the "No." of a heading that runs over two lines. */
export function isNumberWord(text: string): boolean {
  return new RegExp(`^${loosely(NUMBER_WORD)}\\W*$`).test(text);
}
