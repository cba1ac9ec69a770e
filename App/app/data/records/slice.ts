import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import {
  type Changes,
  type Customer,
  lookUp,
  type Master,
  type Organisation,
  type Person,
  type Photo,
  type ReportTemplate,
  type Shipment,
  type Site,
  type Step,
  type StepSnapshot,
} from '@stowshot/data';

import { signedIn, signedOut, tieChanged } from '../session/slice';

/** The server's records as this device last saw them. Waiting changes are laid over them, never written in. */
export interface RecordsState {
  /** Where the change feed goes on. Null until the first load is complete. */
  cursor: string | null;
  /** What `loadKeyOf` gave at that load. */
  loadKey: string | null;
  organisation: Organisation | null;
  people: Record<string, Person>;
  customers: Record<string, Customer>;
  sites: Record<string, Site>;
  masters: Record<string, Master>;
  steps: Record<string, Step>;
  snapshots: Record<string, StepSnapshot>;
  templates: Record<string, ReportTemplate>;
  shipments: Record<string, Shipment>;
  photos: Record<string, Photo>;
  /** Shipments, last opened first. */
  openedIds: string[];
  /** So that a list fetched earlier cannot bring them back. */
  deletedIds: string[];
}

export const RECORD_TABLES = [
  'people',
  'customers',
  'sites',
  'masters',
  'steps',
  'snapshots',
  'templates',
  'shipments',
  'photos',
] as const;

const TABLES_BY_KIND = {
  shipment: 'shipments',
  photo: 'photos',
  template: 'templates',
  customer: 'customers',
  site: 'sites',
} as const;

export type News = Partial<Omit<Changes, 'nextCursor' | 'hasMore'>> & {
  snapshots?: StepSnapshot[];
};
export type Eviction = Record<'shipments' | 'photos' | 'snapshots', string[]>;

const OPENED_KEPT = 20;
const DELETIONS_KEPT = 1000;

const initialState: RecordsState = {
  cursor: null,
  loadKey: null,
  organisation: null,
  people: {},
  customers: {},
  sites: {},
  masters: {},
  steps: {},
  snapshots: {},
  templates: {},
  shipments: {},
  photos: {},
  openedIds: [],
  deletedIds: [],
};

interface Revised {
  id: string;
  revision?: number;
  shipmentId?: string;
}

function isNews(row: Revised, stored: Revised | undefined): boolean {
  if (row.revision === undefined || stored?.revision === undefined) return true;
  // Replies can overtake each other, so an older revision never replaces a newer one.
  if (row.revision !== stored.revision) return row.revision > stored.revision;
  // An earlier version of the app stored only the fields that it knew.
  return Object.keys(row).some(field => !(field in stored));
}

function takeDeletions(state: RecordsState, news: News): void {
  for (const { kind, id } of news.deleted ?? []) {
    const table = lookUp(TABLES_BY_KIND, kind);
    if (!table) continue;
    state.deletedIds = [id, ...state.deletedIds].slice(0, DELETIONS_KEPT);
    delete state[table][id];
    if (kind !== 'shipment') continue;
    for (const photo of Object.values(state.photos)) {
      if (photo.shipmentId === id) delete state.photos[photo.id];
    }
  }

  // To a customer's viewer, what leaves their reach looks deleted. It is back once their feed lists it again.
  if (!news.me?.customerId) return;
  const { shipments = [], photos = [] } = news;
  const listed = new Set([
    ...shipments.map(({ id }) => id),
    ...photos.flatMap(({ id, shipmentId }) => [id, shipmentId]),
  ]);
  if (listed.size > 0)
    state.deletedIds = state.deletedIds.filter(id => !listed.has(id));
}

function take(state: RecordsState, news: News): void {
  takeDeletions(state, news);
  const deleted = new Set<string | undefined>(state.deletedIds);
  for (const name of RECORD_TABLES) {
    const table: Record<string, Revised> = state[name];
    const rows: Revised[] = news[name] ?? [];
    for (const row of rows) {
      if (deleted.has(row.id) || deleted.has(row.shipmentId)) continue;
      if (isNews(row, table[row.id])) table[row.id] = row;
    }
  }

  // Field by field, so that an unchanged organisation stays the same object and nothing redraws.
  if (news.organisation)
    state.organisation = Object.assign(
      state.organisation ?? {},
      news.organisation,
    );
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    received(state, { payload }: PayloadAction<News>) {
      take(state, payload);
    },
    feedFollowed(state, { payload }: PayloadAction<string>) {
      state.cursor = payload;
    },
    /** Replaces everything, since what was deleted in the meantime is unknown. */
    reloaded(
      state,
      {
        payload,
      }: PayloadAction<{ news: News; cursor: string; loadKey: string }>,
    ) {
      for (const name of RECORD_TABLES) state[name] = {};
      state.cursor = payload.cursor;
      state.loadKey = payload.loadKey;
      state.deletedIds = [];
      take(state, payload.news);
    },
    shipmentOpened(state, { payload: id }: PayloadAction<string>) {
      state.openedIds = [...new Set([id, ...state.openedIds])].slice(
        0,
        OPENED_KEPT,
      );
    },
    evicted(state, { payload }: PayloadAction<Partial<Eviction>>) {
      for (const name of ['shipments', 'photos', 'snapshots'] as const) {
        for (const id of payload[name] ?? []) delete state[name][id];
      }
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(signedIn, signedOut, tieChanged),
      () => initialState,
    ),
});

export const { received, feedFollowed, reloaded, shipmentOpened, evicted } =
  recordsSlice.actions;
