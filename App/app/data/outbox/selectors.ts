import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { ProblemError, type TagEdit, type User } from '@stowshot/data';

import type { RootState } from '@app/redux';

import { selectCrewIds, selectIsShared, selectUser } from '../crew/selectors';
import { authorOf, type Entry, type Owner } from '../operation/entry';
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

function ownerOf(
  { serverUrl, user: holder }: RootState['session'],
  user: User | null,
): Owner | null {
  if (!user?.orgId) return null;
  const { orgId, id: userId, displayName } = user;
  const owner = { serverUrl, orgId, userId, displayName };
  return holder?.isDevice ? { ...owner, deviceId: holder.id } : owner;
}

const selectSession = (state: RootState): RootState['session'] => state.session;

const selectVisitorId = (state: RootState): string | undefined =>
  state.visit.admin?.id;

/** The person who is using the app. */
export const selectOwner = createSelector([selectSession, selectUser], ownerOf);

/** Whoever holds the sign-in: that person, or a shared device. */
export const selectSessionOwner = createSelector([selectSession], session =>
  ownerOf(session, session.user),
);

export function requireOwner(state: RootState, user: User | null): Owner {
  const owner = ownerOf(state.session, user);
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

/** Tells whose work is shown and sent: the signed-in person's, or that of everyone who works on a shared device. */
export const selectIsInLine = createSelector(
  [selectSessionOwner, selectCrewIds, selectVisitorId],
  (holder, crewIds, visitorId) => {
    const ids = new Set([holder?.userId, visitorId, ...crewIds]);
    return (owner: Owner): boolean =>
      sameOrganisation(owner, holder) &&
      (ids.has(owner.userId) || !!(owner.deviceId && holder?.deviceId));
  },
);

/** Tells which of those entries a shared device cannot send: their author has left, or has not entered a PIN since it was enrolled. */
const selectIsHeld = createSelector(
  [
    selectIsShared,
    selectCrewIds,
    (state: RootState) => state.crew.leftIds,
    selectVisitorId,
  ],
  (isShared, crewIds, leftIds, visitorId) => {
    const ids = new Set(crewIds.filter(id => !leftIds.includes(id)));
    return (entry: Entry): boolean =>
      isShared && !ids.has(authorOf(entry)) && entry.owner.userId !== visitorId;
  },
);

/** The entries in line, oldest first. */
export const selectEntries = createSelector(
  [selectAllEntries, selectIsInLine],
  (entries, isInLine) => entries.filter(entry => isInLine(entry.owner)),
);

/** Those that the person at the device may settle, correct or discard. */
export const selectOwnEntries = createSelector(
  [selectEntries, selectOwner],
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

/** The person's tags of a photo that the server would not take as they are. One that crossed a colleague's is not among them. */
export function selectRefusedTags(
  state: RootState,
  photoId: string,
): TagEdit[] {
  return selectOwnEntries(state)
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

/** The entry of a photo that is in line. Anyone else's stays hidden. */
export function selectUpload(
  state: RootState,
  photoId: string,
): Upload | undefined {
  const entry = state.outbox.entries[photoId];
  return isUpload(entry) && selectIsInLine(state)(entry.owner)
    ? entry
    : undefined;
}

/**
 * The ids of the entries that cannot be sent now. That includes work from a shared device which builds on a colleague's
 * entries, if the present sign-in cannot send those.
 */
export const selectStuckIds = createSelector(
  [selectAllEntries, selectEntries, selectIsInLine, selectIsHeld],
  (all, inLine, isInLine, isHeld) => {
    const sharedUntil =
      inLine.filter(({ owner }) => owner.deviceId).at(-1)?.position ?? 0;
    return findStuck(
      all.filter(
        ({ owner, position }) =>
          isInLine(owner) || (owner.deviceId && position < sharedUntil),
      ),
      entry => !isInLine(entry.owner) || isHeld(entry),
    );
  },
);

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
  // Otherwise each report of progress would walk the whole outbox again.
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
  /** The person's own. */
  needAttention: number;
  /** Entries that will go by themselves, given a connection. */
  sendable: number;
  sendablePhotos: number;
  /** Unread notices about work that has been sent. They count nowhere else. */
  notices: number;
}

export const selectOutboxCounts = createSelector(
  [selectOwnEntries, selectUnsent, selectStuckIds],
  (own, unsent, stuck): OutboxCounts => {
    const notices = own.filter(isRetakeNotice).length;
    const sendable = unsent.filter(({ id }) => !stuck.has(id));
    return {
      photos: unsent.filter(isUpload).length,
      total: unsent.length,
      needAttention: own.filter(entry => entry.refusal).length - notices,
      sendable: sendable.length,
      sendablePhotos: sendable.filter(isUpload).length,
      notices,
    };
  },
);

export interface OthersWork {
  owner: Owner;
  photos: number;
  total: number;
}

function countByOwner(entries: readonly Entry[]): OthersWork[] {
  const counts: OthersWork[] = [];
  for (const entry of entries) {
    const { owner } = entry;
    if (isRetakeNotice(entry)) continue;
    let work = counts.find(other => sameOwner(other.owner, owner));
    if (!work) counts.push((work = { owner, photos: 0, total: 0 }));
    work.total += 1;
    if (isUpload(entry)) work.photos += 1;
  }
  return counts;
}

/** How much each person has waiting on this device. */
export const selectEveryonesWork = createSelector(
  [selectAllEntries],
  countByOwner,
);

/** How much each other person has waiting that will not be sent by itself. */
export const selectOthersWork = createSelector(
  [selectAllEntries, selectOwner, selectIsInLine, selectIsHeld],
  (entries, me, isInLine, isHeld) =>
    countByOwner(
      entries.filter(
        entry =>
          !sameOwner(entry.owner, me) &&
          (!isInLine(entry.owner) || !!entry.refusal || isHeld(entry)),
      ),
    ),
);

/** What the person at the device has waiting for organisations that they no longer belong to. */
export const selectFormerWork = createSelector(
  [selectOthersWork, selectSession, selectUser],
  (others, { serverUrl }, user) =>
    others.filter(
      ({ owner }) => owner.userId === user?.id && owner.serverUrl === serverUrl,
    ),
);
