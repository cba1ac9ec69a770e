import {
  type CallName,
  type Endpoint,
  endpoints,
  hasRole,
  type ImageFile,
  parseOrRefuse,
  ProblemError,
} from '@stowshot/data';

import { accountCalls } from './calls/accounts';
import { changeCalls } from './calls/changes';
import { memberCalls } from './calls/members';
import { photoCalls } from './calls/photos';
import { readingCalls } from './calls/reading';
import { reportCalls } from './calls/reports';
import { shipmentCalls } from './calls/shipments';
import { stepCalls } from './calls/steps';
import { tagCalls } from './calls/tags';
import { uploadCalls } from './calls/upload';
import type { Handlers, MemberContext } from './handlers';
import type { World } from './world';

const HANDLERS: Handlers = {
  checkHealth: () => ({ status: 'ok' }),
  ...accountCalls,
  ...changeCalls,
  ...memberCalls,
  ...photoCalls,
  ...readingCalls,
  ...reportCalls,
  ...shipmentCalls,
  ...stepCalls,
  ...tagCalls,
  ...uploadCalls,
};

export interface Caller {
  userId: string | undefined;
  onBehalfOf: string | undefined;
}

type AnyHandler = (
  input: unknown,
  context: Partial<MemberContext>,
  image?: ImageFile,
) => unknown;

function admit(
  world: World,
  { access, forColleagues }: Endpoint,
  { userId = '', onBehalfOf }: Caller,
): Partial<MemberContext> {
  if (access === 'anyone') return { world };
  const me = world.users.find(userId);
  if (!me?.active) throw new ProblemError('not_signed_in');
  if (access === 'account') return { world, me };
  const records = world.organisations.get(me.orgId ?? '');
  if (!records || access === 'device' || !hasRole(me, access))
    throw new ProblemError('forbidden');
  if (!forColleagues || !onBehalfOf || onBehalfOf === me.id)
    return { ...records, world, me, sentBy: null };
  if (!hasRole(me, 'admin')) throw new ProblemError('forbidden');
  const author = { ...world.users.get(onBehalfOf), role: me.role };
  return { ...records, world, me: author, sentBy: me.id };
}

/** Checks a call's rights and input by the table of routes, as the server does, and carries it out. */
export async function answer(
  world: World,
  caller: Caller,
  name: CallName,
  { image, ...fields }: { image?: ImageFile },
): Promise<unknown> {
  const handle = HANDLERS[name] as AnyHandler | undefined;
  if (!handle) {
    throw new ProblemError('invalid', {
      detail:
        'The stand-in backend cannot do this. Try it on the real server: npm run dev',
    });
  }
  const endpoint = endpoints[name];
  const context = admit(world, endpoint, caller);
  // As on the wire, a field that is undefined is not sent.
  const input = parseOrRefuse(
    endpoint.input,
    JSON.parse(JSON.stringify(fields)),
  );
  const reply = await handle(input, context, image);
  // Parsing copies the reply and drops what the route does not promise, such as a password.
  return 'reply' in endpoint ? endpoint.reply.parse(reply) : undefined;
}
