import {
  i18n,
  LIMITS,
  ProblemError,
  refuseIf,
  type SheetRow,
  type Table,
  tooManyColumns,
} from '@stowshot/data';

import { createChild } from '../child-process';
import { type Asker, createLane } from '../jobs/turns';
import type { Answer, WorkbookCalls } from './workbook.child';

interface SheetTop {
  name: string;
  rows: SheetRow[];
}

const lane = createLane({ slots: 2, mostWaiting: 3 });

async function resultOf<Result>(
  call: Promise<Answer<Result>>,
): Promise<Result> {
  const answer = await call.catch(() => {
    throw new ProblemError('limit_reached', {
      detail: i18n.t(
        'This workbook takes too much time or memory to read. Copy the list into a workbook of its own.',
      ),
    });
  });
  if ('result' in answer) return answer.result;
  refuseIf(answer.refusal);
  throw new ProblemError('invalid', {
    detail: i18n.t(
      'This file is damaged, or is no workbook. Save it again as an Excel workbook (.xlsx).',
    ),
  });
}

/** One sheet of an .xlsx file. Reading it blocks a thread for seconds and takes much memory, so it gets a process of its own. */
export function readWorkbook(
  asker: Asker,
  file: Buffer,
  choose: (sheets: SheetTop[]) => SheetTop | undefined,
): Promise<Table> {
  return lane.take(asker, async ({ signal }) => {
    const reader = createChild<WorkbookCalls>('workbook', {
      answerMs: 40_000,
      nodeFlags: ['--max-old-space-size=768'],
    });
    signal.addEventListener('abort', reader.end);
    try {
      const calls = reader.reach();
      const tops = await resultOf(calls.open(file, i18n.language));
      const sheet = choose(tops)?.name ?? null;
      const rows =
        sheet === null
          ? []
          : await resultOf(calls.readSheet(sheet, i18n.language));
      if (rows.some(({ cells }) => cells.length > LIMITS.importColumns))
        throw tooManyColumns();
      return { rows, sheet, sheets: tops.map(({ name }) => name) };
    } finally {
      reader.end();
    }
  });
}
