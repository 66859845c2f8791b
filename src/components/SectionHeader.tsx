import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Row } from './Stack';
import { TextLink } from './TextLink';

/** Fills the space between the cards above and below, which makes the target 44 pt high. */
const ACTION_HIT_SLOP = { top: 18, bottom: 8, left: 13, right: 13 };

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string };
}

/** The label above a card. Its margins assume the gap of ScreenScrollView. */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row style={[styles.header, action && styles.headerWithAction]}>
      <AppText role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {action && <TextLink {...action} hitSlop={ACTION_HIT_SLOP} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
  headerWithAction: { marginTop: spacing.sm },
  title: { flex: 1 },
});
