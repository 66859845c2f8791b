import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getData, getErrorMessage, hasErrorCode } from '../../../api';
import { createPublicClient } from '../../../api/http';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { OTP_LENGTH } from '../../../components/OtpInput';
import { Row } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { TextLink } from '../../../components/TextLink';
import { showErrorToast } from '../../../components/toast';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { AuthenticatorCodeField } from '../components/AuthenticatorCodeField';
import { StepIntro } from '../components/StepIntro';
import { useCompleteSignIn } from '../hooks/useCompleteSignIn';

export function TwoStepCodeScreen({ route, navigation }: ScreenProps<'TwoStepCode'>) {
  const { serverUrl, email, totpToken } = route.params;
  const { fetch } = useServices();
  const completeSignIn = useCompleteSignIn();
  const [code, setCode] = useState('');
  const [isRecovery, setIsRecovery] = useState(false);

  const verification = useMutation({
    async mutationFn(enteredCode: string) {
      const client = createPublicClient(serverUrl, fetch);
      const result = await getData(client.POST('/auth/totp', { body: { totpToken, code: enteredCode } }));
      await completeSignIn(serverUrl, email, result);
    },
    onError(error) {
      if (hasErrorCode(error, 'invalid_code') && !isRecovery) setCode('');
      if (!hasErrorCode(error, 'totp_challenge_expired')) return;
      showErrorToast('Sign in again', error);
      navigation.goBack();
    },
  });
  const error = verification.isError ? getErrorMessage(verification.error) : undefined;

  function switchCodeKind() {
    setIsRecovery(!isRecovery);
    setCode('');
    verification.reset();
  }

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <ActionButton
          flex={1}
          label="Verify"
          disabled={code.trim().length < OTP_LENGTH}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      {isRecovery ? (
        <>
          <StepIntro icon={KeyRound} title="Enter a recovery code">
            Use one of the codes that you saved when you turned on two-step sign-in. Each works once.
          </StepIntro>
          <FormField
            label="Recovery code"
            value={code}
            error={error}
            maxLength={40}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={setCode}
          />
        </>
      ) : (
        <>
          <StepIntro icon={ShieldCheck} title="Enter your code">
            Use the 6-digit code from your authenticator app for <AppText variant="bodyStrong">{email}</AppText>.
          </StepIntro>
          <AuthenticatorCodeField
            value={code}
            error={error}
            autoFocus
            onChangeText={setCode}
            onComplete={verification.mutate}
          />
        </>
      )}
      <Row style={styles.switchLink}>
        <TextLink
          label={isRecovery ? 'Use the authenticator app' : 'Use a recovery code'}
          icon={isRecovery ? ShieldCheck : KeyRound}
          onPress={switchCodeKind}
        />
      </Row>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ switchLink: { marginTop: spacing.lg } });
