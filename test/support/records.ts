// Small records for testing rules. Ids are readable words, which rules treat like any other id.

export const item = (id, kind = 'text', more = {}) => ({
  id,
  kind,
  label: id,
  required: false,
  order: 0,
  ...more,
});

export const step = (id, items = [], more = {}) => ({
  id,
  orgId: 'org',
  masterId: 'master',
  name: id,
  hint: '',
  minPhotos: 0,
  order: 0,
  items,
  archived: false,
  archivedItems: [],
  ...more,
});

export const tag = (tagItemId, value, more = {}) => ({
  photoId: 'photo',
  tagItemId,
  value,
  source: 'manual',
  valid: true,
  ...more,
});

export const photo = (
  id,
  stepId,
  tags = [],
  takenAt = '2027-01-05T10:00:00.000Z',
) => ({ id, stepId, tags, takenAt });
