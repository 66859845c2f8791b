import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { StateIllustration } from './StateIllustration';

interface EmptyStateViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  action?: Pick<ComponentProps<typeof ActionButton>, 'label' | 'icon' | 'onPress' | 'variant' | 'isBusy'>;
  /** For a card, a sheet or a section of a screen. */
  isCompact?: boolean;
  /** Shown under the action. */
  children?: ReactNode;
}

export function EmptyStateView({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact,
  children,
}: EmptyStateViewProps) {
  return (
    <Column gap={isCompact ? 'lg' : 'xl'} style={styles.container}>
      {isCompact ? <IconTile icon={icon} tone={tone} size={48} /> : <StateIllustration icon={icon} tone={tone} />}
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
          {title}
        </AppText>
        <AppText variant={isCompact ? 'label' : 'body'} color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {action && (
        <Column style={!isCompact && styles.action}>
          <ActionButton variant="tinted" isCompact={isCompact} {...action} />
        </Column>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 220, maxWidth: '100%', marginTop: spacing.xs },
});
