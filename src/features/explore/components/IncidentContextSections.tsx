import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import type { Schemas } from '../../../api';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PressableScale } from '../../../components/PressableScale';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column, Row } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { formatPreciseDuration } from '../../../utils/formatPreciseDuration';
import { formatDateTime } from '../../../utils/formatTime';
import { IncidentListItem } from '../../incidents/components/IncidentListItem';
import { useIncidentContext } from '../hooks/useIncidentContext';
import { IncidentRunbookSection } from './IncidentRunbookSection';

const COLLAPSED_ROW_COUNT = 3;

/** The description and links, the problems that began with this one, and its earlier occurrences. */
export function IncidentContextSections({ incident }: { incident: Schemas['Incident'] }) {
  const { data, isError, refetch } = useIncidentContext(incident.id);
  return (
    <>
      <IncidentRunbookSection incident={incident} />
      {data && <RelatedIncidents incidents={data.relatedIncidents} />}
      {data && <EarlierOccurrences occurrences={data.earlierOccurrences} totalCount={data.earlierOccurrenceCount} />}
      {!data && isError && (
        <ListCard>
          <ListRow
            title="Couldn’t load related incidents"
            trailing={<TextLink label="Try again" onPress={() => void refetch()} />}
          />
        </ListCard>
      )}
    </>
  );
}

function useCollapsedRows<Row>(rows: Row[]) {
  const [isExpanded, setIsExpanded] = useState(false);
  const action = { label: isExpanded ? 'Show fewer' : 'Show more', onPress: () => setIsExpanded(!isExpanded) };
  return {
    visibleRows: isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT),
    action: rows.length > COLLAPSED_ROW_COUNT ? action : undefined,
  };
}

function RelatedIncidents({ incidents }: { incidents: Schemas['Incident'][] }) {
  const { visibleRows, action } = useCollapsedRows(incidents);
  if (incidents.length === 0) return null;
  return (
    <>
      <SectionHeader title="Began within 5 minutes" action={action} />
      {visibleRows.map((incident) => (
        <IncidentListItem key={incident.id} incident={incident} />
      ))}
    </>
  );
}

function EarlierOccurrences({ occurrences, totalCount }: { occurrences: Schemas['Occurrence'][]; totalCount: number }) {
  const { visibleRows, action } = useCollapsedRows(occurrences);
  if (occurrences.length === 0) return null;
  return (
    <>
      <SectionHeader title={`Earlier occurrences · ${formatCount(totalCount)}`} action={action} />
      <ListCard inset="text">
        {visibleRows.map((occurrence) => (
          <OccurrenceRow key={occurrence.incidentId} occurrence={occurrence} />
        ))}
      </ListCard>
    </>
  );
}

function OccurrenceRow({ occurrence }: { occurrence: Schemas['Occurrence'] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { incidentId, startedAt, resolvedAt, notes } = occurrence;

  return (
    <PressableScale
      style={styles.row}
      onPress={() => navigation.dispatch(StackActions.push('IncidentDetail', { incidentId }))}
    >
      <Row>
        <Row fill wrap gap="xxs" style={styles.times}>
          <AppText variant="bodyStrong">{formatDateTime(startedAt)}</AppText>
          <AppText variant="label" color="textSecondary">
            {resolvedAt
              ? `Lasted ${formatPreciseDuration(Date.parse(resolvedAt) - Date.parse(startedAt))}`
              : 'Not resolved'}
          </AppText>
        </Row>
        <AppIcon icon={ChevronRight} size={18} />
      </Row>
      {notes.map(({ authorName, message }, index) => (
        <Column key={index} style={styles.note}>
          <AppText variant="label" numberOfLines={4}>
            <AppText variant="labelStrong">{authorName}: </AppText>
            {message}
          </AppText>
        </Column>
      ))}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  times: { justifyContent: 'space-between', columnGap: spacing.md },
  note: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
}));
