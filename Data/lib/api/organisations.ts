import * as z from 'zod';

import { i18n } from '../language/i18n';
import { daySchema, idSchema } from '../model/fields';
import { joinOptionsSchema } from '../model/join-options';
import { ownLanguageSchema } from '../model/language';
import {
  organisationEditSchema,
  organisationFieldsSchema,
  organisationSchema,
} from '../model/organisation';
import {
  displayNameSchema,
  emailSchema,
  invitationSchema,
  mailedCodeSchema,
  personSchema,
  placeEditSchema,
  roleSchema,
  userSchema,
} from '../model/user';
import {
  byId,
  chosenId,
  type Endpoint,
  noInput,
  pageInput,
  pageOf,
} from './endpoint';

export const organisationEndpoints = {
  getJoinOptions: {
    method: 'get',
    path: '/users/me/options',
    access: 'account',
    summary: 'Your invitations, and whether you may found or leave',
    input: noInput,
    reply: joinOptionsSchema,
  },
  enterOrganisation: {
    method: 'post',
    path: '/orgs',
    access: 'account',
    summary: 'Found an organisation by name, or join one that invited you',
    input: organisationFieldsSchema
      .pick({ name: true, timeZone: true })
      .extend({
        ...chosenId,
        inviteCode: mailedCodeSchema,
        invitingOrgId: idSchema,
      })
      .partial()
      .refine(
        ({ name, inviteCode, invitingOrgId }) =>
          [name, inviteCode, invitingOrgId].filter(way => way !== undefined)
            .length === 1,
        {
          error: () =>
            i18n.t(
              'Give either a name, an invite code or an inviting organisation',
            ),
        },
      ),
    reply: organisationSchema,
    status: 201,
  },
  leaveOrganisation: {
    method: 'delete',
    path: '/orgs/:id/membership',
    access: 'account',
    summary: 'Leave an organisation without shipments or other members',
    input: byId,
  },
  getOrganisation: {
    method: 'get',
    path: '/orgs/current',
    access: 'viewer',
    summary: 'Your organisation',
    input: noInput,
    reply: organisationSchema,
  },
  updateOrganisation: {
    method: 'patch',
    path: '/orgs/current',
    access: 'admin',
    summary:
      'Change the name, QR split length, time zone or whether location is recorded',
    input: organisationEditSchema,
    reply: organisationSchema,
  },
  setLogo: {
    method: 'put',
    path: '/orgs/current/logo',
    access: 'admin',
    summary: 'Upload or replace the logo of reports and shared pages',
    takesImage: true,
    // Not `noInput`, whose type would forbid the image too.
    input: z.looseObject({}),
    reply: organisationSchema,
  },
  removeLogo: {
    method: 'delete',
    path: '/orgs/current/logo',
    access: 'admin',
    summary: 'Remove the logo; earlier reports keep it',
    input: noInput,
    reply: organisationSchema,
  },
  getLogo: {
    method: 'get',
    path: '/logos/:id',
    access: 'viewer',
    summary: "The logo that your organisation's `logoId` names",
    input: byId,
    fileType: 'image/png',
  },
  listPeople: {
    method: 'get',
    path: '/people',
    access: 'viewer',
    summary: 'The names of present and former members',
    input: pageInput,
    reply: pageOf(personSchema),
  },
  listUsers: {
    method: 'get',
    path: '/users',
    access: 'admin',
    summary: 'Members, with their addresses and roles',
    input: pageInput,
    reply: pageOf(userSchema),
  },
  inviteUser: {
    method: 'post',
    path: '/users',
    access: 'admin',
    summary: 'Mail an invitation',
    input: z.object({
      ...chosenId,
      email: emailSchema,
      role: roleSchema,
      ...placeEditSchema.shape,
    }),
    reply: invitationSchema,
    status: 201,
  },
  updateUser: {
    method: 'patch',
    path: '/users/:id',
    access: 'admin',
    summary:
      'Change a role, customer, home site, name, last day or language, or remove or restore a member',
    input: byId.extend({
      role: roleSchema.optional(),
      active: z
        .boolean({ error: () => i18n.t('Active must be true or false') })
        .optional(),
      ...placeEditSchema.shape,
      // Only for people without e-mail.
      displayName: displayNameSchema.optional(),
      lastDay: daySchema.nullable().optional(),
      language: ownLanguageSchema.optional(),
    }),
    reply: userSchema,
  },
  removeUser: {
    method: 'delete',
    path: '/users/:id',
    access: 'admin',
    summary: 'Remove a member; their photos stay',
    input: byId,
  },
  listInvitations: {
    method: 'get',
    path: '/invitations',
    access: 'admin',
    summary: 'Invitations not yet accepted',
    input: pageInput,
    reply: pageOf(invitationSchema),
  },
  resendInvitation: {
    method: 'post',
    path: '/invitations/:id/resend',
    access: 'admin',
    summary:
      'Mail an invitation again, with a new code and perhaps to a corrected address',
    input: byId.extend({ email: emailSchema.optional() }),
    reply: invitationSchema,
  },
  withdrawInvitation: {
    method: 'delete',
    path: '/invitations/:id',
    access: 'admin',
    summary: 'Withdraw an invitation',
    input: byId,
  },
} as const satisfies Record<string, Endpoint>;
