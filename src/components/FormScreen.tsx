import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { BottomActionBar } from './BottomActionBar';
import { ScreenLayout } from './ScreenLayout';
import { useContentPadding } from './useContentPadding';

interface FormScreenProps {
  header: ReactNode;
  /** The buttons of the bottom action bar. */
  footer: ReactNode;
  children: ReactNode;
}

/** A screen that keeps the focused field and the action bar above the keyboard. */
export function FormScreen({ header, footer, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const padding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenLayout>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxxl}
        contentContainerStyle={[styles.content, padding]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomActionBar>{footer}</BottomActionBar>
      </KeyboardStickyView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl },
});
