import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';

import { createStyles, radii, spacing } from '../theme';
import { AppIcon } from './AppIcon';
import { BaseTextInput } from './BaseTextInput';
import { InputIconButton } from './InputIconButton';
import { useIsInSheet } from './sheetContext';
import { Row } from './Stack';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(inputProps: SearchFieldProps) {
  const styles = useStyles();
  const isInSheet = useIsInSheet();
  return (
    <Row gap="lg" style={[styles.frame, isInSheet ? styles.inSheet : styles.onScreen]}>
      <AppIcon icon={Search} size={18} />
      <BaseTextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <InputIconButton icon={CircleX} label="Clear search" onPress={() => inputProps.onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  frame: { paddingHorizontal: spacing.xl, borderRadius: radii.button },
  onScreen: { backgroundColor: colors.surface, boxShadow: shadows.card },
  inSheet: { backgroundColor: colors.surfaceMuted },
  input: { minHeight: 48 },
}));
