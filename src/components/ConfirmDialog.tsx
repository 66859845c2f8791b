import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radii, spacing } from '../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { useConfirmStore } from './confirm';
import { Row } from './Stack';

/** Renders the request of `confirmAction`. */
export function ConfirmDialog() {
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, answer } = request;

  return (
    <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
      <View role="alertdialog" aria-label={title} style={styles.content}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        <Row wrap style={styles.actions}>
          <ActionButton flex={1} label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
          <ActionButton
            flex={1}
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => answer(true)}
          />
        </Row>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.sheet },
  content: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
  actions: { marginTop: spacing.lg },
});
