import * as z from 'zod';

import { describeSizeType } from '../door';
import { i18n } from '../language/i18n';
import { keyWithSigns, type KindRules, PLAIN } from './kind';

export const text: KindRules<{
  /** AI fill reads the size-and-type code from the container's door. */
  doorSizeType?: boolean;
}> = {
  ...PLAIN,
  settings: {
    doorSizeType: z.boolean({
      error: () => i18n.t('Door size and type must be true or false'),
    }),
  },
  keyOf: keyWithSigns,
  present({ value }, { doorSizeType }) {
    const name = doorSizeType && describeSizeType(value);
    return { text: name ? `${name} (${value})` : value };
  },
  takesCodePart: true,
};
