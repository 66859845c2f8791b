import { format, isValid } from 'date-fns';

import type { DateTimePickerProps } from '../../src/services/types';
import { radii, sizes, spacing, typography, useAppTheme } from '../../src/theme';

function formatInputValue(date: Date | undefined): string | undefined {
  return date && format(date, "yyyy-MM-dd'T'HH:mm");
}

export function PreviewDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const { colors, isDark } = useAppTheme();
  return (
    <input
      type="datetime-local"
      aria-label={accessibilityLabel}
      value={formatInputValue(value)}
      min={formatInputValue(minimumDate)}
      max={formatInputValue(maximumDate)}
      onChange={(event) => {
        const date = new Date(event.target.value);
        if (isValid(date)) onChange(date);
      }}
      style={{
        height: sizes.touchTarget,
        paddingInline: spacing.lg,
        border: 0,
        borderRadius: radii.input,
        background: colors.surfaceMuted,
        color: colors.textPrimary,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
