import { randomUUID } from 'node:crypto';

import { apiClient } from '../../dev/api-client';
import { teamAt } from '../../dev/demo/accounts';
import type { Site } from '../../dev/demo/enrol-team';

/** A new account that has no organisation yet. */
export async function signUp({ url, mailbox }: Site) {
  const account = teamAt(`${randomUUID()}.test`).operator;
  const anyone = apiClient(url);
  await anyone('signUp', { email: account.email });
  const { code } = await mailbox.nextMailTo(account.email);
  const { accessToken } = await anyone('confirmSignUp', { ...account, code });
  return { ...account, call: apiClient(url, accessToken) };
}
