import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { BaseTextInput, type BaseTextInputProps } from './BaseTextInput';
import { FieldGroup } from './FieldGroup';
import { InputIconButton } from './InputIconButton';
import { Row } from './Stack';

export interface FormFieldProps extends Omit<BaseTextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  /** Shows "40 / 2000". Unlike `maxLength`, it does not truncate pasted text. */
  characterLimit?: number;
}

/** A labelled text input. `secureTextEntry` adds a button that reveals the text. */
export function FormField({
  label,
  isLabelHidden,
  icon,
  hint,
  error,
  characterLimit,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldGroup label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <Row gap="lg">
          {icon && <AppIcon icon={icon} size={18} />}
          <BaseTextInput
            aria-label={label}
            {...inputProps}
            secureTextEntry={secureTextEntry && !isRevealed}
            style={inputProps.multiline ? styles.multilineInput : styles.input}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
          />
          {secureTextEntry && (
            <InputIconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide text' : 'Show text'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )}
        </Row>
        {characterLimit !== undefined && (
          <AppText variant="caption" color={error ? 'dangerText' : 'textSecondary'} isTabular style={styles.counter}>
            {[...(inputProps.value ?? '')].length} / {characterLimit}
          </AppText>
        )}
      </View>
    </FieldGroup>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.accentText, backgroundColor: colors.surface },
  invalid: { borderColor: colors.dangerText },
  input: { minHeight: sizes.input - 2 * BORDER_WIDTH },
  multilineInput: {
    minHeight: 64,
    maxHeight: 160,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end', marginBottom: spacing.sm },
}));
