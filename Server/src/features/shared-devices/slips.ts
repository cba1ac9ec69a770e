import { Readable } from 'node:stream';

import {
  i18n,
  knownLanguage,
  PIN_SLIPS_FILE_NAME,
  ProblemError,
  zoneOf,
} from '@stowshot/data';

import type { Context, FileReply } from '../../http/handler';
import { awaitedBy } from '../../jobs/turns';
import type { Services } from '../../services';
import { sites } from '../directory/directory';
import { currentOrganisation } from '../organisations/queries';
import { recordPinEvents } from './pin-history';
import { firstPinOf } from './pin-secrets';
import { findPinHolders, mayWork, type PinHolder } from './roster';

/** The PDF is never stored. */
export async function printSlips(
  { db, user, input, signal }: Context<'getPinSlips'>,
  { settings, printer }: Services,
): Promise<FileReply> {
  const organisation = await currentOrganisation(db);
  const everySite = await sites.all(db);
  function needsSlip(holder: PinHolder): boolean {
    const site = everySite.find(({ id }) => id === holder.homeSiteId);
    return !holder.hash && mayWork(holder, zoneOf({ site, organisation }));
  }

  const holders = (await findPinHolders(db, input.ids)).filter(needsSlip);
  const slips = holders.map(({ displayName, lastDay, language, version }) => ({
    displayName,
    lastDay,
    language: knownLanguage(language) ?? i18n.language,
    pin: firstPinOf(settings, version),
  }));
  if (slips.length === 0) {
    throw new ProblemError('not_found', {
      detail: i18n.t('There is no first PIN to print'),
    });
  }
  const pdf = await printer.inTurn(awaitedBy(user.orgId, signal), () =>
    printer.printSlips({ organisationName: organisation.name, slips }),
  );
  await recordPinEvents(
    db,
    holders.map(({ id, version }) => ({
      memberId: id,
      kind: 'printed',
      pinVersion: version,
      adminId: user.id,
    })),
  );
  return {
    stream: Readable.from(pdf),
    mediaType: 'application/pdf',
    fileName: PIN_SLIPS_FILE_NAME(),
  };
}
