import { i18n } from '@stowshot/data';

import type { Question } from '@app/components/Confirm';

/** Asked before a viewer's tie to a customer is lifted. */
export function liftingQuestion(name: string): Question {
  return {
    title: i18n.t('Let {name} see everything?', { name }),
    message: i18n.t(
      'They are tied to one customer. Without that tie, they see every customer’s shipments, with drafts and history.',
    ),
    confirmLabel: i18n.t({
      id: 'Lift the tie [between a viewer and a customer]',
      message: 'Lift the tie',
    }),
    destructive: true,
  };
}
