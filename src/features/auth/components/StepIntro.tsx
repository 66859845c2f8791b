import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Column } from '../../../components/Stack';
import { spacing, type Tone } from '../../../theme';

interface StepIntroProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** The explanation under the title. */
  children: ReactNode;
}

export function StepIntro({ icon, tone = 'accent', title, children }: StepIntroProps) {
  return (
    <Column gap="md" style={styles.intro}>
      <IconTile icon={icon} tone={tone} size={56} />
      <AppText role="heading" variant="titleLarge" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{children}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { marginVertical: spacing.md },
  title: { marginTop: spacing.md },
});
