import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { BaseTextInput } from './BaseTextInput';
import { FieldGroup } from './FieldGroup';

export const OTP_LENGTH = 6;

interface OtpInputProps {
  label: string;
  value: string;
  /** Receives at most OTP_LENGTH digits; other characters of pasted text are removed. */
  onChangeText: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** Six cells under one invisible input, so that paste and autofill work. */
export function OtpInput({ label, value, onChangeText, error, autoFocus }: OtpInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, OTP_LENGTH - 1) : -1;

  return (
    <FieldGroup error={error}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: OTP_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === OTP_LENGTH / 2 && styles.secondGroup,
                index === activeIndex && styles.active,
                Boolean(error) && styles.invalid,
              ]}
            >
              {index === activeIndex && value[index] === undefined ? (
                <View style={styles.caret} />
              ) : (
                <AppText variant="titleLarge" maxFontSizeMultiplier={1.3}>
                  {value[index]}
                </AppText>
              )}
            </View>
          ))}
        </View>
        <BaseTextInput
          aria-label={label}
          autoComplete="one-time-code"
          autoFocus={autoFocus}
          inputMode="numeric"
          value={value}
          onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(0, OTP_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.md },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  secondGroup: { marginLeft: spacing.md },
  active: { borderColor: colors.accentText },
  caret: { width: 2, height: 24, borderRadius: radii.full, backgroundColor: colors.accentText },
  invalid: { borderColor: colors.dangerText },
  // iOS delivers no touches to a view with an opacity of 0.01 or less. `caretHidden` would disable Paste on Android.
  input: { opacity: 0.02, color: 'transparent' },
}));
