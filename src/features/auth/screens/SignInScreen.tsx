import Building2 from 'lucide-react-native/icons/building-2';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_COMPANY_CODE } from '../../../api/Authorizer';
import { AppText } from '../../../components/AppText';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { Column } from '../../../components/Stack';
import { StatusBanner } from '../../../components/StatusBanner';
import type { ScreenProps } from '../../../navigation/types';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { SignInForm } from '../components/SignInForm';
import { SignInHero } from '../components/SignInHero';
import { SignOutNoticeBanner } from '../components/SignOutNoticeBanner';
import { useSignedOutState } from '../hooks/useSignedOutState';

function NoCompanyView({ onDismiss }: { onDismiss: () => void }) {
  return (
    <ScreenLayout>
      <EmptyStateView
        icon={Building2}
        tone="warning"
        title="No authorised company"
        message="Your account doesn’t belong to a company with access to Nocturn, so you’re signed out. Ask your company admin."
        action={{ label: 'Back to sign-in', variant: 'primary', onPress: onDismiss }}
      />
    </ScreenLayout>
  );
}

export function SignInScreen({ route: { params } }: ScreenProps<'SignIn'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { serverUrl, notice } = useSignedOutState();
  const [hasNoCompany, setHasNoCompany] = useState(notice?.reason === NO_COMPANY_CODE);

  if (hasNoCompany) return <NoCompanyView onDismiss={() => setHasNoCompany(false)} />;
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.button + 2 * spacing.xxxl}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <SignInHero />
      <Column gap="lg" style={[styles.card, { paddingBottom: insets.bottom + spacing.lg }]}>
        <AppText role="heading" variant="title">
          Sign in to your company
        </AppText>
        {params && <StatusBanner tone="success" icon={CircleCheck} title={params.message} />}
        {!params && notice && <SignOutNoticeBanner notice={notice} />}
        <SignInForm
          key={JSON.stringify(params)}
          serverUrl={params?.serverUrl ?? serverUrl}
          email={params?.email ?? ''}
          onNoCompany={() => setHasNoCompany(true)}
        />
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  card: {
    padding: spacing.xxxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
