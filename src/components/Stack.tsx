import { View, type ViewProps } from 'react-native';

import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...viewProps }: StackProps) {
  return <View {...viewProps} style={[gap && { gap: spacing[gap] }, fill && { flex: 1, minWidth: 0 }, style]} />;
}

/** Lays out its children horizontally and centers them vertically. */
export function Row({ gap = 'md', wrap, style, ...stackProps }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...stackProps}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
