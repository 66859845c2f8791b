import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../../../components/CountBadge';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { spacing } from '../../../theme';
import { formatQuantity } from '../../../utils/formatCount';
import { useListeners } from '../../listeners/hooks/useListeners';
import { useReadiness } from '../hooks/useReadiness';
import { countFailures } from '../readinessChecks';

/** Opens Listeners, or the readiness screen when something keeps an active listener from ringing. */
export function AlertBell() {
  const navigation = useNavigation();
  const checks = useReadiness().data;
  const isOff = useListeners().data?.every((listener) => !listener.active) === true;
  const failureCount = checks ? countFailures(checks) : 0;
  const openListeners = () => navigation.navigate('Listeners');

  if (isOff)
    return (
      <HeaderIconButton icon={BellOff} variant="destructive" label="Listeners: none is on" onPress={openListeners} />
    );
  if (failureCount === 0) {
    return (
      <HeaderIconButton icon={BellRing} label="Listeners" hasStatusDot={checks !== undefined} onPress={openListeners} />
    );
  }
  return (
    <View>
      <HeaderIconButton
        icon={BellRing}
        label={`Alerts: ${formatQuantity(failureCount, 'problem')}`}
        onPress={() => navigation.navigate('Readiness')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={failureCount} tone="dangerSolid" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, pointerEvents: 'none' },
});
