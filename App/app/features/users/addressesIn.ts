import { i18n } from '@stowshot/data';

const NAME_THEN_ADDRESS =
  /(?:"[^"\n]*"|[^@<>;"\n])*[<([]([^<>()[\]]*@[^<>()[\]]*)[>)\]]/;
const REMARK = /\([^()@]*\)/;
const WORD = /([^\s,;]+)/;
const PARTS = new RegExp(
  [NAME_THEN_ADDRESS, REMARK, WORD].map(part => part.source).join('|'),
  'g',
);

/** A spreadsheet's row has the name and telephone in cells of their own. */
function addressCellsOf(line: string): string[] {
  const cells = line.split('\t').filter(cell => cell.includes('@'));
  return cells.length > 0 ? cells : [line];
}

function withoutNames(cell: string): string {
  return cell.replace(
    PARTS,
    (_part, bracketed?: string, word?: string) =>
      word ?? `;${bracketed ?? ''};`,
  );
}

/** With only one @, a space or comma is a slip. Cutting there would leave a stranger's address. */
function splitIfSeveral(piece: string): string[] {
  return /@.*@/.test(piece) ? piece.split(/[\s,]/) : [piece];
}

/**
 * The e-mail addresses in what was typed, or pasted from a mail program or a spreadsheet. It leaves out only what is
 * plainly a name. Anything else stays, so that a mistyped address is refused, not dropped.
 */
export function addressesIn(text: string): string[] {
  return text
    .split('\n')
    .flatMap(addressCellsOf)
    .flatMap(cell => withoutNames(cell).split(/;|,\s/))
    .flatMap(splitIfSeveral)
    .map(piece => piece.replace(/^[\s,'"]*(mailto:)?|[\s,'"]+$/gi, ''))
    .filter(Boolean);
}

export function notAnAddress(text: string): string {
  return i18n.t('“{text}” is not an e-mail address', { text });
}
