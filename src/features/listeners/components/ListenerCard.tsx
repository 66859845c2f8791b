import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Music from 'lucide-react-native/icons/music-2';
import Pause from 'lucide-react-native/icons/pause';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { PressableScale } from '../../../components/PressableScale';
import { SCOPE_STYLES } from '../../../components/ScopePicker';
import { Column, Row } from '../../../components/Stack';
import { StatusBadge } from '../../../components/StatusBadge';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { useIsNarrow, useNameLineCount } from '../../../components/useScaledWidth';
import { TONES } from '../../../services/tones';
import { spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/formatTime';
import { formatActiveHours } from '../activeHours';
import { useChangeSubscription } from '../hooks/useListeners';
import type { Listener } from '../types';
import { URGENCY_STYLES } from '../urgency';

const SWITCH_CLEARANCE = 60;

function StateBadge({ listener }: { listener: Listener }) {
  if (listener.pausedUntil) {
    return <StatusBadge icon={Pause} label={`Paused until ${formatTimestamp(listener.pausedUntil)}`} />;
  }
  if (!listener.active) return <StatusBadge label="Off" />;
  const { label, colorTone } = URGENCY_STYLES[listener.effectiveUrgency];
  return <StatusBadge label={`${label} urgency`} tone={colorTone} />;
}

function ListenerBadges({ listener }: { listener: Listener }) {
  const { activeHours, state, scope } = listener;
  const hasEscalation = listener.escalationSteps.length > 0;
  return (
    <Row wrap gap="sm" style={styles.badges}>
      <StateBadge listener={listener} />
      <StatusBadge
        icon={Music}
        label={listener.effectiveUrgency === 'low' ? 'Silent' : TONES[listener.effectiveTone].label}
      />
      <StatusBadge icon={SCOPE_STYLES[scope].icon} label={SCOPE_STYLES[scope].label} />
      {listener.reminders && !hasEscalation && <StatusBadge icon={Repeat} label="Reminds" />}
      {hasEscalation && <StatusBadge icon={TrendingUp} label="Escalates" />}
      {activeHours && (
        <StatusBadge
          icon={Clock}
          tone={state === 'outside_hours' ? 'warning' : 'neutral'}
          label={`${state === 'outside_hours' ? 'Not now · ' : ''}${formatActiveHours(activeHours)}`}
        />
      )}
    </Row>
  );
}

export function ListenerCard({ listener, onPress }: { listener: Listener; onPress: () => void }) {
  const change = useChangeSubscription(listener);
  const isNarrow = useIsNarrow();
  const lineCount = useNameLineCount();
  const isActive = (change.isPending ? change.variables.active : undefined) ?? listener.active;
  const { icon, colorTone } = URGENCY_STYLES[listener.effectiveUrgency];

  // The switch is a sibling of the pressable area, so that a screen reader reaches both.
  return (
    <SurfaceCard>
      <PressableScale onPress={onPress} hitSlop={spacing.xl} style={styles.content}>
        {!isNarrow && <IconTile icon={isActive ? icon : BellOff} tone={isActive ? colorTone : 'neutral'} />}
        <Column fill>
          <Column style={styles.heading}>
            <AppText variant="bodyStrong" numberOfLines={lineCount}>
              {listener.name}
            </AppText>
            <AppText variant="label" color="textSecondary" numberOfLines={lineCount}>
              {listener.isOwner ? listener.ruleSummary : `${listener.ruleSummary} · by ${listener.ownerName}`}
            </AppText>
          </Column>
          <ListenerBadges listener={listener} />
        </Column>
      </PressableScale>
      <View style={styles.toggle}>
        <ToggleSwitch label={listener.name} value={isActive} onChange={(active) => change.mutate({ active })} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: spacing.lg },
  heading: { paddingRight: SWITCH_CLEARANCE },
  badges: { marginTop: spacing.lg },
  toggle: { position: 'absolute', top: spacing.xxl, right: spacing.xl },
});
