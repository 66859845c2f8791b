import { StatusBar } from 'expo-status-bar';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { useState } from 'react';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { BrandGradient } from '../../../components/BrandGradient';
import { BrandMark } from '../../../components/BrandMark';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Column, Row } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { useHardwareBack } from '../../../components/useHardwareBack';
import { UserAvatar } from '../../../components/UserAvatar';
import { spacing } from '../../../theme';
import { BrandRings } from '../components/BrandRings';
import { IdentitySheet } from '../components/IdentitySheet';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSignOut } from '../hooks/useSignOut';
import { useUnlock, type BiometricFailure } from '../hooks/useUnlock';

const FAILURE_MESSAGES: Record<BiometricFailure, string> = {
  invalidated: 'The biometrics on this phone have changed. Unlock with your account to use them again.',
  failed: 'Biometrics aren’t available right now. Try again, or unlock with your account.',
};

export function LockScreen() {
  const user = useCurrentUser();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { biometricFailure, unlockWithBiometrics, unlockWithStepUp } = useUnlock(!isSheetOpen);
  const { requestSignOut, isConfirming } = useSignOut();
  const openSheet = () => setIsSheetOpen(true);
  const fallbackLabel = user.hasPassword ? 'Use password' : 'Use corporate sign-in';
  // Without this, Android's back button would navigate the screens underneath.
  useHardwareBack(() => BackHandler.exitApp());

  return (
    <BrandGradient style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.xxl }]}
      >
        <Column gap="md" style={styles.hero}>
          <View style={styles.mark}>
            <BrandRings diameters={[152, 220, 288]} />
            <BrandMark size={100} />
          </View>
          <AppText role="heading" variant="titleLarge" color="onAccent" isCentered>
            Nocturn is locked
          </AppText>
          <AppText color="onAccent" isCentered aria-live="polite">
            {biometricFailure
              ? FAILURE_MESSAGES[biometricFailure]
              : 'Your listeners are still on.\nAlerts ring while the app is locked.'}
          </AppText>
        </Column>
        <Column gap="xxl">
          <Row style={styles.centered}>
            <UserAvatar name={user.displayName} size={28} tone="accent" />
            <AppText variant="labelStrong" color="onAccent" numberOfLines={1} style={styles.userName}>
              {user.displayName} · {user.company.name}
            </AppText>
          </Row>
          {biometricFailure === 'invalidated' ? (
            <ActionButton label={fallbackLabel} variant="onBrand" onPress={openSheet} />
          ) : (
            <>
              <ActionButton
                label="Unlock"
                icon={Fingerprint}
                variant="onBrand"
                onPress={() => void unlockWithBiometrics()}
              />
              <Row style={styles.centered}>
                <TextLink label={fallbackLabel} color="onAccent" isLarge onPress={openSheet} />
              </Row>
            </>
          )}
        </Column>
      </ScrollView>
      {isSheetOpen && (
        <IdentitySheet
          title="Unlock Nocturn"
          message={`Signed in as ${user.email}`}
          submitLabel="Unlock with password"
          onConfirmed={unlockWithStepUp}
          onClose={() => setIsSheetOpen(false)}
          headerAction={<TextLink label="Sign out" color="dangerText" onPress={requestSignOut} />}
        />
      )}
      {/* Mounted for this question only: a dialog of the locked content must not be answerable here. */}
      {isConfirming && <ConfirmDialog />}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xxxl, paddingHorizontal: spacing.xxxl },
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { width: 288, height: 288, alignItems: 'center', justifyContent: 'center', marginBottom: spacing.xl },
  centered: { justifyContent: 'center' },
  userName: { flexShrink: 1 },
});
