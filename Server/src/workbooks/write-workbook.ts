// The libraries that write workbooks build them in memory, or are no longer kept. This one is sent as it is made.
import type { Readable } from 'node:stream';

import escapeXml from 'escape-html';

import { columnLetters } from '@stowshot/data';

import { toZip } from '../utils/zip';
import { serialOfClock } from './serial-dates';

/** A workbook's times have no zone: `clock` is YYYY-MM-DD HH:mm. */
export type WorkbookCell = string | number | { clock: string } | null;

export interface WorkbookColumn {
  heading: string;
  /** In characters. It is widened if its heading needs more. */
  width: number;
  /** What is typed into it later stays text too, with its zeros. */
  isText?: boolean;
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats';
const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

/** Places in `cellXfs` below. */
const STYLE = { text: 1, time: 2, heading: 3 };
const CHUNK_LENGTH = 65_536;

const relations = (...links: [type: string, target: string][]): string =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(
      ([type, target], index) =>
        `<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const partsAround = (sheetName: string): Record<string, string> => ({
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="${TYPES}-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${TYPES}-officedocument.spreadsheetml.sheet.main+xml"/>
<Override PartName="/xl/worksheets/sheet1.xml" ContentType="${TYPES}-officedocument.spreadsheetml.worksheet+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${TYPES}-officedocument.spreadsheetml.styles+xml"/>
</Types>`,
  '_rels/.rels': relations(['officeDocument', 'xl/workbook.xml']),
  'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}">
<bookViews><workbookView/></bookViews>
<sheets><sheet name="${escapeXml(sheetName)}" sheetId="1" r:id="rId1"/></sheets>
</workbook>`,
  'xl/_rels/workbook.xml.rels': relations(
    ['worksheet', 'worksheets/sheet1.xml'],
    ['styles', 'styles.xml'],
  ),
  'xl/styles.xml': `<styleSheet ${MAIN}>
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`,
});

/**
 * A workbook writes a character that XML forbids as _x0007_, so text that happens to look like that must be escaped
 * too.
 */
function escapeText(text: string): string {
  return escapeXml(text).replace(
    /[\p{Cc}\ufffe\uffff]|_(?=x[\da-f]{4}_)/giu,
    character =>
      `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function cellXml(cell: WorkbookCell, at: string, textStyle: number): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
  if (typeof cell === 'string')
    return `<c r="${at}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>`;
  return `<c r="${at}" s="${STYLE.time}"><v>${serialOfClock(cell.clock)}</v></c>`;
}

function rowXml(cells: readonly WorkbookCell[], row: number): string {
  const style = row === 1 ? STYLE.heading : STYLE.text;
  const xml = cells.map((cell, place) =>
    cellXml(cell, `${columnLetters(place)}${row}`, style),
  );
  return `<row r="${row}">${xml.join('')}</row>`;
}

function widthOf({ heading, width }: WorkbookColumn): number {
  // A Chinese character is as wide as two letters.
  return Math.max(width, heading.replace(/\p{sc=Han}/gu, '--').length + 2);
}

async function* sheetXml(
  columns: readonly WorkbookColumn[],
  rows: AsyncIterable<readonly WorkbookCell[]>,
): AsyncGenerator<Buffer> {
  const widths = columns.map(
    (column, place) =>
      `<col min="${place + 1}" max="${place + 1}" width="${widthOf(column)}" customWidth="1" style="${column.isText ? STYLE.text : 0}"/>`,
  );
  const headings = columns.map(({ heading }) => heading);
  let xml = `${PROLOGUE}<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>${rowXml(headings, 1)}`;
  let row = 1;
  for await (const cells of rows) {
    xml += rowXml(cells, ++row);
    if (xml.length < CHUNK_LENGTH) continue;
    yield Buffer.from(xml);
    xml = '';
  }
  yield Buffer.from(`${xml}</sheetData></worksheet>`);
}

/** An .xlsx file of one sheet. Text is stored as text, so it never runs as a formula or loses its zeros. */
export function toWorkbook(
  sheetName: string,
  columns: readonly WorkbookColumn[],
  rows: AsyncIterable<readonly WorkbookCell[]>,
): Readable {
  const shared = { modifiedAt: new Date(), compress: true };
  return toZip([
    ...Object.entries(partsAround(sheetName)).map(([path, xml]) => ({
      ...shared,
      path,
      read: () => PROLOGUE + xml,
    })),
    {
      ...shared,
      path: 'xl/worksheets/sheet1.xml',
      read: () => sheetXml(columns, rows),
    },
  ]);
}
