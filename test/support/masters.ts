import { itemIdOf, stepIdOf } from '../../dev/demo/master';
import type { TestOrganisation } from './organisation';

/** Adds a ready-made master. As in the organisation's own helpers, steps go by name and tags by label. */
export async function addMaster(
  org: TestOrganisation,
  readyMade,
  name = readyMade,
) {
  const { id } = await org.admin.call('createMaster', { name, readyMade });
  const { items: steps } = await org.admin.call('listSteps', { masterId: id });
  const edits = (tags: Record<string, string>) =>
    Object.entries(tags).map(([label, value]) => ({
      tagItemId: itemIdOf(steps, label),
      value,
    }));
  return {
    id,
    steps,
    draft: (fields = {}) => org.draft({ masterId: id, ...fields }),
    upload: (shipment, step, tags = {}) =>
      org.upload(shipment, {
        stepId: stepIdOf(steps, step),
        tags: JSON.stringify(edits(tags)),
      }),
    tag: (photo, tags) =>
      org.operator.call('updateTags', { id: photo.id, tags: edits(tags) }),
  };
}
