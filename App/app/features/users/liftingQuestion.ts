import type { Question } from '@app/components/Confirm';

/** Asked before a viewer's tie to a customer is lifted. */
export function liftingQuestion(name: string): Question {
  return {
    title: `Let ${name} see everything?`,
    message:
      'They are tied to one customer. Without that tie, they see every customer’s shipments, with drafts and history.',
    confirmLabel: 'Lift the tie',
    destructive: true,
  };
}
