import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

import { PressableScale } from '../../../components/PressableScale';
import { SelectionCheckbox } from '../../../components/SelectionCheckbox';
import { createStyles, radii, spacing } from '../../../theme';
import type { Incident } from '../types';
import { IncidentSummary } from './IncidentSummary';

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select' }];

interface IncidentListItemProps {
  incident: Incident;
  /** When defined, the list is in selection mode and a press toggles the row. */
  isSelected?: boolean;
  /** Also called for a long press. Absent when the row cannot be selected. */
  onToggle?: (incidentId: string) => void;
  /** The incident no longer matches the list, but its row stays so that others do not move. */
  isOutdated?: boolean;
}

/** A card that opens the incident. */
export const IncidentListItem = memo(
  function IncidentListItem({ incident, isSelected, onToggle, isOutdated }: IncidentListItemProps) {
    const styles = useStyles();
    const navigation = useNavigation();
    const isSelecting = isSelected !== undefined;
    const isDisabled = isSelecting && !onToggle;
    const toggleSelection = onToggle && (() => onToggle(incident.id));
    const openDetail = () => navigation.navigate('IncidentDetail', { incidentId: incident.id });

    return (
      <PressableScale
        testID="incident-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityActions={onToggle && SELECT_ACTIONS}
        onAccessibilityAction={toggleSelection}
        disabled={isDisabled}
        onPress={isSelecting ? toggleSelection : openDetail}
        onLongPress={toggleSelection}
        style={[styles.card, isSelected && styles.selected, (isDisabled || isOutdated) && styles.dimmed]}
      >
        <IncidentSummary incident={incident} />
        {isSelecting && onToggle && <SelectionCheckbox isChecked={isSelected} />}
      </PressableScale>
    );
  },
  // A refetch creates new objects for every incident whose index changed, so props are compared by value.
  (previousProps, nextProps) => replaceEqualDeep(previousProps, nextProps) === previousProps,
);

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { boxShadow: `0 0 0 2px ${colors.accentText}` },
  dimmed: { opacity: 0.55 },
}));
