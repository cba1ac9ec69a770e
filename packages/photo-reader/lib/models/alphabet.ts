export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Stands for the network's "no character here". */
export const BLANK = '_';

const PUNCTUATION = '-/.,:#()+';
/** Enough for the Chinese labels of booking, seal, container and bill of lading numbers. */
const LABEL_HAN = '订舱铅封条箱提单编号';

/** All that numbers and their labels are read in, so that an O never has to compete with a 口. */
export const SYMBOLS = `${BLANK} ${DIGITS}${LETTERS}${PUNCTUATION}${LABEL_HAN}`;

export interface Alphabet {
  /** The character of each of the recogniser's outputs. */
  characters: string[];
  /** The outputs that count towards a symbol, and that symbol's place in SYMBOLS. */
  folds: { output: number; symbol: number }[];
}

/** Case, width and accents fold away. Other marks count as blank, and other scripts not at all. */
function symbolOf(character: string): number | null {
  const plain = character
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/\p{Pd}/u, '-')
    .toUpperCase();
  if (plain.length === 1 && SYMBOLS.includes(plain))
    return SYMBOLS.indexOf(plain);
  return /\p{L}/u.test(character) ? null : SYMBOLS.indexOf(BLANK);
}

export function parseAlphabet(dictionary: string): Alphabet {
  const characters = ['', ...dictionary.replace(/\n$/, '').split('\n'), ' '];
  const folds = characters.flatMap((character, output) => {
    const symbol = symbolOf(character);
    return symbol === null ? [] : [{ output, symbol }];
  });
  return { characters, folds };
}
