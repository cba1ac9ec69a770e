import type { Tone } from '@app/theme';

import type { IconName } from './iconNames';

/** A colour never speaks alone: this icon goes with it. */
export const TONE_ICONS: Record<Tone, IconName> = {
  muted: 'information-outline',
  accent: 'information-outline',
  waiting: 'alert-outline',
  wrong: 'alert-circle',
  done: 'check-circle',
};
