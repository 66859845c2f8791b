import { useQueryClient } from '@tanstack/react-query';

import { invalidatePaths, useApiClient } from '../../../api';
import { showToast } from '../../../components/toast';
import type { ScreenProps } from '../../../navigation/types';
import { NewPasswordForm } from '../components/NewPasswordForm';
import { useStepUp } from '../hooks/useStepUp';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const confirmIdentity = useStepUp();

  async function changePassword(password: string) {
    const header = await confirmIdentity('Change your password');
    if (!header) return;
    await client.PUT('/me/password', { params: { header }, body: { password } });
    void invalidatePaths(queryClient, ['/me', '/sessions']);
    showToast('Password changed');
    navigation.goBack();
  }

  return (
    <NewPasswordForm
      explanation="Your other devices will be signed out. This phone stays signed in."
      savePassword={changePassword}
    />
  );
}
