import { i18n, inEveryLanguage, type Words } from '../language/i18n';

/** Stands for the name of someone who has been removed. */
export const FORMER_USER: Words = () => i18n.t('Former user');

/** For its letters: the digits, small capitals and letters of other scripts that look the same. */
const LOOKALIKES: Record<string, string> = {
  f: '[fƒꜰꞙꬵϝғքᖴꓝ]',
  o: '[o0øɵᴏоөοσօⲟꓳ०๐〇]',
  r: '[rɍɼɾʀᴦгᎡᏒᖇꓣ]',
  m: '([mɱʍᴍмμϻᎷᗰⲙꓟ]|[rг][nпո])',
  e: '[e3ɛᴇ℮еєҽεᎬꓰ]',
  u: '[uvʋᴜицμυսᑌꓴ]',
  s: '[s5$ƽꜱѕտᏕᏚꓢ]',
  ł: '[łl]',
  đ: '[đd]',
};
const INVISIBLE_OR_ACCENT = /[\p{M}\p{Cf}\u115f\u1160]/gu;
const GAP = /[^\p{L}\p{N}$℮]+/gu;
const RIGHT_TO_LEFT_OVERRIDE = '\u202e';

function lettersOf(text: string): string {
  return text
    .normalize('NFKD')
    .replace(INVISIBLE_OR_ACCENT, '')
    .replace(GAP, ' ');
}

/** Whether a reader of any language that is loaded could take this name for the mark of a removed person. */
export function passesForFormerUser(name: string): boolean {
  // It shows the letters in another order than they are stored in, and no real name needs it.
  if (name.includes(RIGHT_TO_LEFT_OVERRIDE)) return true;
  const marks = inEveryLanguage(FORMER_USER).map(mark =>
    Array.from(
      lettersOf(mark).toLowerCase().replaceAll(' ', ''),
      letter => LOOKALIKES[letter] ?? letter,
    ).join(' ?'),
  );
  return new RegExp(`(^|[^a-z])(${marks.join('|')})`, 'iu').test(
    lettersOf(name),
  );
}
