import {
  currentSteps,
  everyItemOf,
  itemsChangingKind,
  kindChangeRefusal,
  type Page,
  READY_MADE_MASTERS,
  refuseIf,
  settledItem,
  type Step,
  type StepFields,
  type TagItem,
} from '@stowshot/data';

import type { Handlers, MemberContext } from '../handlers';
import { signEdit } from './authors';

function toItems(
  fields: StepFields['items'],
  stored: TagItem[] = [],
): TagItem[] {
  return fields.map((item, order) => ({
    ...settledItem(item, stored),
    id: item.id ?? crypto.randomUUID(),
    order,
  }));
}

function listed({ steps }: MemberContext, withArchived = false): Page<Step> {
  const items = steps.all().filter(step => withArchived || !step.archived);
  return { items: items.sort((a, b) => a.order - b.order), nextCursor: null };
}

function withItems(
  { photos }: MemberContext,
  step: Step,
  items: TagItem[],
): Step {
  const holdsValues = ({ id }: TagItem): boolean =>
    photos.all().some(photo => photo.tags.some(tag => tag.tagItemId === id));
  refuseIf(
    kindChangeRefusal(itemsChangingKind(step, items).filter(holdsValues)),
  );
  const archivedItems = everyItemOf(step).filter(
    old => !items.some(({ id }) => id === old.id),
  );
  return { ...step, items, archivedItems };
}

export const stepCalls: Handlers = {
  listMasters(_input, { masterId: id, organisation }) {
    const { id: orgId, createdAt } = organisation;
    const name = READY_MADE_MASTERS.stuffing.name();
    return {
      items: [{ id, orgId, name, archived: false, createdAt }],
      nextCursor: null,
    };
  },
  listSteps: ({ include }, context) => listed(context, !!include),
  getStepSnapshot: ({ id }, { snapshots }) => snapshots.get(id),

  createStep: (input, { steps, organisation, masterId }) =>
    steps.create(input.id, id => ({
      id,
      orgId: organisation.id,
      masterId,
      name: input.name,
      hint: input.hint ?? '',
      minPhotos: input.minPhotos ?? 0,
      order: steps.all().length,
      items: toItems(input.items),
      archived: false,
      archivedItems: [],
    })),

  updateStep(input, context) {
    const { id, was, items, ...fields } = input;
    const step = context.steps.get(id);
    const next = items
      ? withItems(context, step, toItems(items, everyItemOf(step)))
      : step;
    signEdit(context, step, input);
    return context.steps.put({ ...next, ...fields });
  },

  orderSteps({ stepIds }, context) {
    const { steps, masterId } = context;
    const unnamed = currentSteps(steps.all(), masterId).filter(
      ({ id }) => !stepIds.includes(id),
    );
    [...stepIds.map(id => steps.get(id)), ...unnamed].forEach((step, order) =>
      steps.put({ ...step, order }),
    );
    return listed(context);
  },

  deleteStep({ id }, { steps }) {
    steps.put({ ...steps.get(id), archived: true });
  },
};
