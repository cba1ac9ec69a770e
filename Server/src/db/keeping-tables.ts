import type { Generated, GeneratedAlways } from 'kysely';

import type { Instant, Owned } from './columns';

/** The tables of what an organisation stores, and for how long. */
export interface KeepingTables {
  keepingChoices: {
    orgId: Generated<string>;
    id: GeneratedAlways<string>;
    years: number | null;
    chosenBy: string;
    chosenAt: Generated<Instant>;
  };
  newFiles: Owned & {
    key: string;
    /** Null in a row that an earlier release wrote, and if the shipment had gone. */
    shipmentId: string | null;
    notedAt: Generated<Instant>;
  };
  formerFiles: {
    orgId: Generated<string>;
    /** Of a PDF or an original, or only the start of an original's. */
    key: string;
    shipmentId: string;
    /** Only an erasure takes a file beyond `removed`. */
    state: Generated<'removed' | 'refused' | 'purged'>;
  };
  photoSizes: {
    orgId: Generated<string>;
    photoId: string;
    day: string;
    bytes: number | null;
  };
  storageChanges: {
    orgId: string;
    day: string;
    photos: number;
    unmeasured: number;
    photoBytes: string;
    reportBytes: string;
  };
}
