import { useState } from 'react';

import { useConnection, useIsOnline } from '../../../api';
import { confirmAction } from '../../../components/confirm';
import { formatQuantity } from '../../../utils/formatCount';

function getSignOutWarning(unsentActionCount: number, isOnline: boolean): string {
  const sentences = [
    isOnline
      ? 'This phone will stop getting alerts.'
      : 'You’re offline, so the server won’t know. Revoke this phone from another device to stop its alerts.',
    unsentActionCount > 0 && `${formatQuantity(unsentActionCount, 'unsent action')} will be lost.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function useSignOut() {
  const connection = useConnection();
  const isOnline = useIsOnline();
  const [step, setStep] = useState<'idle' | 'confirming' | 'signingOut'>('idle');

  async function confirmAndSignOut() {
    const message = getSignOutWarning(connection.outbox.countUnsentActions(), isOnline);
    setStep('confirming');
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message,
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    setStep(isConfirmed ? 'signingOut' : 'idle');
    if (isConfirmed) await connection.signOut();
  }

  return {
    requestSignOut: () => void confirmAndSignOut(),
    isConfirming: step === 'confirming',
    isSigningOut: step === 'signingOut',
  };
}
