import type { CheckResult } from '@stowshot/data';

import type { IconName } from '@app/components/Icon';
import type { Tone } from '@app/theme';

export const CHECK_LOOKS: Record<CheckResult, { tone: Tone; icon: IconName }> =
  {
    pass: { tone: 'done', icon: 'check' },
    fail: { tone: 'wrong', icon: 'close' },
    'n/a': { tone: 'muted', icon: 'minus' },
  };
