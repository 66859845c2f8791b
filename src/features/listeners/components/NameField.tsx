import { useController } from 'react-hook-form';

import { AppText } from '../../../components/AppText';
import { BaseTextInput } from '../../../components/BaseTextInput';
import { FieldGroup } from '../../../components/FieldGroup';
import { Row } from '../../../components/Stack';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { createStyles, sizes, typography } from '../../../theme';
import type { ListenerFieldProps } from '../listenerForm';

export function NameField({ control }: ListenerFieldProps) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'name' });

  return (
    <FieldGroup error={error?.message}>
      <SurfaceCard style={[styles.card, error && styles.invalid]}>
        <Row gap="lg">
          <AppText variant="label" color="textSecondary">
            Name
          </AppText>
          <BaseTextInput
            ref={ref}
            aria-label="Name"
            placeholder="What is it for?"
            returnKeyType="done"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            style={[styles.input, value !== '' && styles.filledInput]}
          />
        </Row>
      </SurfaceCard>
    </FieldGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: 0 },
  invalid: { boxShadow: `0 0 0 1.5px ${colors.dangerText}` },
  input: { minHeight: sizes.input },
  filledInput: { fontFamily: typography.bodyStrong.fontFamily },
}));
