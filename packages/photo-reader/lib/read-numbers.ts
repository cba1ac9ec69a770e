import { uniqBy } from 'es-toolkit';

import {
  type Finding,
  NUMBER_KINDS,
  type NumberKind,
  type Reading,
  type ReadingKind,
} from '@stowshot/data';

import { DoorSearch } from './door/door-search';
import { OutOfTimeError, type Scanner } from './page/scanner';
import { Search } from './search';
import { toFinding } from './sighting';

export async function readNumbers(
  scanner: Scanner,
  kinds: readonly ReadingKind[],
): Promise<Reading> {
  const { whole } = scanner.picture;
  // A door is found by its number.
  const search = new Search(
    scanner,
    kinds.map(kind => (kind === 'door' ? 'container' : kind)),
  );
  const door = kinds.includes('door') ? new DoorSearch(scanner) : undefined;
  const gather = (): Finding[] =>
    NUMBER_KINDS.filter(kind => kinds.includes(kind)).flatMap(kind =>
      uniqBy(search.found(kind), ({ value }) => value).map(sighting =>
        toFinding(kind, sighting, whole),
      ),
    );

  try {
    await search.run();
    await door?.run(search.found('container')[0]);
  } catch (error) {
    const isEmpty = gather().length === 0 && !door?.found().doorFindings.length;
    // With nothing to show, "not found" would be untrue: the search was cut short.
    if (!(error instanceof OutOfTimeError) || isEmpty) throw error;
  }

  const findings = gather();
  const best = (kind: NumberKind): string | null =>
    findings.find(finding => finding.kind === kind)?.value ?? null;
  return {
    containerNo: best('container'),
    bookingNo: best('booking'),
    sealNo: best('seal'),
    findings,
    ...door?.found(),
    unsure: search.unsure(),
    aspectRatio: whole.width / whole.height,
  };
}
