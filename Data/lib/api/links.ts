import * as z from 'zod';

import { idSchema } from '../model/fields';
import { linkFieldsSchema, linkSchema } from '../model/link';
import { sharedShipmentSchema } from '../model/shared-shipment';
import { emailSchema } from '../model/user';
import { byId, chosenId, type Endpoint, pageInput, pageOf } from './endpoint';

const byToken = z.object({ token: z.string() });

const sharedPhoto = {
  method: 'get',
  access: 'anyone',
  input: byToken.extend(byId.shape),
  fileType: 'image/jpeg',
} as const;

export const linkEndpoints = {
  listLinks: {
    method: 'get',
    path: '/shipments/:shipmentId/links',
    access: 'operator',
    summary: "A shipment's links, expired and revoked ones included",
    input: pageInput.extend({ shipmentId: idSchema }),
    reply: pageOf(linkSchema),
  },
  listUnsentLinks: {
    method: 'get',
    path: '/unsent-links',
    access: 'admin',
    summary:
      'The live automatic links whose mail was tried and has not gone out',
    input: pageInput,
    reply: pageOf(
      linkSchema
        .pick({
          id: true,
          shipmentId: true,
          email: true,
          mailStatus: true,
          mailReason: true,
          createdAt: true,
        })
        .extend({ shipmentReference: z.string() }),
    ),
  },
  createLink: {
    method: 'post',
    path: '/shipments/:shipmentId/links',
    access: 'operator',
    forColleagues: true,
    summary:
      'Make a link for someone with no account, and mail it if an address is given',
    input: linkFieldsSchema.extend({
      ...chosenId,
      shipmentId: idSchema,
      seenCustomerId: idSchema.nullable().optional().meta({
        description:
          'For a request that has waited: the customer that its sender saw. If the shipment has another by now, the link names none.',
      }),
    }),
    reply: linkSchema,
    status: 201,
  },
  resendLink: {
    method: 'post',
    path: '/links/:id/resend',
    access: 'operator',
    summary: 'Mail a link again, to a corrected address if it has not gone out',
    input: byId.extend({ email: emailSchema.optional() }),
    reply: linkSchema,
  },
  revokeLink: {
    method: 'delete',
    path: '/links/:id',
    access: 'operator',
    summary: 'End a link at once, its files included',
    input: byId,
  },
  getShared: {
    method: 'get',
    path: '/shared/:token',
    access: 'anyone',
    summary:
      'What a link shows. A call by anyone but a member counts as a view.',
    input: byToken,
    reply: sharedShipmentSchema,
  },
  getSharedThumb: {
    ...sharedPhoto,
    path: '/shared/:token/photos/:id/thumb',
    summary: 'A small copy of a shared photo, without metadata',
  },
  getSharedMedium: {
    ...sharedPhoto,
    path: '/shared/:token/photos/:id/medium',
    summary: 'A phone-wide copy of a shared photo, without metadata',
  },
  getSharedPreview: {
    ...sharedPhoto,
    path: '/shared/:token/photos/:id/preview',
    summary: 'A screen-sized copy of a shared photo, without metadata',
  },
  getSharedReport: {
    method: 'get',
    path: '/shared/:token/report',
    access: 'anyone',
    summary:
      'The report on a shared shipment as it is now, made first if need be',
    input: byToken,
    fileType: 'application/pdf',
  },
  getSharedLogo: {
    method: 'get',
    path: '/shared/:token/logo',
    access: 'anyone',
    summary: 'The logo of the organisation that made a link',
    input: byToken,
    fileType: 'image/png',
  },
} as const satisfies Record<string, Endpoint>;
