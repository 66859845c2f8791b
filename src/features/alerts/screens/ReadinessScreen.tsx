import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Play from 'lucide-react-native/icons/play';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { BottomActionBar } from '../../../components/BottomActionBar';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column, Row } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useRefetchActiveQueries } from '../../../components/useRefetchActiveQueries';
import type { ScreenProps } from '../../../navigation/types';
import { formatQuantity } from '../../../utils/formatCount';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { ReadinessCheckRow } from '../components/ReadinessCheckRow';
import { TeamReadinessSection } from '../components/TeamReadinessSection';
import { useReadiness } from '../hooks/useReadiness';
import { useReadinessFixes } from '../hooks/useReadinessFixes';
import { countFailures, type ReadinessCheck } from '../readinessChecks';

const CHECK_SECTIONS = [
  { status: 'failed', title: 'Needs fixing' },
  { status: 'advice', title: 'Worth a look' },
  { status: 'passed', title: 'Working' },
] as const;

function getReadinessSummary(failureCount: number, isOnline: boolean) {
  if (failureCount > 0) {
    const detail = `${formatQuantity(failureCount, 'problem')} to fix`;
    return { icon: BellOff, tone: 'danger', title: 'You could miss an alert', detail } as const;
  }
  return isOnline
    ? ({
        icon: BellRing,
        tone: 'success',
        title: 'Yes, alerts can reach you',
        detail: 'From your sources to this phone',
      } as const)
    : ({
        icon: WifiOff,
        tone: 'warning',
        title: 'Can’t check while offline',
        detail: 'These are the last results',
      } as const);
}

function ReadinessSummaryCard({ failureCount }: { failureCount: number }) {
  const { icon, tone, title, detail } = getReadinessSummary(failureCount, useIsOnline());
  return (
    <SurfaceCard>
      <Row gap="lg" aria-live="polite">
        <IconTile size={44} icon={icon} tone={tone} />
        <Column fill>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        </Column>
      </Row>
    </SurfaceCard>
  );
}

interface CheckSectionProps {
  title: string;
  checks: ReadinessCheck[];
  fixes: ReturnType<typeof useReadinessFixes>;
}

function CheckSection({ title, checks, fixes }: CheckSectionProps) {
  if (checks.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {checks.map((check) => (
          <ReadinessCheckRow key={check.title} check={check} fix={check.fix && fixes[check.fix]} />
        ))}
      </ListCard>
    </>
  );
}

export function ReadinessScreen({ navigation }: ScreenProps<'Readiness'>) {
  const refetchActiveQueries = useRefetchActiveQueries();
  const readiness = useReadiness();
  const fixes = useReadinessFixes();
  const canCallTeam = useHasPermission('call_team');

  return (
    <ScreenLayout>
      <StackHeader title="Will I be alerted?" />
      <ConnectionBanner hasMargins />
      <ScreenScrollView onRefresh={refetchActiveQueries}>
        <QueryStateView query={readiness} subject="the checks">
          {(checks) => (
            <>
              <ReadinessSummaryCard failureCount={countFailures(checks)} />
              {CHECK_SECTIONS.map(({ status, title }) => (
                <CheckSection
                  key={status}
                  title={title}
                  fixes={fixes}
                  checks={checks.filter((check) => check.status === status)}
                />
              ))}
              {canCallTeam && <TeamReadinessSection />}
            </>
          )}
        </QueryStateView>
      </ScreenScrollView>
      <BottomActionBar>
        <ActionButton
          flex={1}
          variant="secondary"
          label="Listeners"
          onPress={() => navigation.navigate('Listeners', undefined, { pop: true })}
        />
        <ActionButton flex={2} icon={Play} {...fixes.sendTest} label="Test my alerts" />
      </BottomActionBar>
    </ScreenLayout>
  );
}
