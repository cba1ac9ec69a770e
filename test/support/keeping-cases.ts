import type { TestOrganisation } from './organisation';

/** The part of route-cases.ts that is about holds, erasure and storage. */
export function keepingCases(org: TestOrganisation) {
  const shipment = async () => ({ id: (await org.draft()).id });
  const erasure = async () => ({ ...(await shipment()), reason: 'Asked for' });
  const after = (name: 'holdShipment' | 'eraseShipment') => async () => {
    const input = await erasure();
    await org.admin.call(name, input);
    return { id: input.id };
  };
  return {
    getStakes: ['operator', shipment],
    eraseShipment: ['admin', erasure],
    getErasure: ['admin', after('eraseShipment')],
    holdShipment: ['admin', shipment],
    liftHold: ['admin', after('holdShipment')],
    getKeeping: ['admin', () => ({ years: 1 })],
    getStorage: ['admin'],
  } as const;
}
