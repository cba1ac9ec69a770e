import type { Observer } from './verify-files';

const { stderr } = process;
// A terminal has one line rewritten. A log gets a new line, so less often.
const PROGRESS_EVERY_MS = stderr.isTTY ? 200 : 10_000;

export const formatCount = (count: number): string =>
  count.toLocaleString('en');

export function clearProgress(): void {
  if (!stderr.isTTY) return;
  stderr.cursorTo(0);
  stderr.clearLine(1);
}

let shown = { stage: '', at: 0 };

export const showProgress: Observer['progressed'] = (stage, done, total) => {
  const now = Date.now();
  if (stage === shown.stage && now - shown.at < PROGRESS_EVERY_MS) return;
  shown = { stage, at: now };
  const outOf = total === undefined ? '' : ` of ${formatCount(total)}`;
  clearProgress();
  stderr.write(`${stage} files: ${formatCount(done)}${outOf}`);
  if (!stderr.isTTY) stderr.write('\n');
};
