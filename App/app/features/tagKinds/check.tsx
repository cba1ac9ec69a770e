import type { ComponentProps } from 'react';

import { CHECK_LABELS, CHECK_RESULTS } from '@stowshot/data';

import { CHECK_LOOKS } from '@app/features/photos/checkLooks';

import type { KindParts } from './kind';
import { OptionControl } from './OptionControl';

const options = (): ComponentProps<typeof OptionControl>['options'] =>
  CHECK_RESULTS.map(value => ({
    value,
    label: CHECK_LABELS[value](),
    ...CHECK_LOOKS[value],
    ...(value === 'n/a' && {
      label: 'N/A',
      spokenLabel: 'N/A, not applicable',
    }),
  }));

export const check: KindParts = {
  name: 'Check',
  icon: 'checkbox-marked-outline',
  explanation:
    'Pass, Fail or Not applicable, in one tap. A fail is an exception, and does not stop Submit.',
  Control: props => <OptionControl {...props} options={options()} />,
};
