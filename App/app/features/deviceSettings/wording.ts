import { i18n, OFFLINE_DAYS, type SharedDevice } from '@stowshot/data';

import type { Question } from '@app/components/Confirm';
import type { TextFieldProps } from '@app/components/TextField';

export const deviceNameInput = (): TextFieldProps => ({
  label: i18n.t('Device name'),
  hint: i18n.t(
    'What tells it from the others, such as the number on its label',
  ),
  autoCapitalize: 'words',
  autoComplete: 'off',
});

export const aboutSite = (): string =>
  i18n.t(
    'The device keeps this site’s shipments first, and its new shipments start there.',
  );

function aboutHeldPhotos(
  { lastHeardAt, photosHeld }: SharedDevice,
  formatTime: (instant: string) => string,
): string {
  if (!lastHeardAt || photosHeld === null)
    return i18n.t('It has not said whether it holds unsent photos.');
  const time = formatTime(lastHeardAt);
  return photosHeld > 0
    ? i18n.t(
        'It held {count, plural, one {# unsent photo} other {# unsent photos}} on {time}, and may have taken more since.',
        { count: photosHeld, time },
      )
    : i18n.t(
        'It held no unsent photos on {time}, but may have taken some since.',
        { time },
      );
}

export function revokingQuestion(
  device: SharedDevice,
  formatTime: (instant: string) => string,
): Question {
  return {
    title: i18n.t('Revoke “{name}”?', { name: device.name }),
    message: [
      aboutHeldPhotos(device, formatTime),
      i18n.t(
        'It will read and send nothing more. Unsent work stays only on the device, until an admin signs in there to send or save it.',
      ),
      i18n.t(
        'It forgets your shipments at its next contact. Until then, it can be unlocked offline for up to {days, plural, one {# day} other {# days}}.',
        { days: OFFLINE_DAYS },
      ),
    ].join('\n\n'),
    confirmLabel: i18n.t('Revoke'),
    destructive: true,
  };
}
