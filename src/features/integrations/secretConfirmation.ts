import type { ConfirmOptions } from '../../components/confirm';

/** Guards a value that is shown once against an accidental swipe, tap or back action. */
export const SECRET_CLOSE_CONFIRMATION: ConfirmOptions = {
  title: 'Have you copied it?',
  message: 'Nocturn won’t show it again.',
  confirmLabel: 'Close anyway',
  cancelLabel: 'Go back',
  isDestructive: true,
};
