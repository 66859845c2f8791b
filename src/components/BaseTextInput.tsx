import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { typography, useAppTheme } from '../theme';
import { useIsInSheet } from './sheetContext';

export type BaseTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input without a frame. It works on a screen and inside a ModalSheet. */
export function BaseTextInput({ style, ...inputProps }: BaseTextInputProps) {
  const { colors, isDark } = useAppTheme();
  const Input = useIsInSheet() ? SheetInput : TextInput;
  return (
    <Input
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.chartLine}
      {...inputProps}
      style={[styles.input, { color: colors.textPrimary }, style]}
    />
  );
}

// A portal delivers `value` one commit after the keystroke, which would reset the native text and
// move the cursor. The local copy changes in the same commit.
function SheetInput({ value, onChangeText, ...inputProps }: BaseTextInputProps) {
  const { SheetTextInput } = useServices();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  const handleChangeText = (nextText: string) => {
    setText(nextText);
    onChangeText?.(nextText);
  };
  return <SheetTextInput {...inputProps} value={text} onChangeText={handleChangeText} />;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
