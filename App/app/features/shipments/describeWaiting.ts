import { i18n } from '@stowshot/data';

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
      message: i18n.t('An upload needs attention'),
    };

  return {
    tone: 'waiting',
    icon: 'cloud-upload-outline',
    message:
      waiting.photos > 0
        ? i18n.t(
            '{count, plural, one {# photo} other {# photos}} saved on this device, not sent yet',
            { count: waiting.photos },
          )
        : i18n.t('Changes saved on this device, not sent yet'),
  };
}
