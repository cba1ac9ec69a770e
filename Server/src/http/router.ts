import { type Request, type Response, Router } from 'express';

import {
  type Endpoint,
  type EndpointName,
  endpoints,
  hasRole,
  judgeDoneAt,
  ProblemError,
} from '@stowshot/data';

import type { Database } from '../db/database';
import { asKey, asMember, mayWrite, type Principal } from '../db/principal';
import { scopeTo } from '../db/scope';
import { requireDoer } from '../features/shared-devices/doer';
import type { FileStore } from '../files/file-store';
import { awaitedBy } from '../jobs/turns';
import { EXPORTS, takeExportPlace } from './exports';
import type {
  Caller,
  FileReply,
  Handlers,
  Member,
  MemberContext,
} from './handler';
import { waitingWorkHeader, wantsReply } from './headers';
import { onlyOnce } from './idempotency';
import { readInput } from './input';
import { sendFile } from './send-file';
import { withinShare } from './transactions';

interface RouterParts {
  db: Database;
  files: FileStore;
  handlers: Handlers;
  /** Refuses a request that is not signed in. */
  identify: (request: Request, endpoint: Endpoint) => Promise<Caller>;
}

// `Handlers` has already tied each handler to its own endpoint; here they are all alike.
type Handle = (context: object) => Promise<unknown>;

export function successStatus({ status, reply, fileType }: Endpoint): number {
  return status ?? (reply || fileType ? 200 : 204);
}

/** To a customer's viewer, what they may not read does not exist. No record is looked up, so every id gets the same. */
function refusalOfRole(
  { reach }: Principal,
  { method }: Endpoint,
): ProblemError {
  const isHidden = reach.of !== 'organisation' && method === 'get';
  return new ProblemError(isHidden ? 'not_found' : 'forbidden');
}

/** Whether the request is on behalf of whoever `On-Behalf-Of` names. A shared device's writes must be. */
function isForAnother(
  { isDevice }: Member,
  endpoint: Endpoint,
  request: Request,
): boolean {
  if (!isDevice) return !!endpoint.forColleagues;
  if (endpoint.method === 'get' || endpoint.access === 'device') return false;
  return !endpoint.workerOptional || !!request.get('On-Behalf-Of');
}

async function doerOf(
  sender: MemberContext,
  endpoint: Endpoint,
  request: Request,
): Promise<Member> {
  const doer = isForAnother(sender.user, endpoint, request)
    ? await requireDoer(sender, waitingWorkHeader(request, 'On-Behalf-Of'))
    : sender.user;
  if (!endpoint.forColleagues) return doer;
  const claimed = waitingWorkHeader(request, 'Done-At');
  return { ...doer, doneAt: judgeDoneAt(claimed, new Date().toISOString()) };
}

/** Whose request it is and, on a member's route, the principal to whose reach the request is confined. */
async function admit(
  { db, identify }: RouterParts,
  endpoint: Endpoint,
  request: Request,
): Promise<{ caller?: Caller; principal?: Principal }> {
  const { access } = endpoint;
  if (access === 'anyone') return {};
  const caller = await identify(request, endpoint);
  const { orgId, isDevice, isKey } = caller.user;
  if (access === 'account') {
    if (isKey || (isDevice && !endpoint.forDevices))
      throw new ProblemError('forbidden');
    return { caller };
  }
  if (!orgId) throw new ProblemError('forbidden');
  const member = { ...caller.user, orgId };
  const principal = isKey ? asKey(member) : asMember(member);
  const isAdmitted =
    access === 'device' ? isDevice : hasRole(principal, access);
  if (!isAdmitted) throw refusalOfRole(principal, endpoint);
  const sender = { db: scopeTo(db, principal), user: member };
  const user = await doerOf(sender, endpoint, request);
  return { caller: { ...caller, user }, principal };
}

function hangUpSignal(request: Request, response: Response): AbortSignal {
  const controller = new AbortController();
  function onClose(): void {
    if (!response.writableFinished)
      controller.abort(new ProblemError('upload_interrupted'));
  }
  response.on('close', onClose);
  // A response that is queued behind another on its connection never closes.
  const { socket } = request;
  request.on('close', () => socket.destroyed && onClose());
  return controller.signal;
}

async function answer(
  parts: RouterParts,
  name: EndpointName,
  request: Request,
  response: Response,
  signal: AbortSignal,
): Promise<unknown> {
  const endpoint: Endpoint = endpoints[name];
  const handler = parts.handlers[name] as Handle | { ownTransaction: Handle };
  const { caller, principal } = await admit(parts, endpoint, request);
  const { input, image } = await readInput(
    endpoint,
    request,
    response,
    parts.files,
  );
  const contextOn = (db: Database): object => ({
    ...caller,
    ...(principal
      ? { principal, db: scopeTo(db, principal) }
      : { db, request, response }),
    input,
    image,
    signal,
  });

  try {
    if (principal && EXPORTS.includes(name))
      await takeExportPlace(awaitedBy(principal.orgId, signal), response);
    if ('ownTransaction' in handler)
      return await handler.ownTransaction(contextOn(parts.db));
    if (endpoint.method === 'get') return await handler(contextOn(parts.db));

    const transact = (): Promise<unknown> =>
      parts.db.transaction().execute(trx => {
        const work = (): Promise<unknown> => handler(contextOn(trx));
        const key = request.get('Idempotency-Key');
        if (!key || !caller) return work();
        // A viewer changes nothing, and a remembered reply might show what has since left their reach.
        if (principal && !mayWrite(principal)) return work();
        const route = `${principal?.orgId} ${request.method} ${request.path}`;
        return onlyOnce(
          trx,
          {
            key,
            userId: caller.user.id,
            orgId: principal?.orgId,
            route,
            input,
          },
          work,
        );
      });
    return await (principal
      ? withinShare(principal.orgId, transact)
      : transact());
  } finally {
    await image?.discard();
  }
}

/** Serves every route of the endpoint table. */
export function createRouter(parts: RouterParts): Router {
  const router = Router();
  for (const name of Object.keys(endpoints) as EndpointName[]) {
    const endpoint: Endpoint = endpoints[name];
    router[endpoint.method](endpoint.path, async (request, response) => {
      const signal = hangUpSignal(request, response);
      const reply = await answer(parts, name, request, response, signal);
      if (endpoint.fileType)
        return sendFile(
          request,
          response,
          parts.files,
          reply as FileReply,
          signal,
        );
      response.status(successStatus(endpoint)).set({
        'Cache-Control': 'no-store',
        // Devices set their clocks by this. `Date` has whole seconds, and a proxy may write its own.
        'Server-Time': new Date().toISOString(),
      });
      // A repeated request has no reply if its first try came before the route had one.
      if (endpoint.repliesOnRequest && !(reply && wantsReply(request)))
        response.status(204).end();
      else if (endpoint.reply) response.json(reply);
      else response.end();
    });
  }
  return router;
}
