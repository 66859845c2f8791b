import type { LucideIcon } from 'lucide-react-native';
import Watch from 'lucide-react-native/icons/watch';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { Column } from '../../../components/Stack';
import { StateIllustration } from '../../../components/StateIllustration';
import { spacing } from '../../../theme';

interface WatchStepProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  tone?: ComponentProps<typeof StateIllustration>['tone'];
  /** The buttons of the bottom bar. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The layout of each state of the Watch screen. */
export function WatchStep({ title, message, icon = Watch, tone, actions, children }: WatchStepProps) {
  return (
    <>
      <ScreenScrollView>
        <Column gap="xl" style={styles.content}>
          <StateIllustration icon={icon} tone={tone} />
          <Column gap="md" aria-live="polite" style={styles.text}>
            <AppText role="heading" variant="titleLarge" isCentered>
              {title}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          </Column>
          {children}
        </Column>
      </ScreenScrollView>
      {actions && <BottomActionBar>{actions}</BottomActionBar>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.xxxl },
  text: { paddingHorizontal: spacing.md },
});
