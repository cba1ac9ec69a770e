import type { Readable } from 'node:stream';

import type { Request, Response } from 'express';

import type {
  EndpointName,
  Endpoints,
  ParsedInput,
  Reply,
  User,
} from '@stowshot/data';

import type { Database } from '../db/database';
import type { OrgDatabase, Scoped } from '../db/scope';
import type { ListBody } from './list-body';
import type { ReceivedFile } from './multipart';

export type Member = User & {
  orgId: string;
  /** The admin who is sending this member's work. `role` is then the admin's. */
  sentBy?: Member;
  /** The shared device on which they are working. `role` is then the device's, as is any site that it has. */
  onDevice?: Member;
  /** When they did the work that is being sent, if their device says so. */
  doneAt?: string | null;
};

export interface Caller {
  user: User;
  /** For an API key, its own id. */
  sessionId: string;
}

/** A member at work in their organisation. */
export interface MemberContext {
  user: Member;
  db: OrgDatabase;
}

interface OpenContext {
  db: Database;
  request: Request;
  response: Response;
}

type AccessContext<Access> = Access extends 'anyone'
  ? OpenContext
  : Access extends 'account'
    ? OpenContext & Caller
    : MemberContext & Scoped;

export type Context<Name extends EndpointName> = AccessContext<
  Endpoints[Name]['access']
> & {
  input: ParsedInput<Name>;
  /** Fires if the caller hangs up before the reply. */
  signal: AbortSignal;
} & (Endpoints[Name] extends { takesImage: true }
    ? { image: ReceivedFile }
    : unknown) &
  (Endpoints[Name] extends { takesCsv: true } ? { input: ListBody } : unknown) &
  // A request that is held must check its sign-in again.
  (Name extends 'listChanges' ? Pick<Caller, 'sessionId'> : unknown);

interface NamedFile {
  mediaType: string;
  fileName: string;
}

/** A file in the store. What a key holds never changes. */
export interface StoredFileReply extends NamedFile {
  key: string;
  /** The right to it can end at any moment, so no cache may keep it. */
  revocable?: true;
}

/** A file that is made while it is sent. */
export interface StreamReply extends NamedFile {
  stream: Readable;
}

export type FileReply = StoredFileReply | StreamReply;

type Handle<Name extends EndpointName> = (
  context: Context<Name>,
) => Promise<
  Endpoints[Name] extends { fileType: string }
    ? FileReply
    : Reply<Name> extends undefined
      ? void
      : Reply<Name>
>;

/**
 * A handler of anything but a GET runs inside one transaction, and honours Idempotency-Key. One that does
 * slow work is given as `{ ownTransaction }`, and opens a short one itself when it is ready to write.
 */
export type Handlers<Name extends EndpointName = EndpointName> = {
  [Each in Name]: Handle<Each> | { ownTransaction: Handle<Each> };
};
