import type { TestOrganisation } from './organisation';
import { idOf, newEmail, type RouteCase } from './route-case';

interface Makers {
  shipment: () => Promise<{ id: string }>;
  submitted: () => Promise<{ id: string }>;
  logo: () => Promise<unknown>;
}

/** The part of `routeCases` for templates, reports and links. */
export function reportCases(
  org: TestOrganisation,
  { shipment, submitted, logo }: Makers,
) {
  const { admin } = org;
  const templateFields = {
    name: 'Claim',
    header: '',
    columns: [org.itemId('Packages')],
    photosPerRow: 2,
  };
  const template = () => idOf(admin.call('createTemplate', templateFields));
  const reportOrder = async () => ({
    templateId: (await template()).id,
    shipmentId: (await shipment()).id,
  });
  const report = async () =>
    idOf(admin.call('generateReport', await reportOrder()));
  const ofShipment = async () => ({ shipmentId: (await shipment()).id });
  const link = async () => admin.call('createLink', await ofShipment());
  const tokenFor = async ({ shipmentId }: { shipmentId: string }) => ({
    token: (await admin.call('createLink', { shipmentId })).token,
  });
  const sharedPhoto = async () => {
    const shown = await org.upload(await shipment());
    return { id: shown.id, ...(await tokenFor(shown)) };
  };

  return {
    createTemplate: ['admin', () => templateFields],
    listTemplates: ['viewer'],
    updateTemplate: ['admin', template],
    deleteTemplate: ['admin', template],
    generateReport: ['operator', reportOrder],
    listReports: ['viewer'],
    updateReport: ['operator', report],
    prepareCustomerReport: [
      'viewer',
      async () => {
        const { customerTemplateId } = await admin.call('getOrganisation', {});
        if (!customerTemplateId) {
          const { id } = await template();
          await admin.call('updateOrganisation', { customerTemplateId: id });
        }
        return idOf(submitted());
      },
    ],
    getReport: ['viewer', report],
    getReportPdf: ['viewer', report],

    listLinks: ['operator', ofShipment],
    listUnsentLinks: ['admin'],
    createLink: ['operator', ofShipment],
    resendLink: [
      'operator',
      async () =>
        idOf(
          admin.call('createLink', {
            ...(await ofShipment()),
            email: newEmail(),
          }),
        ),
    ],
    revokeLink: ['operator', () => idOf(link())],
    getShared: ['anyone', sharedPhoto],
    getSharedThumb: ['anyone', sharedPhoto],
    getSharedMedium: ['anyone', sharedPhoto],
    getSharedPreview: ['anyone', sharedPhoto],
    getSharedReport: [
      'anyone',
      async () =>
        tokenFor(await admin.call('generateReport', await reportOrder())),
    ],
    getSharedLogo: ['anyone', () => logo().then(ofShipment).then(tokenFor)],
  } satisfies Record<string, RouteCase>;
}
