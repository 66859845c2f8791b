import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../api';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { getSeverityAppearance } from '../../../components/severity';
import { StatusBadge } from '../../../components/StatusBadge';
import { formatCount } from '../../../utils/formatCount';
import { IncidentListItem } from '../../incidents/components/IncidentListItem';

interface IncidentSectionProps {
  title: string;
  incidents: Schemas['Incident'][];
  totalCount: number;
  onSeeAll?: () => void;
}

export function IncidentSection({ title, incidents, totalCount, onSeeAll }: IncidentSectionProps) {
  if (incidents.length === 0) return null;
  const isShortened = incidents.length < totalCount;
  const shownCount = isShortened ? `${incidents.length} of ` : '';
  return (
    <>
      <SectionHeader
        title={`${title} · ${shownCount}${formatCount(totalCount)}`}
        action={isShortened && onSeeAll ? { label: 'See all', onPress: onSeeAll } : undefined}
      />
      {incidents.map((incident) => (
        <IncidentListItem key={incident.id} incident={incident} />
      ))}
    </>
  );
}

export function NoisyTriggerSection({ triggers }: { triggers: Schemas['NoisyTrigger'][] }) {
  const navigation = useNavigation();
  if (triggers.length === 0) return null;
  return (
    <>
      <SectionHeader title="Noisiest triggers" />
      <ListCard>
        {triggers.map(({ latestIncidentId, name, hostName, severity, incidentCount }) => (
          <ListRow
            key={latestIncidentId}
            leading={<SeverityIcon severity={severity} isTinted />}
            title={name}
            subtitle={[getSeverityAppearance(severity).label, hostName].filter(Boolean).join(' · ')}
            badge={<StatusBadge label={`${formatCount(incidentCount)} times`} />}
            hasChevron={false}
            onPress={() => navigation.navigate('IncidentDetail', { incidentId: latestIncidentId })}
          />
        ))}
      </ListCard>
    </>
  );
}
