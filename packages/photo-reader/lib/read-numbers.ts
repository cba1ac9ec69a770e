import { uniqBy } from 'es-toolkit';

import {
  type Finding,
  isNumberKind,
  NUMBER_KINDS,
  type NumberKind,
  type Reading,
  type ReadingKind,
} from '@stowshot/data';

import { OutOfTimeError, type Scanner } from './page/scanner';
import { Search } from './search';
import { toFinding } from './sighting';

export async function readNumbers(
  scanner: Scanner,
  kinds: readonly ReadingKind[],
): Promise<Reading> {
  const { whole } = scanner.picture;
  const search = new Search(scanner, kinds.filter(isNumberKind));
  const gather = (): Finding[] =>
    NUMBER_KINDS.filter(kind => kinds.includes(kind)).flatMap(kind =>
      uniqBy(search.found(kind), ({ value }) => value).map(sighting =>
        toFinding(kind, sighting, whole),
      ),
    );

  try {
    await search.run();
  } catch (error) {
    // With nothing to show, "not found" would be untrue: the search was cut short.
    if (!(error instanceof OutOfTimeError) || gather().length === 0)
      throw error;
  }

  const findings = gather();
  const best = (kind: NumberKind): string | null =>
    findings.find(finding => finding.kind === kind)?.value ?? null;
  return {
    containerNo: best('container'),
    bookingNo: best('booking'),
    sealNo: best('seal'),
    findings,
    aspectRatio: whole.width / whole.height,
  };
}
