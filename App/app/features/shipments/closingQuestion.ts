/** For `confirm`. A button that said only "Close" would be taken for the way out of the dialog. */
export const CLOSING_QUESTION = {
  message:
    'Closing is final. Nobody can reopen, change or delete a closed shipment, or add photos to it.',
  confirmLabel: 'Close for good',
  destructive: true,
};
