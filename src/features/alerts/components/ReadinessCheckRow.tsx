import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Stack';
import { spacing } from '../../../theme';
import type { FixAction } from '../hooks/useReadinessFixes';
import type { ReadinessCheck } from '../readinessChecks';

const STATUS_STYLES = {
  passed: { icon: Check, tone: 'success' },
  advice: { icon: Info, tone: 'neutral' },
  failed: { icon: TriangleAlert, tone: 'danger' },
} as const;

export function ReadinessCheckRow({ check, fix }: { check: ReadinessCheck; fix?: FixAction }) {
  return (
    <Row gap="lg" style={styles.row}>
      <IconTile {...STATUS_STYLES[check.status]} />
      <Column fill>
        <AppText variant="bodyStrong">{check.title}</AppText>
        <AppText variant="label" color="textSecondary">
          {check.detail}
        </AppText>
        {fix && (
          <Row style={styles.fix}>
            <ActionButton isCompact variant="tinted" {...fix} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  fix: { marginTop: spacing.md },
});
