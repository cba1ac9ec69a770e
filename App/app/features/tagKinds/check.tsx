import type { ComponentProps } from 'react';

import { CHECK_LABELS, CHECK_RESULTS, i18n } from '@stowshot/data';

import { CHECK_LOOKS } from '@app/features/photos/checkLooks';

import type { KindParts } from './kind';
import { OptionControl } from './OptionControl';

const options = (): ComponentProps<typeof OptionControl>['options'] =>
  CHECK_RESULTS.map(value => ({
    value,
    label: CHECK_LABELS[value](),
    ...CHECK_LOOKS[value],
    ...(value === 'n/a' && {
      label: i18n.t({
        id: 'N/A [not applicable, on a narrow button]',
        message: 'N/A',
      }),
      spokenLabel: i18n.t('N/A, not applicable'),
    }),
  }));

export const check: KindParts = {
  name: () => i18n.t({ id: 'Check [a kind of tag]', message: 'Check' }),
  icon: 'checkbox-marked-outline',
  explanation: () =>
    i18n.t(
      'Pass, Fail or Not applicable, in one tap. A fail is an exception, and does not stop Submit.',
    ),
  Control: props => <OptionControl {...props} options={options()} />,
};
