import { Readable } from 'node:stream';

import type { Organisation } from '@stowshot/data';

import { notFound } from '../../db/rows';
import type { OrgDatabase } from '../../db/scope';
import type { Context, FileReply } from '../../http/handler';
import { inspectImage } from '../../images/inspect';
import { lighten } from '../../images/upright';
import { awaitedBy } from '../../jobs/turns';
import { prepareLogo } from './prepare';
import { findLogo, replaceLogo } from './queries';

export async function setLogo({
  db,
  user,
  image,
  signal,
}: Context<'setLogo'>): Promise<Organisation> {
  await inspectImage(image);
  const file = await lighten(image.path, awaitedBy(user.orgId, signal));
  const logo = await prepareLogo(file);
  return db.transaction().execute(trx => replaceLogo(trx, logo));
}

export async function serveLogo(db: OrgDatabase): Promise<FileReply> {
  const logo = await findLogo(db);
  if (!logo) throw notFound();
  return {
    stream: Readable.from(logo.png),
    mediaType: 'image/png',
    fileName: 'logo.png',
  };
}
