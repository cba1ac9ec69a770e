import { i18n } from '@stowshot/data';

import { lazyScreen } from '../lazyScreen';
import type { ScreenTable } from './table';

/** A guest or a newcomer starts on the first of these that is theirs. */
export const ACCOUNT_SCREENS = {
  SignIn: {
    path: 'sign-in',
    title: () => i18n.t('Sign in'),
    audience: 'guest',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/SignInScreen'))
          .SignInScreen,
    ),
  },
  SignUp: {
    path: 'sign-up',
    title: () => i18n.t('Sign up'),
    audience: 'guest',
    parent: 'SignIn',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/SignUpScreen'))
          .SignUpScreen,
    ),
  },
  Reset: {
    path: 'reset',
    title: () => i18n.t('Reset password'),
    audience: 'guest',
    parent: 'SignIn',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/ResetScreen'))
          .ResetScreen,
    ),
  },
  PasteLink: {
    path: 'link',
    title: () => i18n.t('Use a link'),
    audience: 'guest',
    parent: 'SignIn',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/PasteLinkScreen'))
          .PasteLinkScreen,
    ),
  },
  EnterOrganisation: {
    path: 'organisation',
    title: () => i18n.t('Your organisation'),
    audience: 'newcomer',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/EnterOrganisationScreen'))
          .EnterOrganisationScreen,
    ),
  },
  SignUpConfirm: {
    path: 'sign-up/confirm',
    title: () => i18n.t('Finish signing up'),
    audience: 'anyone',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/SignUpConfirmScreen'))
          .SignUpConfirmScreen,
    ),
  },
  ResetConfirm: {
    path: 'reset/confirm',
    title: () => i18n.t('New password'),
    audience: 'anyone',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/ResetConfirmScreen'))
          .ResetConfirmScreen,
    ),
  },
  Invitation: {
    path: 'invitation',
    title: () => i18n.t('Invitation'),
    audience: 'anyone',
    component: lazyScreen(
      async () =>
        (await import('@app/features/accounts/screens/InvitationScreen'))
          .InvitationScreen,
    ),
  },
} satisfies Partial<ScreenTable>;
