import * as http from 'node:http';
import * as https from 'node:https';
import { TLSSocket } from 'node:tls';

import { useAgent as filteringAgent } from 'request-filtering-agent';
import { Webhook } from 'standardwebhooks';

import { BRAND, type DeliveryReason, LIMITS } from '@stowshot/data';

import { lookUpInTurn } from './look-up';

interface Message {
  orgId: string;
  url: string;
  secret: string;
  id: string;
  body: string;
}

export interface Outcome {
  /** Null for success. */
  reason: DeliveryReason | null;
  replyStatus: number | null;
}

function headersOf({ secret, id, body }: Message): http.OutgoingHttpHeaders {
  const now = new Date();
  return {
    'content-type': 'application/json',
    'user-agent': BRAND.name,
    'webhook-id': id,
    'webhook-timestamp': Math.floor(now.getTime() / 1000),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
}

function reasonOfStatus(status: number): DeliveryReason | null {
  if (status >= 200 && status < 300) return null;
  return status >= 300 && status < 400 ? 'redirected' : 'refused';
}

function reasonOfError(
  { name, message, syscall }: NodeJS.ErrnoException,
  { socket }: http.ClientRequest,
): DeliveryReason {
  if (name === 'AbortError') return 'timeout';
  // The agent's refusals have no code.
  if (/^DNS lookup .* is not allowed/.test(message)) return 'private_address';
  if (syscall === 'getaddrinfo') return 'unknown_host';
  const isDistrusted = socket instanceof TLSSocket && socket.authorizationError;
  return isDistrusted ? 'bad_certificate' : 'unreachable';
}

/**
 * One try, signed with the present time. The agent judges the very address to which it connects, and Node's own
 * client neither follows a redirect nor takes a proxy from the environment, either of which would get round that.
 */
export function post(message: Message, allowed: string[]): Promise<Outcome> {
  const url = new URL(message.url);
  const request = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'POST',
    headers: headersOf(message),
    agent: filteringAgent(url.href, { allowIPAddressList: allowed }),
    lookup: lookUpInTurn(message.orgId),
    signal: AbortSignal.timeout(LIMITS.webhookReplySeconds * 1000),
  });
  return new Promise(resolve => {
    const fail = (reason: DeliveryReason): void =>
      resolve({ reason, replyStatus: null });
    request
      .on('response', ({ statusCode: replyStatus = 0 }) => {
        resolve({ reason: reasonOfStatus(replyStatus), replyStatus });
        // The body is never read, so its size and its pace cost nothing.
        request.destroy();
      })
      .on('error', error => fail(reasonOfError(error, request)))
      // After a reply that switches protocols, Node reports nothing else.
      .on('close', () => fail('unreachable'))
      .end(message.body);
  });
}
