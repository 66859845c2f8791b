import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Stack';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" gap="sm">
      <AppIcon icon={CircleAlert} size={sizes.iconSmall} color="dangerText" />
      <AppText variant="label" color="dangerText" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
