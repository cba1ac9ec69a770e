import type { Call } from '../api-client';
import { DEMO_SHIPMENTS } from './shipments';

/** Two more containers on the booking of a submitted shipment. The second repeats its seal, by a slip. */
const IMPORTED = DEMO_SHIPMENTS.filter(
  ({ destination }) => destination === 'Halifax',
).flatMap(({ reference, bookingNo, sealNo }) => [
  'Bookings for this week',
  'Our ref;Goods;Container No.;Booking No.;Seal No.',
  `${reference} (2);Lighting;TBA;${bookingNo};`,
  `${reference} (3);Lighting;TBA;${bookingNo};${sealNo}`,
]);

/** The same list, since grown by three rows. */
export const SAMPLE_LIST = [
  ...IMPORTED,
  'EX-2060 Paranaguá;Tractor parts;CSQU 305430 0;RTM5190277;0048213',
  'EX-2061 İzmir;Paper;;RTM5190316;',
  'EX-2062 Lagos;Generators;;RTM5190402;',
].join('\r\n');

export async function importBookingList(call: Call): Promise<void> {
  await call('importShipments', { csv: IMPORTED.join('\r\n') });
}
