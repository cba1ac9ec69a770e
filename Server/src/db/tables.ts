import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

import type {
  CameraSize,
  Damage,
  FieldValues,
  HistoryEntry,
  Language,
  ListLayout,
  ListValues,
  MailOutcome,
  PaperSize,
  Photo,
  PhotoOrigin,
  PhotoTag,
  Quantity,
  RejectedTag,
  ReportLayout,
  ReportRun,
  RetakeObstacle,
  Role,
  Shipment,
  Step,
  TagKind,
  TagSettings,
  TemplateFields,
  User,
  ValueChange,
} from '@stowshot/data';

import type { Instant, Owned } from './columns';
import type { DeviceTables } from './device-tables';
import type { KeepingTables } from './keeping-tables';
import type { KeyTables } from './key-tables';
import type { OutgoingTables } from './outgoing-tables';

interface Named extends Owned {
  name: string;
  archived: Generated<boolean>;
  createdAt: Generated<Instant>;
}

/** For each field that has been changed, the id of the member who last did so. */
export type Authors = Partial<Record<string, string>>;

export type ChangeKind =
  | 'organisation'
  | 'person'
  | 'customer'
  | 'site'
  | 'master'
  | 'step'
  | 'template'
  | 'shipment'
  | 'photo'
  | 'report'
  | 'erasure';

export type MentionKind = 'person' | 'site' | 'master' | 'step' | 'snapshot';

export type CodePurpose = 'signUp' | 'reset' | 'invitation';

