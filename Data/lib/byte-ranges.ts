/** From `start` up to, but without, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

/** The parts of a range that none of the others covers, in order. */
export function withoutRanges(
  range: ByteRange,
  others: readonly ByteRange[],
): ByteRange[] {
  const gaps: ByteRange[] = [];
  let { start } = range;
  for (const other of [...others].sort((a, b) => a.start - b.start)) {
    gaps.push({ start, end: Math.min(other.start, range.end) });
    start = Math.max(start, other.end);
  }
  gaps.push({ start, end: range.end });
  return gaps.filter(gap => gap.start < gap.end);
}
