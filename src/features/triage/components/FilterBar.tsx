import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip } from '../../../components/FilterChip';
import { spacing } from '../../../theme';
import { IncidentFilterSheet } from '../../incidents/components/IncidentFilterSheet';
import { areFiltersEqual, describeFilter, HIGH_SEVERITIES, listFilterConditions } from '../../incidents/filter';
import type { IncidentFilter } from '../../incidents/types';
import { ViewEditorSheet } from '../../views/components/ViewEditorSheet';
import { ViewPickerSheet } from '../../views/components/ViewPickerSheet';
import { getActiveFilter } from '../../views/savedView';
import type { ListFilter } from '../hooks/useListFilter';

/** The chips above the incident list, and the sheets that they open. */
export function FilterBar({ filter, view, setFilter, updateFilter }: ListFilter) {
  const [openSheet, setOpenSheet] = useState<'filter' | 'viewPicker' | 'viewEditor' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openViewEditor = (viewFilter: IncidentFilter) => {
    setFilter(viewFilter);
    setOpenSheet('viewEditor');
  };

  const conditionCount = listFilterConditions(filter).length;
  const isUnacknowledged = filter.acknowledged === false;
  const isHighAndUp = areFiltersEqual({ severities: filter.severities }, { severities: HIGH_SEVERITIES });
  // The search field and the toggle chips already show their conditions.
  const remainingFilter = {
    ...filter,
    text: undefined,
    ...(isUnacknowledged && { acknowledged: undefined }),
    ...(isHighAndUp && { severities: undefined }),
  };
  const viewLabel = view?.name ?? describeFilter(remainingFilter);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          icon={SlidersHorizontal}
          label={conditionCount > 0 ? `Filters · ${conditionCount}` : 'Filters'}
          onPress={() => setOpenSheet('filter')}
        />
        <FilterChip
          isSelected
          hasChevron
          label={viewLabel}
          accessibilityLabel={`View: ${viewLabel}`}
          onPress={() => setOpenSheet('viewPicker')}
        />
        <FilterChip
          role="checkbox"
          label="Unacknowledged"
          isSelected={isUnacknowledged}
          onPress={() => updateFilter({ acknowledged: isUnacknowledged ? undefined : false })}
        />
        <FilterChip
          role="checkbox"
          label="High and up"
          isSelected={isHighAndUp}
          onPress={() => updateFilter({ severities: isHighAndUp ? undefined : HIGH_SEVERITIES })}
        />
      </ScrollView>
      {openSheet === 'filter' && (
        <IncidentFilterSheet
          initialFilter={filter}
          onApply={(nextFilter) => setFilter(nextFilter, view?.id)}
          onSaveView={openViewEditor}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'viewPicker' && (
        <ViewPickerSheet
          filter={filter}
          selectedViewId={view?.id}
          onSelect={setFilter}
          onSaveView={() => openViewEditor(filter)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'viewEditor' && (
        <ViewEditorSheet
          view={{ filter }}
          onSaved={(savedView) => setFilter(getActiveFilter(savedView), savedView.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
