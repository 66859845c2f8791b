import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface LargeTitleHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a tab root. */
export function LargeTitleHeader({ title, subtitle, actions }: LargeTitleHeaderProps) {
  return (
    <Row style={styles.header}>
      <Column fill>
        <AppText role="heading" variant="titleLarge" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.15}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.xxl, paddingRight: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
