import { tagValueError } from '@stowshot/data';

import { CheckField } from '@app/features/photos/components/CheckField';

import type { KindParts } from './kind';

export const check: KindParts = {
  name: 'Check',
  icon: 'checkbox-marked-outline',
  explanation:
    'Pass, Fail or Not applicable, in one tap. A fail is an exception, and does not stop Submit.',
  Control: ({ item, tag, refusal, onChange }) => (
    <CheckField
      label={item.label}
      required={item.required}
      value={tag.value}
      error={refusal ?? tagValueError(item, tag.value)}
      onChange={value => onChange({ value })}
    />
  ),
};
