import { countOf } from '@stowshot/data';

import type { IconName } from '@app/components/Icon';
import type { LocalShipment } from '@app/data';
import type { Tone } from '@app/theme';

/** What this device has yet to send of a shipment, or null if the server has it all. */
export function describeWaiting({
  waiting,
}: LocalShipment): { tone: Tone; icon: IconName; message: string } | null {
  if (!waiting) return null;
  if (waiting.needsAttention)
    return {
      tone: 'wrong',
      icon: 'alert-circle',
      message: 'An upload needs attention',
    };
  const what =
    waiting.photos > 0 ? countOf(waiting.photos, 'photo') : 'Changes';
  return {
    tone: 'waiting',
    icon: 'cloud-upload-outline',
    message: `${what} saved on this device, not sent yet`,
  };
}
