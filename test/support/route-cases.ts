import { randomUUID } from 'node:crypto';

import type { EndpointName } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import type { Site } from '../../dev/demo/enrol-team';
import { keyCases } from './api-keys';
import { keepingCases } from './keeping-cases';
import { plainPicture, type TestOrganisation } from './organisation';
import { reportCases } from './report-cases';
import { idOf, newEmail, type RouteCase } from './route-case';
import { addWorkers, deviceCode } from './shared-devices';
import { webhookCases } from './webhook-cases';

/**
 * For every route: who may use it, and an input that succeeds in this organisation. The rights are written
 * out a second time on purpose, so that a slip in the endpoint table fails a test.
 */
export function routeCases(
  site: Site,
  org: TestOrganisation,
): Record<EndpointName, RouteCase> {
  const { admin, viewer } = org;
  const anyone = apiClient(site.url);
  const { password } = viewer;
  const image = async () => new Blob([await plainPicture().jpeg().toBuffer()]);

  const customer = () =>
    idOf(admin.call('createCustomer', { name: randomUUID() }));
  const siteFields = () => ({ name: randomUUID(), timeZone: 'Asia/Singapore' });
  const warehouse = () => idOf(admin.call('createSite', siteFields()));
  const device = async () => ({ id: (await deviceCode(org)).device.id });
  const worker = async () => (await addWorkers(org, [randomUUID()]))[0]!;
  const shipment = () => idOf(org.draft());
  const photo = async () => idOf(org.upload(await shipment()));
  const step = () => idOf(admin.call('createStep', { name: 'Extra' }));
  const submitted = async () =>
    admin.call('submitShipment', await org.completeDraft());
  const invitation = (email = newEmail()) =>
    idOf(admin.call('inviteUser', { email, role: 'viewer' }));
  const inviteCode = async (email = newEmail()) => {
    await invitation(email);
    const { code } = await site.mailbox.nextMailTo(email);
    return { code, password, displayName: 'Newcomer' };
  };
  const newcomer = async () => anyone('confirmSignUp', await inviteCode());
  const refreshToken = async () => ({
    refreshToken: (await anyone('signIn', viewer)).refreshToken,
  });
  const logo = async () => ({
    id: (await admin.call('setLogo', { image: await image() })).logoId,
  });

  return {
    checkHealth: ['anyone'],
    signUp: ['anyone', () => ({ email: newEmail() })],
    confirmSignUp: ['anyone', inviteCode],
    describeCode: ['anyone', inviteCode],
    requestReset: ['anyone', () => ({ email: newEmail() })],
    confirmReset: [
      'anyone',
      async () => {
        const { email } = (await newcomer()).user;
        await anyone('requestReset', { email });
        return { code: (await site.mailbox.nextMailTo(email)).code, password };
      },
    ],
    signIn: ['anyone', () => ({ email: viewer.email, password })],
    refresh: ['anyone', refreshToken],
    signOut: ['anyone', refreshToken],

    getMe: ['account'],
    updateMe: ['account', () => ({ displayName: randomUUID().slice(-12) })],
    changePassword: [
      'account',
      () => ({ currentPassword: password, password }),
    ],
    enterOrganisation: ['account', () => ({ id: org.id, name: 'Repeated' })],
    getJoinOptions: ['account'],
    // As a repeat, since nobody can leave this organisation.
    leaveOrganisation: ['account', () => ({ id: randomUUID() })],

    getOrganisation: ['viewer'],
    updateOrganisation: ['admin', () => ({ name: randomUUID() })],
    setLogo: ['admin', async () => ({ image: await image() })],
    removeLogo: ['admin'],
    getLogo: ['viewer', logo],
    listPeople: ['viewer'],
    listUsers: ['admin'],
    inviteUser: ['admin', () => ({ email: newEmail(), role: 'viewer' })],
    updateUser: ['admin', () => ({ id: viewer.id, role: 'viewer' })],
    removeUser: ['admin', async () => ({ id: (await newcomer()).user.id })],
    listInvitations: ['admin'],
    resendInvitation: ['admin', invitation],
    withdrawInvitation: ['admin', invitation],

    listDevices: ['admin'],
    createDevice: ['admin', () => ({ name: 'Handheld' })],
    updateDevice: ['admin', device],
    revokeDevice: ['admin', device],
    enrolDevice: [
      'anyone',
      async () => ({
        code: (await deviceCode(org)).code,
        attemptId: randomUUID(),
      }),
    ],
    checkIn: ['device', () => ({ photosHeld: 0 })],
    unlockDevice: [
      'device',
      () => worker().then(({ id, pin }) => ({ personId: id, pin })),
    ],
    setWorkerLanguage: [
      'device',
      () => ({ personId: org.operator.id, language: 'pl' }),
    ],
    addWorkers: ['admin', () => ({ names: [randomUUID()] })],
    resetPin: ['admin', () => idOf(worker())],
    removePin: ['admin', () => idOf(worker())],
    listPinEvents: ['admin', () => idOf(worker())],
    getPinSlips: ['admin', async () => ({ ids: (await worker()).id })],

    ...keyCases(org),

    listCustomers: ['viewer'],
    createCustomer: ['admin', () => ({ name: randomUUID() })],
    getCustomer: ['viewer', customer],
    updateCustomer: ['admin', customer],
    deleteCustomer: ['admin', customer],
    listSites: ['viewer'],
    createSite: ['admin', siteFields],
    getSite: ['viewer', warehouse],
    updateSite: ['admin', warehouse],
    deleteSite: ['admin', warehouse],

    listMasters: ['viewer'],
    createMaster: ['admin', () => ({ name: randomUUID() })],
    updateMaster: [
      'admin',
      () => ({ id: org.steps[0]!.masterId, name: 'Stuffing' }),
    ],
    listSteps: ['viewer'],
    createStep: ['admin', () => ({ name: 'Extra' })],
    orderSteps: [
      'admin',
      async () => ({
        stepIds: (await admin.call('listSteps', {})).items.map(({ id }) => id),
      }),
    ],
    updateStep: ['admin', step],
    deleteStep: ['admin', step],
    getStepSnapshot: [
      'viewer',
      async () => ({ id: (await submitted()).stepSnapshotId }),
    ],

    countShipments: ['viewer'],
    listShipments: ['viewer'],
    exportShipments: ['viewer', () => ({ q: 'SL1234' })],
    exportWorkbook: ['viewer', () => ({ q: 'SL1234' })],
    importShipments: [
      'operator',
      () => ({ csv: `Reference\n${randomUUID()}` }),
    ],
    previewList: ['operator', () => ({ text: 'Reference\nR1' })],
    importList: ['operator', () => ({ text: 'Reference\nR1', rows: [] })],
    createShipment: ['operator', () => ({ reference: 'R1' })],
    getShipment: ['viewer', shipment],
    updateShipment: ['operator', shipment],
    deleteShipment: ['operator', shipment],
    submitShipment: ['operator', () => idOf(org.completeDraft())],
    closeShipment: ['admin', () => idOf(submitted())],
    closeShipments: ['admin', async () => ({ ids: [(await submitted()).id] })],
    fileShipments: [
      'admin',
      async () => ({
        ids: [(await submitted()).id],
        siteId: (await warehouse()).id,
      }),
    ],
    reopenShipment: ['admin', () => idOf(submitted())],

    listHistory: ['viewer', shipment],
    listDeletedShipments: ['admin'],
    ...keepingCases(org),
    exportEvidence: ['viewer', () => idOf(org.completeDraft())],

    uploadPhoto: [
      'operator',
      async () => ({
        shipmentId: (await shipment()).id,
        stepId: org.stepId('Loading'),
        takenAt: '2027-01-31T09:30:00Z',
        image: await image(),
      }),
    ],
    uploadPiece: [
      'operator',
      async () => ({
        shipmentId: (await shipment()).id,
        id: randomUUID(),
        sha256: '0'.repeat(64),
        sizeBytes: 1000,
        offset: 0,
        image: new Blob(['a piece']),
      }),
    ],
    listPhotos: ['viewer', () => ({ tag: 'SL1234' })],
    getPhoto: ['viewer', photo],
    movePhoto: ['operator', photo],
    deletePhoto: ['operator', photo],
    getTags: ['viewer', photo],
    getPrintedText: ['viewer', photo],
    updateTags: ['operator', async () => ({ ...(await photo()), tags: [] })],
    markDamage: ['operator', photo],
    clearDamage: ['operator', photo],
    setDrawing: [
      'operator',
      async () => ({ ...(await photo()), drawing: '64x48;L1,1 2,2' }),
    ],
    clearDrawing: ['operator', photo],
    getPhotoThumb: ['viewer', photo],
    getPhotoPreview: ['viewer', photo],
    getPhotoOriginal: ['viewer', photo],
    // In a blank picture, the search for a booking number ends soonest.
    readStoredPhoto: [
      'operator',
      async () => ({ ...(await photo()), kinds: 'booking' }),
    ],
    readImage: [
      'operator',
      async () => ({ image: await image(), kinds: 'booking' }),
    ],

    ...reportCases(org, { shipment, submitted, logo }),
    ...webhookCases(site, org),
    listChanges: ['viewer'],
  };
}
