import Copy from 'lucide-react-native/icons/copy';
import { ScrollView, View } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { copyText } from './copyText';
import { InputIconButton } from './InputIconButton';
import { Row } from './Stack';

interface CodeBlockProps {
  /** Names the content in the button "Copy `label`" and in the toast. */
  label: string;
  code: string;
}

export function CodeBlock({ label, code }: CodeBlockProps) {
  const styles = useStyles();
  const text = (
    <AppText selectable variant="code">
      {code}
    </AppText>
  );
  // Wrapped lines of a configuration would show a wrong indentation.
  const isMultiline = code.includes('\n');

  return (
    <Row style={[styles.block, isMultiline && styles.multiline]}>
      <View style={styles.code}>
        {isMultiline ? (
          <ScrollView horizontal persistentScrollbar>
            {text}
          </ScrollView>
        ) : (
          text
        )}
      </View>
      <InputIconButton
        icon={Copy}
        label={`Copy ${label}`}
        color="accentText"
        onPress={() => void copyText(code, label)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { paddingHorizontal: spacing.lg, borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
  multiline: { alignItems: 'flex-start' },
  code: { flex: 1, minWidth: 0, paddingVertical: spacing.lg },
}));
