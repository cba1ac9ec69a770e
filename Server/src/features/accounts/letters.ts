import { BRAND, type Role } from '@stowshot/data';

import type { Letter } from '../../mail/letter';
import { INVITATION_DAYS } from '../users/invitation-queries';

export const SIGN_UP_HOURS = 24;
export const RESET_HOURS = 2;

const IF_UNASKED = 'If you did not ask for this mail, you can ignore it.';

export function signUpLetter(origin: string, code: string): Letter {
  return {
    subject: `Finish creating your ${BRAND.name} account`,
    heading: `Welcome to ${BRAND.name}`,
    body: 'One step is left: give your name and choose a password.',
    action: {
      label: 'Create my account',
      url: `${origin}/sign-up/confirm?code=${code}`,
    },
    footnote: `The link works once, for ${SIGN_UP_HOURS} hours. ${IF_UNASKED}`,
  };
}

export function alreadySignedUpLetter(origin: string): Letter {
  return {
    subject: `You already have a ${BRAND.name} account`,
    heading: 'You already have an account',
    body: 'There is no need to sign up again. If you have forgotten your password, you can reset it on the sign-in page.',
    action: { label: 'Sign in', url: `${origin}/sign-in` },
    footnote: `Your account has not been changed. ${IF_UNASKED}`,
  };
}

export function invitationNeededLetter(): Letter {
  return {
    subject: `You need an invitation to ${BRAND.name}`,
    heading: 'Ask for an invitation',
    body: 'This server gives accounts only to people who are invited. Ask an admin of your organisation to invite this address.',
    footnote: IF_UNASKED,
  };
}

export function resetLetter(origin: string, code: string): Letter {
  return {
    subject: `Reset your ${BRAND.name} password`,
    heading: 'Choose a new password',
    body: 'A new password signs you out on your other devices. Photos still waiting there are kept, and are sent once you sign in again.',
    action: {
      label: 'Choose a new password',
      url: `${origin}/reset/confirm?code=${code}`,
    },
    footnote: `The link works once, for ${RESET_HOURS} hours. ${IF_UNASKED} Your password then stays as it is.`,
  };
}

const ROLE_OFFERS: Record<Role, string> = {
  admin: 'As an admin, you can set up the steps, the reports and the team.',
  operator: 'As an operator, you can photograph, tag and submit shipments.',
  viewer: 'As a viewer, you can find shipment photos and download reports.',
};

export function invitationLetter(
  origin: string,
  code: string,
  offer: { organisationName: string; inviterName: string; role: Role },
): Letter {
  const { organisationName, inviterName, role } = offer;
  return {
    subject: `You are invited to ${organisationName} on ${BRAND.name}`,
    heading: `Join ${organisationName}`,
    body: `${inviterName} has invited you to ${BRAND.name}. ${ROLE_OFFERS[role]}`,
    action: {
      label: 'Accept the invitation',
      url: `${origin}/invitation?code=${code}`,
    },
    code: {
      caption: 'Already have an account? Sign in and enter this invite code:',
      value: code,
    },
    footnote: `The invitation is for this address only. It works once, for up to ${INVITATION_DAYS} days.`,
  };
}
