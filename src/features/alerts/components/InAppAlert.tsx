import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { InputIconButton } from '../../../components/InputIconButton';
import { PressableScale } from '../../../components/PressableScale';
import { Column, Row } from '../../../components/Stack';
import { useNameLineCount } from '../../../components/useScaledWidth';
import { useOpenLink } from '../../../navigation/links';
import type { Alert } from '../../../services/alerts';
import { createStyles, durationsMs, radii, spacing, useAppTheme } from '../../../theme';
import { formatQuantity } from '../../../utils/formatCount';
import { useIsLocked } from '../../auth/hooks/useAppLock';
import { useQueueAction } from '../../incidents/hooks/useIncidentOutbox';
import { exceedsUrgency, URGENCY_STYLES } from '../../listeners/urgency';
import { getAlertLink } from '../alertRules';

const AUTO_DISMISS_MS = 8_000;

/** Announces `alert` once it is visible. An alert above normal urgency stays until the user acts. */
function useAnnounceAndExpire({ title, body, urgency }: Alert, onExpired: () => void): void {
  const isLocked = useIsLocked();
  const handleExpiry = useEffectEvent(onExpired);
  useEffect(() => {
    if (isLocked) return;
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    if (exceedsUrgency(urgency, 'normal')) return;
    const timer = setTimeout(() => handleExpiry(), AUTO_DISMISS_MS);
    return () => clearTimeout(timer);
  }, [isLocked, title, body, urgency]);
}

interface InAppAlertProps {
  alert: Alert;
  /** The alerts that wait behind this one. */
  otherCount: number;
  onHandled: () => void;
  onDismissAll: () => void;
}

export function InAppAlert({ alert, otherCount, onHandled, onDismissAll }: InAppAlertProps) {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const insets = useSafeAreaInsets();
  const lineCount = useNameLineCount();
  const openLink = useOpenLink();
  const acknowledge = useQueueAction('incident.ack', onHandled);
  const { icon, colorTone } = URGENCY_STYLES[alert.urgency];
  const { incidentId } = alert;
  useAnnounceAndExpire(alert, onHandled);

  const openAlert = () => {
    openLink(getAlertLink(alert));
    onHandled();
  };

  return (
    <Portal>
      <Animated.View
        testID="in-app-alert"
        entering={FadeIn.duration(durationsMs.newRow)}
        style={[styles.card, { top: insets.top + spacing.md, borderColor: tones[colorTone].text }]}
      >
        <Row gap="xs" style={styles.heading}>
          <PressableScale onPress={openAlert} style={styles.summary}>
            <IconTile icon={icon} tone={colorTone} />
            <Column fill gap="xxs">
              <AppText variant="bodyStrong" numberOfLines={lineCount}>
                {alert.title}
              </AppText>
              <AppText variant="label" color="textSecondary" numberOfLines={lineCount}>
                {alert.body}
              </AppText>
              {otherCount > 0 && (
                <AppText variant="labelStrong" tone={colorTone}>
                  {`and ${formatQuantity(otherCount, 'other alert')}`}
                </AppText>
              )}
            </Column>
          </PressableScale>
          <InputIconButton
            icon={X}
            label={otherCount > 0 ? 'Dismiss all alerts' : 'Dismiss alert'}
            onPress={onDismissAll}
          />
        </Row>
        {alert.canAcknowledge && incidentId !== undefined && (
          <Row style={styles.actions}>
            <ActionButton isCompact flex={1} variant="secondary" label="Open" onPress={openAlert} />
            <ActionButton
              isCompact
              flex={2}
              label="Acknowledge"
              isBusy={acknowledge.isPending}
              onPress={() => acknowledge.mutate({ ids: [incidentId], message: '', close: false })}
            />
          </Row>
        )}
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.summary,
    borderWidth: 2,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.overlay,
  },
  heading: { alignItems: 'flex-start', padding: spacing.xs, paddingRight: spacing.lg },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.lg, padding: spacing.md, paddingRight: 0 },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
