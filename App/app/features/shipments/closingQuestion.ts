import { i18n } from '@stowshot/data';

import type { Question } from '@app/components/Confirm';

/** A button that said only "Close" would be taken for the way out of the dialog. */
export function closingQuestion(title: string): Question {
  return {
    title,
    message: i18n.t(
      'Closing is final. Nobody can reopen, change or delete a closed shipment, or add photos to it.',
    ),
    confirmLabel: i18n.t('Close for good'),
    destructive: true,
  };
}
