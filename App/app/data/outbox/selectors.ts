import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { ProblemError, type TagEdit } from '@stowshot/data';

import type { RootState } from '@app/redux';

import type { Entry, Owner } from '../operation/entry';
import { isUpload, type Upload } from '../operation/upload';
import { isRetakeNotice } from '../operations/retakeNotice';
import { editsOf, isTagging } from '../operations/tagPhoto';
import { isShown } from './operationOf';
import {
  findFirstInLine,
  findPressing,
  findStuck,
  inOrderOfNeed,
} from './order';

export const selectOwner = createSelector(
  [
    (state: RootState) => state.session.serverUrl,
    (state: RootState) => state.session.user,
  ],
  (serverUrl, user): Owner | null =>
    user?.orgId
      ? {
          serverUrl,
          orgId: user.orgId,
          userId: user.id,
          displayName: user.displayName,
        }
      : null,
);

export function requireOwner(state: RootState): Owner {
  const owner = selectOwner(state);
  if (!owner) throw new ProblemError('not_signed_in');
  return owner;
}

export function sameOrganisation(a: Owner, b: Owner | null): boolean {
  return a.orgId === b?.orgId && a.serverUrl === b.serverUrl;
}

export function sameOwner(a: Owner, b: Owner | null): boolean {
  return a.userId === b?.userId && sameOrganisation(a, b);
}

/** Everyone's entries, oldest first. */
export const selectAllEntries = createSelector(
  [(state: RootState) => state.outbox.entries],
  (entries): Entry[] =>
    Object.values(entries).sort(
      (a, b) => a.position - b.position || (a.id < b.id ? -1 : 1),
    ),
);

/** The signed-in person's entries, oldest first. */
export const selectEntries = createSelector(
  [selectAllEntries, selectOwner],
  (entries, owner) => entries.filter(entry => sameOwner(entry.owner, owner)),
);

/** All but the notices, which only wait to be read. */
export const selectUnsent = createSelector([selectEntries], entries =>
  entries.filter(entry => !isRetakeNotice(entry)),
);

/** Those that are laid over the server's records. */
export const selectShownEntries = createSelector([selectEntries], entries =>
  entries.filter(isShown),
);

/** The tags of a photo that the server would not take as they are. One that crossed a colleague's is not among them. */
export function selectRefusedTags(
  state: RootState,
  photoId: string,
): TagEdit[] {
  return selectEntries(state)
    .filter(isTagging)
    .filter(({ refusal }) => refusal && !refusal.conflicts)
    .filter(entry => entry.photoId === photoId)
    .flatMap(editsOf);
}

/** The entries that were forbidden under a role which the person no longer has. */
export const selectRefusedForRole = createSelector(
  [selectEntries, (state: RootState) => state.session.user?.role],
  (entries, role) =>
    entries.filter(
      ({ refusal, refusedAs }) =>
        refusal?.code === 'forbidden' && refusedAs !== role,
    ),
);

/** The entry of a photo that the signed-in person has yet to send. A colleague's stays hidden. */
export function selectUpload(
  state: RootState,
  photoId: string,
): Upload | undefined {
  const entry = state.outbox.entries[photoId];
  return isUpload(entry) && sameOwner(entry.owner, selectOwner(state))
    ? entry
    : undefined;
}

export const selectStuckIds = createSelector([selectEntries], findStuck);

const FAILURES_BEFORE_OVERTAKING = 3;
/** When more fail than this, the fault is not theirs, and sending the rest would only use up mobile data. */
const MOST_OVERTAKEN = 10;

const selectFailingPhotoIds = createSelector(
  [
    (state: RootState) => state.sync.attempts,
    (state: RootState) => state.outbox.entries,
  ],
  (attempts, entries) =>
    Object.entries(attempts)
      .filter(
        ([id, { failures }]) =>
          failures >= FAILURES_BEFORE_OVERTAKING && isUpload(entries[id]),
      )
      .map(([id]) => id)
      .slice(0, MOST_OVERTAKEN),
  // Or each report of progress would walk the whole outbox again.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectSetBackIds = createSelector(
  [(state: RootState) => state.sync.attempts],
  attempts => Object.keys(attempts).filter(id => attempts[id]?.setback),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** What may be sent now, the most needed first. Of two that touch the same thing, only one may be under way. */
export const selectFirstInLine = createSelector(
  [selectEntries, selectStuckIds, selectFailingPhotoIds, selectSetBackIds],
  (entries, stuck, failingPhotoIds, setBackIds) =>
    inOrderOfNeed(
      findFirstInLine(entries, stuck, failingPhotoIds),
      findFirstInLine(findPressing(entries, stuck), stuck, failingPhotoIds),
      setBackIds,
    ),
);

export interface OutboxCounts {
  /** Photos not yet on the server, refused ones included. */
  photos: number;
  /** Unsent entries of every kind. */
  total: number;
  needAttention: number;
  /** Entries that will go by themselves, given a connection. */
  sendable: number;
  sendablePhotos: number;
  /** Unread notices about work that has been sent. They count nowhere else. */
  notices: number;
}

export const selectOutboxCounts = createSelector(
  [selectEntries, selectUnsent, selectStuckIds],
  (entries, unsent, stuck): OutboxCounts => {
    const sendable = unsent.filter(({ id }) => !stuck.has(id));
    return {
      photos: unsent.filter(isUpload).length,
      total: unsent.length,
      needAttention: unsent.filter(entry => entry.refusal).length,
      sendable: sendable.length,
      sendablePhotos: sendable.filter(isUpload).length,
      notices: entries.length - unsent.length,
    };
  },
);

export interface OthersWork {
  owner: Owner;
  photos: number;
  total: number;
}

/** All that one person may learn of another's outbox on a shared device. */
export const selectOthersWork = createSelector(
  [selectAllEntries, selectEntries, selectOwner],
  (entries, mine, me) => {
    const others: OthersWork[] = [];
    if (mine.length === entries.length) return others;
    for (const entry of entries) {
      const { owner } = entry;
      if (sameOwner(owner, me) || isRetakeNotice(entry)) continue;
      let work = others.find(other => sameOwner(other.owner, owner));
      if (!work) others.push((work = { owner, photos: 0, total: 0 }));
      work.total += 1;
      if (isUpload(entry)) work.photos += 1;
    }
    return others;
  },
);

/** The part of that which the signed-in person did for organisations that they no longer belong to. */
export const selectFormerWork = createSelector(
  [selectOthersWork, (state: RootState) => state.session],
  (others, { user, serverUrl }) =>
    others.filter(
      ({ owner }) => owner.userId === user?.id && owner.serverUrl === serverUrl,
    ),
);