/** The tables that an organisation's queries can name. Each states in policies.ts what outsiders reach of it. */
export interface OrgTables
  extends DeviceTables, KeepingTables, KeyTables, OutgoingTables {
  organisations: {
    id: string;
    name: string;
    qrSplitLength: number;
    timeZone: string;
    recordLocation: Generated<boolean>;
    photoSize: Generated<CameraSize>;
    customerTemplateId: string | null;
    keepYears: number | null;
    logoId: string | null;
    createdAt: Generated<Instant>;
  };
  logos: {
    orgId: Generated<string>;
    png: Buffer;
    width: number;
    height: number;
  };
  members: Owned & {
    email: string;
    displayName: string;
    role: User['role'];
    active: Generated<boolean>;
    customerId: string | null;
    homeSiteId: string | null;
    mailOnException: Generated<boolean>;
    lastDay: string | null;
    language: User['language'];
    pinState: Generated<User['pinState']>;
    /** Only there to name an API key's work. Whatever lists or counts colleagues must leave it out. */
    isKey: Generated<boolean>;
    createdAt: Generated<Instant>;
  };
  invitations: Owned &
    MailOutcome & {
      email: string;
      role: Role;
      customerId: string | null;
      homeSiteId: string | null;
      status: Generated<'open' | 'accepted' | 'withdrawn'>;
      invitedBy: string;
      createdAt: Generated<Instant>;
      expiresAt: Instant;
    };
  /** Only an invitation's codes belong to an organisation. */
  mailedCodes: {
    hash: string;
    purpose: CodePurpose;
    email: string;
    orgId: string | null;
    invitationId: string | null;
    expiresAt: Instant;
  };
  customers: Named & {
    contacts: Generated<string[]>;
    mailOnSubmit: Generated<boolean>;
    authors: Generated<Authors>;
  };
  sites: Named & { timeZone: string; authors: Generated<Authors> };
  masters: Named;
  steps: Owned & {
    masterId: string;
    name: string;
    hint: Generated<string>;
    minPhotos: Generated<number>;
    authors: Generated<Authors>;
    position: number;
    archived: Generated<boolean>;
    revision: Generated<number>;
  };
  tagItems: Owned & {
    stepId: string;
    kind: TagKind;
    label: string;
    formerLabels: Generated<string[]>;
    required: boolean;
    settings: Generated<TagSettings>;
    position: number;
    archived: Generated<boolean>;
  };
  stepSnapshots: {
    orgId: Generated<string>;
    id: Generated<string>;
    hash: string;
    steps: JSONColumnType<Step[]>;
  };
  shipments: Owned &
    Omit<Shipment, 'orgId'> & {
      searchText: string;
      importedAs: string | null;
      importedValues: ListValues | null;
      holdRevisions: Generated<number>;
      jobValues: FieldValues | null;
      flagged: GeneratedAlways<boolean>;
    };
  listLayouts: ListLayout & {
    orgId: Generated<string>;
    hash: string;
    chosenAt: Generated<Instant>;
  };
  photos: Owned & {
    shipmentId: string;
    /** Triggers copy these two from the shipment. */
    customerId: GeneratedAlways<string | null>;
    siteId: GeneratedAlways<string | null>;
    stepId: string;
    storagePath: string;
    sha256: string;
    mediaType: string;
    width: number;
    height: number;
    origin: PhotoOrigin;
    takenBy: string;
    takenAt: Instant;
    imported: boolean;
    clockDoubtful: Generated<boolean>;
    deviceTime: Instant | null;
    notBefore: Instant | null;
    location: Photo['location'];
    receivedAt: Instant;
    addedAfterSubmission: boolean;
    ocrText: string | null;
    damage: Damage | null;
    drawing: string | null;
    replaces: string | null;
    inPlaceOf: Photo['inPlaceOf'];
    notReplaced: RetakeObstacle | null;
    hasFailedCheck: Generated<boolean>;
    hasMismatch: Generated<boolean>;
    flagged: GeneratedAlways<boolean>;
    rejectedTags: JSONColumnType<RejectedTag[]>;
    revision: Generated<number>;
  };
  photoTags: Omit<PhotoTag, 'quantity'> & {
    quantity: Quantity | null;
    orgId: Generated<string>;
    shipmentId: string;
    takenAt: Instant;
    kind: TagKind;
    searchKey: string;
  };
  reportTemplates: Owned &
    Omit<TemplateFields, 'layout' | 'paper' | 'language' | 'runOnSubmit'> & {
      layout: Generated<ReportLayout>;
      paper: Generated<PaperSize>;
      language: Generated<Language>;
      runOnSubmit: Generated<boolean>;
      authors: Generated<Authors>;
      createdAt: Generated<Instant>;
    };
  reportRuns: Owned &
    Omit<ReportRun, 'orgId' | 'pdfUrl' | 'lostPhoto' | 'generatedAt'> & {
      generatedAt: Generated<Instant>;
      photoIds: string[];
      /** A copy. Null if the template was deleted before reports kept one. */
      template: object | null;
      /** See reports/version.ts. Null if it is not known. */
      version: string | null;
      /** Whom the PDF names as having generated it. */
      printedName: string | null;
      /** Its file name on a link, where that differs. */
      sharedName: string | null;
      /** Made after late photos. The next such report replaces it. */
      renewal: boolean;
      /** A hash of what `outdated` was judged by. Once that changes, reports/judge.ts judges again. */
      judgedOn: string | null;
    };
  history: Owned &
    Omit<HistoryEntry, 'at' | 'changes'> & {
      at: Generated<Instant>;
      changes: JSONColumnType<ValueChange[]>;
      searchText: string | null;
    };
  photoTexts: {
    orgId: Generated<string>;
    photoId: string;
    readBy: 'device' | 'server';
    takenAt: Instant;
    text: string;
    searchKey: string;
  };
  unreadPhotos: {
    orgId: string;
    photoId: string;
    dueAt: Instant;
    attempts: number;
  };
  uploads: Owned & {
    shipmentId: string;
    sha256: string;
    sizeBytes: number;
    expiresAt: Instant;
  };
  uploadPieces: {
    orgId: Generated<string>;
    uploadId: string;
    start: number;
    bytes: Buffer;
  };
  leases: Owned & { name: string; expiresAt: Instant };
  changes: Owned & { kind: ChangeKind; deleted: boolean; xid: string };
  customerChanges: OrgTables['changes'];
  /** What the shipments that customers reach name. Triggers keep it. */
  mentions: Owned & { shipmentId: string; kind: MentionKind };
}

export interface Tables extends OrgTables {
  accounts: {
    id: Generated<string>;
    email: string;
    displayName: string;
    passwordHash: string;
    /** While they are a member, it is changed there, and a trigger copies it here. */
    language: Language | null;
  };
  sessions: {
    id: Generated<string>;
    /** Null for a shared device's. */
    accountId: string | null;
    /** How often the tokens have been replaced. */
    generation: Generated<number>;
    /** When the device first showed that it holds the newest tokens. */
    confirmedAt: Instant | null;
    expiresAt: Instant;
  };
  idempotencyKeys: {
    hash: string;
    inputHash: string;
    orgId: string | null;
    reply: unknown;
    expiresAt: Instant;
  };
  feedEpoch: { epoch: string };
}
