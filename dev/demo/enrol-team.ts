import {
  type Place,
  ProblemError,
  type Role,
  type Session,
} from '@stowshot/data';

import { apiClient, type Call } from '../api-client';
import type { Mailbox } from '../mailbox/mailbox';
import { type Account, DEMO_ORGANISATION, type Team } from './accounts';

export interface Site {
  url: string;
  mailbox: Pick<Mailbox, 'nextMailTo'>;
}

export interface Member extends Account {
  id: string;
  accessToken: string;
  call: Call;
}

async function signInIfKnown(
  url: string,
  account: Account,
): Promise<Session | null> {
  try {
    return await apiClient(url)('signIn', account);
  } catch (error) {
    if (
      error instanceof ProblemError &&
      error.problem.code === 'wrong_credentials'
    )
      return null;
    throw error;
  }
}

/** Signs in, or else has a code mailed and makes the account with it, as a person would. */
async function enrol(
  { url, mailbox }: Site,
  account: Account,
  isNew: boolean,
  mailCode: () => Promise<unknown>,
): Promise<Member> {
  // A failed sign-in counts against the network address, which every test shares.
  let session = isNew ? null : await signInIfKnown(url, account);
  if (!session) {
    await mailCode();
    const { code } = await mailbox.nextMailTo(account.email);
    session = await apiClient(url)('confirmSignUp', { ...account, code });
  }
  return {
    ...account,
    id: session.user.id,
    accessToken: session.accessToken,
    call: apiClient(url, session.accessToken),
  };
}

/** Has an admin invite someone, who accepts. */
export function enrolInvited(
  site: Site,
  admin: Member,
  account: Account,
  standing: { role: Role } & Partial<Place>,
  { isNew = false } = {},
): Promise<Member> {
  return enrol(site, account, isNew, () =>
    admin.call('inviteUser', { email: account.email, ...standing }),
  );
}

/** An organisation with a member in each role. Unless it is new, this carries on from wherever an earlier run stopped. */
export async function enrolTeam(
  site: Site,
  team: Team,
  timeZone: string,
  { isNew = false } = {},
): Promise<Record<Role, Member>> {
  const admin = await enrol(site, team.admin, isNew, () =>
    apiClient(site.url)('signUp', { email: team.admin.email }),
  );
  const { orgId } = await admin.call('getMe', {});
  if (!orgId)
    await admin.call('enterOrganisation', {
      name: DEMO_ORGANISATION,
      timeZone,
    });

  const invite = (role: Role): Promise<Member> =>
    enrolInvited(site, admin, team[role], { role }, { isNew });
  const [operator, viewer] = await Promise.all([
    invite('operator'),
    invite('viewer'),
  ]);
  return { admin, operator, viewer };
}
