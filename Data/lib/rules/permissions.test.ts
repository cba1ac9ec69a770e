import { expect, test } from 'vitest';

import { photoRefusal, shipmentRefusal } from './permissions';

const ACTORS = {
  'a viewer, even of their own work': { id: 'owner', role: 'viewer' },
  'the operator who made it': { id: 'owner', role: 'operator' },
  'another operator': { id: 'other', role: 'operator' },
  'an admin': { id: 'other', role: 'admin' },
};
const [VIEWER, OWNER, COLLEAGUE, ADMIN] = Object.keys(ACTORS);

test.each([
  [VIEWER, '', ''],
  [OWNER, 'edit addPhoto submit delete', 'addPhoto delete'],
  [COLLEAGUE, 'edit addPhoto submit', 'addPhoto'],
  [ADMIN, 'edit addPhoto submit delete', 'addPhoto close reopen delete'],
])('the rights over a shipment of %s', (who, inDraft, onceSubmitted) => {
  const allowed = status =>
    ['edit', 'addPhoto', 'submit', 'close', 'reopen', 'delete']
      .filter(
        action =>
          !shipmentRefusal(ACTORS[who], action, { status, createdBy: 'owner' }),
      )
      .join(' ');
  expect(['draft', 'submitted', 'closed'].map(allowed)).toEqual([
    inDraft,
    onceSubmitted,
    '',
  ]);
});

test.each([
  [VIEWER, '', ''],
  [OWNER, 'tag move delete', 'tag'],
  [COLLEAGUE, 'tag', 'tag'],
  [ADMIN, 'tag move delete', 'tag'],
])('the rights over a photo of %s', (who, inDraft, ifAddedLater) => {
  const allowed = (status, addedAfterSubmission) =>
    ['tag', 'move', 'delete']
      .filter(
        action =>
          !photoRefusal(
            ACTORS[who],
            action,
            { takenBy: 'owner', addedAfterSubmission },
            { status },
          ),
      )
      .join(' ');
  expect(allowed('draft', false)).toBe(inDraft);
  expect(allowed('submitted', false)).toBe('');
  expect(allowed('submitted', true)).toBe(ifAddedLater);
  expect(allowed('closed', true)).toBe('');
});

test.each([
  [VIEWER, 'edit', 'closed', "You don't have permission"],
  [ADMIN, 'edit', 'closed', 'This shipment is closed and cannot be changed'],
  [
    OWNER,
    'edit',
    'submitted',
    'This shipment has been submitted. An admin can reopen it.',
  ],
  [ADMIN, 'close', 'draft', 'This shipment has not been submitted'],
])(
  '%s who tries to %s a %s shipment reads: %s',
  (who, action, status, message) => {
    expect(
      shipmentRefusal(ACTORS[who], action, { status, createdBy: 'owner' })
        .detail,
    ).toBe(message);
  },
);
