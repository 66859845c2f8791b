import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Row } from './Stack';
import { TextLink } from './TextLink';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

/** The label above a card. Its margins assume the gap of ScreenScrollView. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
});
