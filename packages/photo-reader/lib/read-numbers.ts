import type { NumberKind, Reading } from '@stowshot/data';

import { Ballot } from './containers/ballot';
import { OWNER_CODE, readFromOwnerCode } from './containers/in-lines';
import { readStacked } from './containers/stacked';
import { isTall, lookAnyWayUp } from './page/page';
import type { Scanner } from './page/scanner';
import { toFinding } from './sighting';

export async function readNumbers(
  scanner: Scanner,
  kinds: readonly NumberKind[],
): Promise<Reading> {
  const { whole } = scanner.picture;
  const ballot = new Ballot();
  const page = await lookAnyWayUp(scanner, whole, 640 * 448);
  const boxes = page.boxes.filter(box => !isTall(box));
  for (const box of boxes) {
    if (OWNER_CODE.test((await scanner.peek(box)).compact))
      await readFromOwnerCode(scanner, ballot, await scanner.read(box), boxes);
  }
  if (!ballot.isSettled())
    await readStacked(scanner, ballot, whole, 1280 * 800);
  const findings = ballot
    .winners()
    .map(sighting => toFinding('container', sighting, whole))
    .filter(({ kind }) => kinds.includes(kind));
  return {
    containerNo: findings[0]?.value ?? null,
    bookingNo: null,
    sealNo: null,
    findings,
    aspectRatio: whole.width / whole.height,
  };
}
