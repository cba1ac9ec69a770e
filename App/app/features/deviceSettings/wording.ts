import { countOf, OFFLINE_DAYS, type SharedDevice } from '@stowshot/data';

import type { Question } from '@app/components/Confirm';
import type { TextFieldProps } from '@app/components/TextField';

export const DEVICE_NAME_INPUT = {
  label: 'Device name',
  hint: 'What tells it from the others, such as the number on its label',
  autoCapitalize: 'words',
  autoComplete: 'off',
} satisfies TextFieldProps;

export const ABOUT_SITE =
  'The device keeps this site’s shipments first, and its new shipments start there.';

function aboutHeldPhotos(
  { lastHeardAt, photosHeld }: SharedDevice,
  formatTime: (instant: string) => string,
): string {
  if (!lastHeardAt || photosHeld === null)
    return 'It has not said whether it holds unsent photos.';
  const time = formatTime(lastHeardAt);
  return photosHeld > 0
    ? `It held ${countOf(photosHeld, 'unsent photo')} on ${time}, and may have taken more since.`
    : `It held no unsent photos on ${time}, but may have taken some since.`;
}

export function revokingQuestion(
  device: SharedDevice,
  formatTime: (instant: string) => string,
): Question {
  return {
    title: `Revoke “${device.name}”?`,
    message: [
      aboutHeldPhotos(device, formatTime),
      'It will read and send nothing more. Unsent work stays only on the device, until an admin signs in there to send or save it.',
      `It forgets your shipments at its next contact. Until then, it can be unlocked offline for up to ${OFFLINE_DAYS} days.`,
    ].join('\n\n'),
    confirmLabel: 'Revoke',
    destructive: true,
  };
}
