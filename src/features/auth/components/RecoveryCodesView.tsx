import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { copyText } from '../../../components/copyText';
import { FormScreen } from '../../../components/FormScreen';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { spacing, typography } from '../../../theme';
import { StepIntro } from './StepIntro';

const LEAVE_CONFIRMATION = {
  title: 'Leave without your codes?',
  message: 'They won’t be shown again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
  isDestructive: true,
};

export function RecoveryCodesView({ recoveryCodes }: { recoveryCodes: string[] }) {
  const navigation = useNavigation();
  const disableGuard = useDiscardGuard(true, LEAVE_CONFIRMATION);

  function finishSetup() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<StackHeader title="Two-step sign-in" leadingButton="close" />}
      footer={
        <>
          <ActionButton
            flex={1}
            label="Copy"
            icon={Copy}
            variant="secondary"
            onPress={() => void copyText(recoveryCodes.join('\n'), 'Recovery codes')}
          />
          <ActionButton flex={2} label="I’ve saved them" onPress={finishSetup} />
        </>
      }
    >
      <StepIntro icon={ShieldCheck} tone="success" title="Save your recovery codes">
        Two-step sign-in is on. If you lose your authenticator, each of these codes signs you in once. Keep them
        somewhere other than this phone.
      </StepIntro>
      <SurfaceCard>
        {recoveryCodes.map((code) => (
          <AppText key={code} testID="recovery-code" selectable variant="code" isCentered style={styles.code}>
            {code}
          </AppText>
        ))}
      </SurfaceCard>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: spacing.sm, fontSize: typography.body.fontSize },
});
