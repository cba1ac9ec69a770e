import type { Generated } from 'kysely';

/** ISO 8601 in UTC, as the API gives it. */
export type Instant = string;

/** The organisation's scope fills in `orgId`. */
export interface Owned {
  orgId: Generated<string>;
  id: string;
}
