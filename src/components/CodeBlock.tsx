import Copy from 'lucide-react-native/icons/copy';

import { createStyles, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { copyText } from './copyText';
import { InputIconButton } from './InputIconButton';
import { Row } from './Stack';

interface CodeBlockProps {
  /** Names the content in the button "Copy `label`" and in the toast. */
  label: string;
  code: string;
  numberOfLines?: number;
}

export function CodeBlock({ label, code, numberOfLines }: CodeBlockProps) {
  const styles = useStyles();
  return (
    <Row style={styles.block}>
      <AppText selectable variant="code" numberOfLines={numberOfLines} ellipsizeMode="middle" style={styles.code}>
        {code}
      </AppText>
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
  code: { flex: 1, minWidth: 0, paddingVertical: spacing.lg },
}));
