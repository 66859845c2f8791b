import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  answer: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

/** Shows a dialog and resolves to whether the user confirmed. An open dialog is cancelled first. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  useConfirmStore.getState().request?.answer(false);
  // The dialog is centered in the window, where the keyboard can cover its buttons.
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean) => {
      useConfirmStore.setState({ request: null });
      resolve(isConfirmed);
    };
    useConfirmStore.setState({ request: { ...options, answer } });
  });
}

export const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard changes?',
  message: 'What you entered here will be lost.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
