/** Stands for the name of someone who has been removed. */
export const FORMER_USER = 'Former user';

/** For each of its letters: the digits, small capitals and letters of other scripts that look the same. */
const LOOKALIKES: Record<string, string> = {
  f: '[fƒꜰꞙꬵϝғքᖴꓝ]',
  o: '[o0øɵᴏоөοσօⲟꓳ०๐〇]',
  r: '[rɍɼɾʀᴦгᎡᏒᖇꓣ]',
  m: '([mɱʍᴍмμϻᎷᗰⲙꓟ]|[rг][nпո])',
  e: '[e3ɛᴇ℮еєҽεᎬꓰ]',
  u: '[uvʋᴜицμυսᑌꓴ]',
  s: '[s5$ƽꜱѕտᏕᏚꓢ]',
};
const INVISIBLE_OR_ACCENT = /[\p{M}\p{Cf}\u115f\u1160]/gu;
const GAP = /[^\p{L}\p{N}$℮]+/gu;
const RIGHT_TO_LEFT_OVERRIDE = '\u202e';

/** Whether a reader could take this name for the mark of a removed person. */
export function passesForFormerUser(name: string): boolean {
  // It shows the letters in another order than they are stored in, and no real name needs it.
  if (name.includes(RIGHT_TO_LEFT_OVERRIDE)) return true;
  const letters = Array.from(FORMER_USER.toLowerCase()).flatMap(
    letter => LOOKALIKES[letter] ?? [],
  );
  return new RegExp(`(^|[^a-z])${letters.join(' ?')}`, 'iu').test(
    name.normalize('NFKD').replace(INVISIBLE_OR_ACCENT, '').replace(GAP, ' '),
  );
}
