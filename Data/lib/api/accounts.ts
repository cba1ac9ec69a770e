import * as z from 'zod';

import { i18n } from '../language/i18n';
import { lineSchema } from '../model/fields';
import { ownLanguageSchema } from '../model/language';
import {
  codeDetailsSchema,
  displayNameSchema,
  emailSchema,
  mailedCodeSchema,
  newPasswordSchema,
  passwordSchema,
  placeEditSchema,
  sessionSchema,
  userSchema,
} from '../model/user';
import { type Endpoint, noInput } from './endpoint';

const byEmail = z.object({ email: emailSchema });
// The website leaves the token out: its copy travels in an HttpOnly cookie.
const byRefreshToken = z.object({
  refreshToken: lineSchema(() => i18n.t('Refresh token'), 500).optional(),
});

export const accountEndpoints = {
  signUp: {
    method: 'post',
    path: '/auth/sign-up',
    access: 'anyone',
    summary: 'Mail a link for creating an account',
    input: byEmail,
    status: 202,
  },
  confirmSignUp: {
    method: 'post',
    path: '/auth/sign-up/confirm',
    access: 'anyone',
    summary: 'Create an account with a sign-up or invitation code',
    input: z.object({
      code: mailedCodeSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
    }),
    reply: sessionSchema,
  },
  requestReset: {
    method: 'post',
    path: '/auth/reset',
    access: 'anyone',
    summary: 'Mail a link for choosing a new password',
    input: byEmail,
    status: 202,
  },
  confirmReset: {
    method: 'post',
    path: '/auth/reset/confirm',
    access: 'anyone',
    summary: 'Choose a new password, and end all other sign-ins',
    input: z.object({ code: mailedCodeSchema, password: newPasswordSchema }),
    reply: sessionSchema,
  },
  describeCode: {
    method: 'post',
    path: '/auth/code',
    access: 'anyone',
    summary: 'Check a mailed code without using it up',
    input: z.object({ code: mailedCodeSchema }),
    reply: codeDetailsSchema,
  },
  signIn: {
    method: 'post',
    path: '/auth/sign-in',
    access: 'anyone',
    summary: 'Sign in',
    input: byEmail.extend({ password: passwordSchema }),
    reply: sessionSchema,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    access: 'anyone',
    summary: 'Exchange a refresh token for new tokens',
    input: byRefreshToken,
    reply: sessionSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    access: 'anyone',
    summary: 'End a sign-in',
    input: byRefreshToken,
  },
  getMe: {
    method: 'get',
    path: '/users/me',
    access: 'account',
    forDevices: true,
    summary: 'The signed-in user',
    input: noInput,
    reply: userSchema,
  },
  updateMe: {
    method: 'patch',
    path: '/users/me',
    access: 'account',
    summary: 'Change your display name, language, home site or exception mail',
    input: z.object({
      displayName: displayNameSchema.optional(),
      language: ownLanguageSchema.optional(),
      homeSiteId: placeEditSchema.shape.homeSiteId,
      mailOnException: z
        .boolean({
          error: () => i18n.t('Mail on exception must be true or false'),
        })
        .optional(),
    }),
    reply: userSchema,
  },
  changePassword: {
    method: 'post',
    path: '/users/me/password',
    access: 'account',
    summary: 'Change your password, and end all other sign-ins',
    input: z.object({
      currentPassword: passwordSchema,
      password: newPasswordSchema,
    }),
  },
} as const satisfies Record<string, Endpoint>;
