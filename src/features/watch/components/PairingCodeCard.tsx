import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { spacing } from '../../../theme';

export function PairingCodeCard({ code }: { code: string }) {
  return (
    <SurfaceCard style={styles.card}>
      <AppText variant="display" aria-label={`Pairing code ${[...code].join(' ')}`} isTabular style={styles.code}>
        {code.slice(0, 3)} {code.slice(3)}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', paddingHorizontal: spacing.xxxl },
  code: { letterSpacing: spacing.xxs },
});
