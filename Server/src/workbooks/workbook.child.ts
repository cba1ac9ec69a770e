import { read, type WorkSheet } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';

import {
  HEADER_WITHIN_ROWS,
  i18n,
  type Language,
  LIMITS,
  MOST_FILLED_ROWS,
  type Problem,
  ProblemError,
  type SheetRow,
} from '@stowshot/data';

import { serveParent } from '../child-process';
import { inLanguage, loadLanguages } from '../language';
import { rowsOf } from './sheet-rows';

const MOST_PARTS = 5000;

/** Hidden rows are only reported with `cellStyles`. */
const OPTIONS = {
  dense: true,
  cellNF: true,
  cellStyles: true,
  cellHTML: false,
};

/** The same ZIP without compression. No part is unpacked past the size that it declares, and those are limited. */
function unpacked(file: Uint8Array): Buffer {
  let [bytes, count] = [0, 0];
  const parts = unzipSync(file, {
    filter({ name, size, originalSize }) {
      if (
        name === 'mimetype' ||
        name === 'xl/workbook.bin' ||
        name.endsWith('.iwa')
      ) {
        throw new ProblemError('invalid', {
          detail: i18n.t(
            'This is an .ods, .xlsb or Numbers file. Save it as an Excel workbook (.xlsx), or copy its rows and paste them.',
          ),
        });
      }
      bytes += Math.max(size, originalSize);
      if (bytes > LIMITS.workbookBytes || ++count > MOST_PARTS) {
        throw new ProblemError('limit_reached', {
          detail: i18n.t(
            'A workbook may hold at most {most} MB once unpacked. Copy the list into a workbook of its own.',
            { most: LIMITS.workbookBytes / 2 ** 20 },
          ),
        });
      }
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }));
}

let workbook: Buffer;
let is1904 = false;

/** The first rows of each sheet that is not hidden. */
function open(file: Uint8Array): { name: string; rows: SheetRow[] }[] {
  workbook = unpacked(file);
  const { SheetNames, Sheets, Workbook } = read(workbook, {
    ...OPTIONS,
    sheetRows: HEADER_WITHIN_ROWS,
  });
  is1904 = !!Workbook?.WBProps?.date1904;
  return SheetNames.flatMap((name, at) => {
    const sheet = Sheets[name];
    return sheet && !Workbook?.Sheets?.[at]?.Hidden
      ? { name, rows: rowsOf(sheet, is1904) }
      : [];
  });
}

function readSheet(name: string): SheetRow[] {
  function upTo(sheetRows: number): WorkSheet {
    const { Sheets } = read(workbook, { ...OPTIONS, sheets: name, sheetRows });
    return Sheets[name] ?? {};
  }
  // A sheet that is far too long is refused for its first rows, without reading the rest.
  const start = upTo(MOST_FILLED_ROWS * 1.2);
  const rows = rowsOf(start, is1904);
  const mayGoOn =
    '!fullref' in start || (rows.at(-1)?.number ?? 0) > MOST_FILLED_ROWS;
  return mayGoOn ? rowsOf(upTo(0), is1904) : rows;
}

export type Answer<Result> = { result: Result } | { refusal: Problem | null };

/** An error loses its fields on the way to the parent. Null stands for a file that the libraries cannot read. */
function answering<Input, Result>(
  work: (input: Input) => Result,
): (input: Input, language: Language) => Answer<Result> {
  return (input, language) => {
    try {
      return { result: inLanguage(language, () => work(input)) };
    } catch (error) {
      return { refusal: error instanceof ProblemError ? error.problem : null };
    }
  };
}

const calls = { open: answering(open), readSheet: answering(readSheet) };

export type WorkbookCalls = typeof calls;

await loadLanguages();
serveParent(calls);
