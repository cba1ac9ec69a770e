import { type Migration, Migrator, sql } from 'kysely';

import type { Database } from './database';
import { accounts } from './migrations/001-accounts';
import { shipments } from './migrations/002-shipments';
import { changeFeed } from './migrations/003-change-feed';
import { newFiles } from './migrations/004-new-files';
import { links } from './migrations/005-links';
import { history } from './migrations/006-history';
import { printedText } from './migrations/007-printed-text';
import { numbersFromTags } from './migrations/008-numbers-from-tags';
import { reportPhotos } from './migrations/009-report-photos';
import { orphanedInvitations } from './migrations/010-orphaned-invitations';
import { rememberedShipments } from './migrations/011-remembered-shipments';
import { crossingWork } from './migrations/012-crossing-work';
import { plainSearchKeys } from './migrations/013-plain-search-keys';
import { trueLinks } from './migrations/014-true-links';
import { reportLayouts } from './migrations/015-report-layouts';
import { mismatches } from './migrations/016-mismatches';
import { timeAndPlace } from './migrations/017-time-and-place';
import { uploadPieces } from './migrations/018-upload-pieces';
import { photoSize } from './migrations/019-photo-size';
import { stepsByMaster } from './migrations/020-steps-by-master';
import { announcedChanges } from './migrations/021-announced-changes';
import { tagSettings } from './migrations/022-tag-settings';
import { quantities } from './migrations/023-quantities';
import { expectedValues } from './migrations/024-expected-values';
import { drawings } from './migrations/025-drawings';
import { customersAndSites } from './migrations/026-customers-and-sites';
import { customersReach } from './migrations/027-customers-reach';
import { automaticMails } from './migrations/028-automatic-mails';
import { listImports } from './migrations/029-list-imports';
import { shipmentSorts } from './migrations/030-shipment-sorts';
import { linksCustomer } from './migrations/031-links-customer';
import { sharedDevices } from './migrations/032-shared-devices';
import { languages } from './migrations/033-languages';
import { pinHistory } from './migrations/034-pin-history';
import { apiKeys } from './migrations/035-api-keys';
import { webhooks } from './migrations/036-webhooks';
import { keeping } from './migrations/037-keeping';
import { storage } from './migrations/038-storage';

function script(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

const MIGRATIONS = {
  '001-accounts': script(accounts),
  '002-shipments': script(shipments),
  '003-change-feed': script(changeFeed),
  '004-new-files': script(newFiles),
  '005-links': script(links),
  '006-history': script(history),
  '007-printed-text': script(printedText),
  '008-numbers-from-tags': script(numbersFromTags),
  '009-report-photos': script(reportPhotos),
  '010-orphaned-invitations': script(orphanedInvitations),
  '011-remembered-shipments': script(rememberedShipments),
  '012-crossing-work': script(crossingWork),
  '013-plain-search-keys': plainSearchKeys,
  '014-true-links': script(trueLinks),
  '015-report-layouts': script(reportLayouts),
  '016-mismatches': script(mismatches),
  '017-time-and-place': script(timeAndPlace),
  '018-upload-pieces': script(uploadPieces),
  '019-photo-size': script(photoSize),
  '020-steps-by-master': script(stepsByMaster),
  '021-announced-changes': script(announcedChanges),
  '022-tag-settings': script(tagSettings),
  '023-quantities': script(quantities),
  '024-expected-values': script(expectedValues),
  '025-drawings': script(drawings),
  '026-customers-and-sites': script(customersAndSites),
  '027-customers-reach': script(customersReach),
  '028-automatic-mails': script(automaticMails),
  '029-list-imports': script(listImports),
  '030-shipment-sorts': script(shipmentSorts),
  '031-links-customer': script(linksCustomer),
  '032-shared-devices': script(sharedDevices),
  '033-languages': script(languages),
  '034-pin-history': script(pinHistory),
  '035-api-keys': script(apiKeys),
  '036-webhooks': script(webhooks),
  '037-keeping': script(keeping),
  '038-storage': script(storage),
};

export function createMigrator(db: Database): Migrator {
  return new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
}

/** Kysely holds an advisory lock meanwhile, so servers that start together take turns. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await createMigrator(db).migrateToLatest();
  if (!error) return;
  // Kysely calls this "corrupted migrations", though nothing is damaged.
  if (
    /previously executed migration .* is missing/.test((error as Error).message)
  )
    throw new Error(
      'a newer release has migrated this database. Run that release, or restore the backup from before it',
      { cause: error },
    );
  throw error as Error;
}
