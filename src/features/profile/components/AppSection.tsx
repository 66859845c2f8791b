import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { StyleSheet } from 'react-native';

import { useConnection } from '../../../api';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useServices } from '../../../services/ServicesContext';
import { spacing, useThemePreference } from '../../../theme';
import { formatServerUrl } from '../../auth/serverAddress';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AppSection() {
  const { preference, setPreference } = useThemePreference();
  const { serverUrl } = useConnection();
  const { deviceInfo } = useServices();

  return (
    <>
      <SectionHeader title="Appearance" />
      <SurfaceCard style={styles.themeCard}>
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={preference} onChange={setPreference} />
      </SurfaceCard>
      <SectionHeader title="About" />
      <ListCard inset="text">
        <KeyValueRow label="Server" value={formatServerUrl(serverUrl)} />
        <KeyValueRow label="Version" value={deviceInfo.appVersion} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ themeCard: { padding: spacing.xs } });
