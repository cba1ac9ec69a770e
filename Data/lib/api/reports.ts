import * as z from 'zod';

import { idSchema } from '../model/fields';
import {
  reportRunSchema,
  reportTemplateSchema,
  seenTemplateSchema,
  templateFieldsSchema,
} from '../model/report';
import { byId, chosenId, type Endpoint, pageInput, pageOf } from './endpoint';

export const reportEndpoints = {
  listTemplates: {
    method: 'get',
    path: '/templates',
    access: 'viewer',
    summary: 'Report templates',
    input: pageInput,
    reply: pageOf(reportTemplateSchema),
  },
  createTemplate: {
    method: 'post',
    path: '/templates',
    access: 'admin',
    summary: 'Create a report template',
    input: templateFieldsSchema.extend(chosenId),
    reply: reportTemplateSchema,
    status: 201,
  },
  updateTemplate: {
    method: 'patch',
    path: '/templates/:id',
    access: 'admin',
    summary: 'Change the given fields of a template',
    input: templateFieldsSchema
      .partial()
      .extend({ ...byId.shape, was: seenTemplateSchema.optional() }),
    reply: reportTemplateSchema,
  },
  deleteTemplate: {
    method: 'delete',
    path: '/templates/:id',
    access: 'admin',
    summary: 'Delete a template; its reports stay',
    input: byId,
  },
  listReports: {
    method: 'get',
    path: '/reports',
    access: 'viewer',
    summary: 'Reports generated so far',
    input: pageInput.extend({ shipmentId: idSchema.optional() }),
    reply: pageOf(reportRunSchema),
  },
  generateReport: {
    method: 'post',
    path: '/reports',
    access: 'operator',
    summary: 'Generate a PDF, ready to download on reply',
    input: z.object({
      ...chosenId,
      templateId: idSchema,
      shipmentId: idSchema,
    }),
    reply: reportRunSchema,
    status: 201,
  },
  updateReport: {
    method: 'post',
    path: '/reports/:id/update',
    access: 'operator',
    summary:
      'A current report from the same template, generated if there is none',
    input: byId,
    reply: reportRunSchema,
  },
  prepareCustomerReport: {
    method: 'post',
    path: '/shipments/:id/customer-report',
    access: 'viewer',
    summary:
      'A current report from the template that is chosen for customers, generated if there is none',
    input: byId,
    reply: reportRunSchema,
  },
  getReport: {
    method: 'get',
    path: '/reports/:id',
    access: 'viewer',
    summary: 'One report',
    input: byId,
    reply: reportRunSchema,
  },
  getReportPdf: {
    method: 'get',
    path: '/reports/:id/pdf',
    access: 'viewer',
    summary: "A report's PDF",
    input: byId,
    fileType: 'application/pdf',
  },
} as const satisfies Record<string, Endpoint>;
