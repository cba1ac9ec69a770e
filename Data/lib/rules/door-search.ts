import type { Shipment } from '../model/shipment';
import type { Step } from '../model/step';

/** The drafts for a container, oldest first. One that only recorded it as the wrong box is not among them. */
export function draftsForBox<Found extends Shipment>(
  containerNo: string,
  shipments: readonly Found[],
): Found[] {
  // A record that an earlier version of the app stored may lack its expected values.
  const isFor = ({ expected = [], ...numbers }: Partial<Shipment>): boolean =>
    numbers.containerNo === containerNo ||
    expected.some(({ value }) => value === containerNo);
  return shipments
    .filter(each => each.status === 'draft' && isFor(each))
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

/** Where a door's photo goes. A later step that asks for the container too, such as closing, has not been reached. */
export function stepForDoor(steps: readonly Step[]): Step | undefined {
  return (
    steps.find(({ items }) => items.some(({ kind }) => kind === 'container')) ??
    steps[0]
  );
}
