import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BaseTextInput } from '../../../components/BaseTextInput';
import { FieldGroup } from '../../../components/FieldGroup';
import { Row } from '../../../components/Stack';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { sizes, typography } from '../../../theme';
import type { ListenerFieldProps } from '../listenerForm';

export function NameField({ control }: ListenerFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'name' });

  return (
    <FieldGroup error={error?.message}>
      <SurfaceCard style={styles.card}>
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
            style={styles.input}
          />
        </Row>
      </SurfaceCard>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  input: { minHeight: sizes.input, fontFamily: typography.bodyStrong.fontFamily },
});
