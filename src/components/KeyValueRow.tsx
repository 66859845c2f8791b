import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface KeyValueRowProps {
  label: string;
  /** A string, or elements such as badges. */
  value: ReactNode;
  /** Puts a long value under its label. */
  isStacked?: boolean;
}

export function KeyValueRow({ label, value, isStacked }: KeyValueRowProps) {
  const labelText = (
    <AppText variant="label" color="textSecondary">
      {label}
    </AppText>
  );
  const valueContent =
    typeof value === 'string' ? (
      <AppText selectable variant={isStacked ? 'label' : 'labelStrong'} style={!isStacked && styles.inlineText}>
        {value}
      </AppText>
    ) : (
      value
    );

  if (isStacked) {
    return (
      <Column gap="xs" style={styles.row}>
        {labelText}
        {valueContent}
      </Column>
    );
  }
  return (
    <Row gap="xl" style={styles.row}>
      {labelText}
      <Row fill wrap gap="xs" style={styles.inlineValue}>
        {valueContent}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  inlineValue: { justifyContent: 'flex-end' },
  inlineText: { flexShrink: 1, textAlign: 'right' },
});
