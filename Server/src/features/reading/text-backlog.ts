import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';
import type { Logger } from 'pino';

import { LONGEST_SIDE } from '@stowshot/photo-reader';

import { createChild } from '../../child-process';
import type { Database } from '../../db/database';
import { asServer } from '../../db/principal';
import { NOW } from '../../db/rows';
import { type OrgDatabase, scopeTo } from '../../db/scope';
import type { FileStore } from '../../files/file-store';
import { readSmallestCopy } from '../../images/stored-photos';
import type { Asker } from '../../jobs/turns';
import { saveText } from '../photos/text-queries';
import type { TextCalls } from './text.child';

interface Claim {
  orgId: string;
  photoId: string;
  storagePath: string;
}

const LOOK_EVERY_MS = 3000;

/** A minute at first, then four times as long at each attempt, up to eleven days. */
const NEXT_ATTEMPT = sql<string>`now() + interval '1 minute' * 4 ^ least(attempts, 7)`;

/** Claiming a photo puts off its next attempt. So other servers pass it by, and it comes round again after a crash. */
function claimNext(db: Database): Promise<Claim | undefined> {
  return db
    .with('next', query =>
      query
        .selectFrom('unreadPhotos')
        .select(['orgId', 'photoId'])
        .where('dueAt', '<=', NOW)
        .orderBy('dueAt')
        .limit(1)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('unreadPhotos as unread')
    .from(['next', 'photos'])
    .set({ dueAt: NEXT_ATTEMPT, attempts: sql`attempts + 1` })
    .where(
      sql<boolean>`(unread.org_id, unread.photo_id) = (next.org_id, next.photo_id)`,
    )
    .where(
      sql<boolean>`(photos.org_id, photos.id) = (next.org_id, next.photo_id)`,
    )
    .returning(['next.orgId', 'next.photoId', 'storagePath'])
    .executeTakeFirst();
}

/** Undoes a claim when the server stops in mid-reading, so that the photo's next attempt is not put off. */
async function giveBack(db: OrgDatabase, photoId: string): Promise<void> {
  await db
    .updateTable('unreadPhotos')
    .set({ dueAt: NOW, attempts: sql`attempts - 1` })
    .where('photoId', '=', photoId)
    .execute();
}

function markRead(
  db: OrgDatabase,
  id: string,
  text: string | null,
): Promise<void> {
  return db.transaction().execute(async trx => {
    // The photo is locked first, as by a deletion, so that the two cannot wait for each other.
    const photo = await trx
      .selectFrom('photos')
      .select(['id', 'takenAt'])
      .where('id', '=', id)
      .forKeyShare()
      .executeTakeFirst();
    if (photo && text) await saveText(trx, photo, 'server', text);
    await trx.deleteFrom('unreadPhotos').where('photoId', '=', id).execute();
  });
}

/**
 * Reads the text in each photo that awaits it, one after another. The reader gets only the processor time that
 * nothing else wants. Gives a function that stops it.
 */
export function startReadingText(
  db: Database,
  files: FileStore,
  logger: Logger,
): () => Promise<void> {
  const stopped = new AbortController();
  const { signal } = stopped;
  // Not one of the readers for AI fill, since a process cannot take back its priority.
  const reader = createChild<TextCalls>('text', {
    answerMs: 10 * 60_000,
    niceness: 19,
  });

  async function read({ orgId, photoId, storagePath }: Claim): Promise<void> {
    const asker: Asker = { orgId, urgency: 'spare', signal };
    const edge = { best: LONGEST_SIDE, least: LONGEST_SIDE };
    try {
      const image = await readSmallestCopy(files, storagePath, edge, asker);
      signal.throwIfAborted();
      await markRead(
        scopeTo(db, asServer(orgId)),
        photoId,
        image && (await reader.reach().readText(image)),
      );
    } catch (error) {
      if (!signal.aborted) throw error;
      await giveBack(scopeTo(db, asServer(orgId)), photoId);
    }
  }

  async function keepReading(): Promise<void> {
    while (!signal.aborted) {
      try {
        await setTimeout(LOOK_EVERY_MS, null, { signal });
        for (let claim; !signal.aborted && (claim = await claimNext(db));)
          await read(claim);
      } catch (err) {
        if (!signal.aborted) logger.warn({ err }, 'Printed text was not read');
      }
      reader.end();
    }
  }

  const reading = keepReading();
  return () => {
    stopped.abort();
    reader.end();
    return reading;
  };
}
