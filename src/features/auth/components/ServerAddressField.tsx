import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ControlledField } from '../../../components/ControlledField';
import { Row } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { sizes, spacing } from '../../../theme';
import type { SignInFormState } from '../hooks/useSignInForm';

/** Shows a known address as one line, and as an input once it is missing, rejected or being changed. */
export function ServerAddressField({ control }: { control: SignInFormState['form']['control'] }) {
  const { field, fieldState } = useController({ control, name: 'serverUrl' });
  const [isEditing, setIsEditing] = useState(field.value === '');
  if (fieldState.invalid && !isEditing) setIsEditing(true);

  if (isEditing) {
    return (
      <ControlledField
        control={control}
        name="serverUrl"
        label="Server address"
        icon={Server}
        placeholder="nocturn.company.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  return (
    <Row gap="sm" style={styles.row}>
      <AppIcon icon={Server} size={sizes.iconSmall} />
      <AppText variant="label" color="textSecondary" numberOfLines={1} ellipsizeMode="middle" style={styles.address}>
        {field.value}
      </AppText>
      <TextLink label="Change" accessibilityLabel="Change server" onPress={() => setIsEditing(true)} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xxs }, address: { flex: 1 } });
