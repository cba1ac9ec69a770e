import { i18n, joinSentences, type Role, type Words } from '@stowshot/data';

import type { Letter } from '../../mail/letter';
import { INVITATION_DAYS } from '../users/invitation-queries';

export const SIGN_UP_HOURS = 24;
export const RESET_HOURS = 2;

const IF_UNASKED: Words = () =>
  i18n.t('If you did not ask for this mail, you can ignore it.');

function worksOnceFor(hours: number): string {
  return i18n.t(
    '{hours, plural, one {The link works once, for # hour.} other {The link works once, for # hours.}}',
    { hours },
  );
}

export function signUpLetter(origin: string, code: string): Letter {
  return {
    subject: i18n.t('Finish creating your Stowshot account'),
    heading: i18n.t('Welcome to Stowshot'),
    body: i18n.t('One step is left: give your name and choose a password.'),
    action: {
      label: i18n.t('Create my account'),
      url: `${origin}/sign-up/confirm?code=${code}`,
    },
    footnote: joinSentences([worksOnceFor(SIGN_UP_HOURS), IF_UNASKED()]),
  };
}

export function alreadySignedUpLetter(origin: string): Letter {
  return {
    subject: i18n.t('You already have a Stowshot account'),
    heading: i18n.t('You already have an account'),
    body: i18n.t(
      'There is no need to sign up again. If you have forgotten your password, you can reset it on the sign-in page.',
    ),
    action: { label: i18n.t('Sign in'), url: `${origin}/sign-in` },
    footnote: joinSentences([
      i18n.t('Your account has not been changed.'),
      IF_UNASKED(),
    ]),
  };
}

export function invitationNeededLetter(): Letter {
  return {
    subject: i18n.t('You need an invitation to Stowshot'),
    heading: i18n.t('Ask for an invitation'),
    body: i18n.t(
      'This server gives accounts only to people who are invited. Ask an admin of your organisation to invite this address.',
    ),
    footnote: IF_UNASKED(),
  };
}

export function resetLetter(origin: string, code: string): Letter {
  return {
    subject: i18n.t('Reset your Stowshot password'),
    heading: i18n.t('Choose a new password'),
    body: i18n.t(
      'A new password signs you out on your other devices. Photos still waiting there are kept, and are sent once you sign in again.',
    ),
    action: {
      label: i18n.t('Choose a new password'),
      url: `${origin}/reset/confirm?code=${code}`,
    },
    footnote: joinSentences([
      worksOnceFor(RESET_HOURS),
      i18n.t(
        'If you did not ask for this mail, you can ignore it. Your password then stays as it is.',
      ),
    ]),
  };
}

const ROLE_OFFERS: Record<Role, Words> = {
  admin: () =>
    i18n.t('As an admin, you can set up the steps, the reports and the team.'),
  operator: () =>
    i18n.t('As an operator, you can photograph, tag and submit shipments.'),
  viewer: () =>
    i18n.t('As a viewer, you can find shipment photos and download reports.'),
};

export function invitationLetter(
  origin: string,
  code: string,
  offer: { organisationName: string; inviterName: string; role: Role },
): Letter {
  const { organisationName, inviterName, role } = offer;
  return {
    subject: i18n.t('You are invited to {organisation} on Stowshot', {
      organisation: organisationName,
    }),
    heading: i18n.t('Join {organisation}', { organisation: organisationName }),
    body: joinSentences([
      i18n.t('{name} has invited you to Stowshot.', { name: inviterName }),
      ROLE_OFFERS[role](),
    ]),
    action: {
      label: i18n.t('Accept the invitation'),
      url: `${origin}/invitation?code=${code}`,
    },
    code: {
      caption: i18n.t(
        'Already have an account? Sign in and enter this invite code:',
      ),
      value: code,
    },
    footnote: i18n.t(
      'The invitation is for this address only. It works once, for up to {days, plural, one {# day} other {# days}}.',
      { days: INVITATION_DAYS },
    ),
  };
}
