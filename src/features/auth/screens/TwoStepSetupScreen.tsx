import { useQueryClient } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState } from 'react';
import { Linking } from 'react-native';

import { hasErrorCode, invalidatePaths, useApi } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { CodeBlock } from '../../../components/CodeBlock';
import { FormScreen } from '../../../components/FormScreen';
import { OTP_LENGTH } from '../../../components/OtpInput';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { showToast } from '../../../components/toast';
import type { ScreenProps } from '../../../navigation/types';
import { AuthenticatorCodeField } from '../components/AuthenticatorCodeField';
import { RecoveryCodesView } from '../components/RecoveryCodesView';

function openAuthenticator(otpauthUrl: string): void {
  Linking.openURL(otpauthUrl).catch(() =>
    showToast('No authenticator app found', { kind: 'info', detail: 'Install one, or copy the key into it.' }),
  );
}

export function TwoStepSetupScreen({ route: { params } }: ScreenProps<'TwoStepSetup'>) {
  const queryClient = useQueryClient();
  const [code, setCode] = useState('');
  const confirmation = useApi().useMutation('post', '/me/totp/confirm', {
    onError: (error) => hasErrorCode(error, 'invalid_code') && setCode(''),
    onSettled: () => void invalidatePaths(queryClient, ['/me']),
  });
  const confirmCode = (enteredCode: string) => confirmation.mutate({ body: { code: enteredCode } });

  if (confirmation.data) return <RecoveryCodesView recoveryCodes={confirmation.data.recoveryCodes} />;
  return (
    <FormScreen
      header={<StackHeader title="Two-step sign-in" leadingButton="close" />}
      footer={
        <ActionButton
          flex={1}
          label="Turn on"
          disabled={code.length < OTP_LENGTH}
          isBusy={confirmation.isPending}
          onPress={() => confirmCode(code)}
        />
      }
    >
      <SectionHeader title="1 · Add Nocturn to your authenticator" />
      <SurfaceCard>
        <Column gap="lg">
          <ActionButton
            label="Open authenticator app"
            icon={ExternalLink}
            variant="tinted"
            onPress={() => openAuthenticator(params.otpauthUrl)}
          />
          <AppText variant="label" color="textSecondary">
            Or enter this key in the app, as a time-based account:
          </AppText>
          <CodeBlock label="Key" code={params.secret} />
        </Column>
      </SurfaceCard>
      <SectionHeader title="2 · Enter the code that it shows" />
      <AuthenticatorCodeField
        value={code}
        error={confirmation.error?.detail}
        onChangeText={setCode}
        onComplete={confirmCode}
      />
    </FormScreen>
  );
}
