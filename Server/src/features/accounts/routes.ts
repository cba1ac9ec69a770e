import type { Response } from 'express';

import { ProblemError, type Session } from '@stowshot/data';

import { asServer } from '../../db/principal';
import { scopeTo } from '../../db/scope';
import type { Context, Handlers } from '../../http/handler';
import { addJob } from '../../jobs/jobs';
import type { Services } from '../../services';
import { refuseUnfitOwnName, updateOwnChoices } from '../users/service';
import {
  clearSessionCookie,
  readSessionCookie,
  setSessionCookie,
} from './cookie';
import { changePassword, confirmReset, signIn } from './credentials';
import { confirmSignUp, describeCode, enterOrganisation } from './enrolment';
import { joinOptionsOf } from './join-options';
import { leaveOrganisation } from './leaving';
import { updateAccount } from './queries';
import { endSession, refreshSession } from './sessions';
import type { Tokens } from './tokens';

export function accountRoutes(
  { settings, limits, mailer, passwords }: Services,
  tokens: Tokens,
): Handlers<
  | 'signUp'
  | 'requestReset'
  | 'describeCode'
  | 'confirmSignUp'
  | 'confirmReset'
  | 'signIn'
  | 'refresh'
  | 'signOut'
  | 'getMe'
  | 'updateMe'
  | 'changePassword'
  | 'getJoinOptions'
  | 'enterOrganisation'
  | 'leaveOrganisation'
> {
  function withCookie(response: Response, session: Session): Session {
    setSessionCookie(response, settings, session.refreshToken);
    return session;
  }

  // Only the job looks the address up, so neither the reply nor its delay tells who has an account.
  const mailing =
    (job: 'mailSignUp' | 'mailReset') =>
    ({ db, input, request }: Context<'signUp'>): Promise<void> =>
      limits.attempt(
        'mail',
        { account: input.email, address: request.ip },
        () => mailer.check().then(() => addJob(db, job, input)),
      );

  return {
    signUp: { ownTransaction: mailing('mailSignUp') },
    requestReset: { ownTransaction: mailing('mailReset') },

    describeCode: ({ db, input, request }) =>
      limits.attempt('code', { address: request.ip }, () =>
        describeCode(db, settings, input.code),
      ),

    confirmSignUp: {
      async ownTransaction({ db, input, request, response }) {
        const session = await limits.attempt(
          'code',
          { address: request.ip },
          () => confirmSignUp(db, tokens, passwords, settings, input),
        );
        return withCookie(response, session);
      },
    },

    confirmReset: {
      async ownTransaction({ db, input, request, response }) {
        const session = await limits.attempt(
          'code',
          { address: request.ip },
          () => confirmReset(db, tokens, passwords, input),
        );
        await limits.forgive('password', session.user.email);
        return withCookie(response, session);
      },
    },

    signIn: {
      async ownTransaction({ db, input, request, response }) {
        const session = await limits.attempt(
          'password',
          { account: input.email, address: request.ip },
          () => signIn(db, tokens, passwords, input),
        );
        return withCookie(response, session);
      },
    },

    async refresh({ db, input, request, response }) {
      const token = input.refreshToken ?? readSessionCookie(request);
      return withCookie(response, await refreshSession(db, tokens, token));
    },

    async signOut({ db, input, request, response }) {
      const token = input.refreshToken ?? readSessionCookie(request);
      await endSession(db, token);
      clearSessionCookie(response, settings);
    },

    getMe: ({ user }) => Promise.resolve(user),

    async updateMe({ db, user, input }) {
      const { displayName, ...choices } = input;
      const { language, ...ofMembers } = choices;
      if (!user.orgId) {
        if (Object.keys(ofMembers).length > 0)
          throw new ProblemError('forbidden');
        if (language !== undefined)
          await updateAccount(db, user.email, { language });
      } else if (Object.keys(choices).length > 0) {
        await updateOwnChoices(
          scopeTo(db, asServer(user.orgId)),
          user.id,
          choices,
        );
      }
      if (displayName && user.orgId) {
        const own = scopeTo(db, asServer(user.orgId));
        await refuseUnfitOwnName(own, user.id, displayName);
      }
      if (displayName) await updateAccount(db, user.email, { displayName });
      return { ...user, ...input };
    },

    changePassword: {
      ownTransaction: context =>
        limits.attempt('password', { account: context.user.email }, () =>
          changePassword(context, passwords),
        ),
    },

    getJoinOptions: ({ db, user }) => joinOptionsOf(db, settings, user),

    enterOrganisation: context =>
      limits.attempt(
        'code',
        { account: context.user.email, address: context.request.ip },
        () => enterOrganisation(context, settings),
      ),

    leaveOrganisation: context => leaveOrganisation(context, settings),
  };
}
