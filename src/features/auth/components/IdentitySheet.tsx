import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Building2 from 'lucide-react-native/icons/building-2';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, useApiClient } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { ModalSheet } from '../../../components/ModalSheet';
import { useServices } from '../../../services/ServicesContext';
import { currentPasswordSchema } from '../fieldSchemas';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { requestCorporateStepUp, requestStepUp } from '../stepUp';
import { PasswordField } from './PasswordField';

const formSchema = z.object({ password: currentPasswordSchema });

interface IdentitySheetProps {
  title: string;
  message: string;
  submitLabel: string;
  onConfirmed: (stepUpToken: string) => void;
  onClose: () => void;
  headerAction?: ReactNode;
}

function PasswordForm({ submitLabel, onConfirmed }: Pick<IdentitySheetProps, 'submitLabel' | 'onConfirmed'>) {
  const client = useApiClient();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { password: '' } });
  const submit = form.handleSubmit(async (proof) => {
    try {
      onConfirmed(await requestStepUp(client, proof));
    } catch (error) {
      form.setError('password', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label="Account password"
        onSubmitEditing={() => void submit()}
      />
      <ActionButton label={submitLabel} isBusy={form.formState.isSubmitting} onPress={() => void submit()} />
    </>
  );
}

/** Has the server verify the user by password or by a new corporate sign-in. */
export function IdentitySheet({ message, submitLabel, onConfirmed, onClose, ...sheetProps }: IdentitySheetProps) {
  const { hasPassword, corporateLinked, company } = useCurrentUser();
  const client = useApiClient();
  const { browserSignIn } = useServices();
  const [confirmedToken, setConfirmedToken] = useState<string | null>(null);
  const corporateStepUp = useMutation({
    mutationFn: () => requestCorporateStepUp(client, browserSignIn),
    onSuccess: (stepUpToken) => setConfirmedToken(stepUpToken),
  });
  const hasCorporateAccount = !hasPassword || (corporateLinked && company.allowedSignIn !== 'local');

  return (
    <ModalSheet
      {...sheetProps}
      isCompleted={confirmedToken !== null}
      onClose={confirmedToken === null ? onClose : () => onConfirmed(confirmedToken)}
    >
      <AppText color="textSecondary">{message}</AppText>
      {hasPassword && <PasswordForm submitLabel={submitLabel} onConfirmed={setConfirmedToken} />}
      {hasCorporateAccount && (
        <ActionButton
          label="Use corporate account"
          icon={Building2}
          variant={hasPassword ? 'outline' : 'primary'}
          isBusy={corporateStepUp.isPending}
          onPress={() => corporateStepUp.mutate()}
        />
      )}
      {corporateStepUp.isError && <FieldError message={getErrorMessage(corporateStepUp.error)} />}
    </ModalSheet>
  );
}
