import { randomUUID } from 'node:crypto';

import type { Access } from '@stowshot/data';

type Input = Record<string, unknown>;
export type RouteCase = readonly [
  least: Access,
  input?: () => Input | Promise<Input>,
];

export const newEmail = () => `${randomUUID()}@new.test`;

export const idOf = async (record: Promise<{ id: string }>) => ({
  id: (await record).id,
});
