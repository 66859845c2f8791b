import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { ActionButton } from '../../../components/ActionButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { SearchField } from '../../../components/SearchField';
import { TextLink } from '../../../components/TextLink';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { formatQuantity } from '../../../utils/formatCount';
import { ACTIVE_FILTER, SEARCH_DELAY_MS } from '../filter';
import { useIncidentCount } from '../hooks/useIncidents';
import type { IncidentFilter } from '../types';
import { AcknowledgmentField, getRangeError, PeriodField, SeverityField, StatusField } from './FilterFields';
import { FilterObjectRows } from './FilterObjectRows';

interface IncidentFilterSheetProps {
  initialFilter: IncidentFilter;
  onApply: (filter: IncidentFilter) => void;
  onClose: () => void;
  /** Absent when the sheet edits the filter of a view, which has no status. */
  onSaveView?: (filter: IncidentFilter) => void;
}

export function IncidentFilterSheet({ initialFilter, onApply, onClose, onSaveView }: IncidentFilterSheetProps) {
  const [filter, setFilter] = useState(initialFilter);
  const { sheetProps, closeSheetBefore } = useSheetCompletion(onClose);
  const [countedFilter] = useDebounce(filter, SEARCH_DELAY_MS);
  const matchCount = useIncidentCount(countedFilter).data?.totalCount;
  const matchesText = matchCount === undefined ? 'incidents' : formatQuantity(matchCount, 'incident');
  const isInvalid = getRangeError(filter) !== undefined;
  const fieldProps = { filter, onChange: setFilter };

  return (
    <ModalSheet
      title="Filters"
      {...sheetProps}
      headerAction={<TextLink isLarge label="Reset" onPress={() => setFilter(ACTIVE_FILTER)} />}
      footer={
        <>
          {onSaveView && (
            <ActionButton
              flex={1}
              label="Save view"
              variant="secondary"
              disabled={isInvalid}
              onPress={() => closeSheetBefore(() => onSaveView(filter))}
            />
          )}
          <ActionButton
            flex={9}
            label={onSaveView ? `Show ${matchesText}` : `Use filter (${matchesText})`}
            disabled={isInvalid}
            onPress={() => closeSheetBefore(() => onApply(filter))}
          />
        </>
      }
    >
      <SearchField
        placeholder="Search name, host or tag"
        value={filter.text ?? ''}
        onChangeText={(text) => setFilter({ ...filter, text })}
      />
      {onSaveView && <StatusField {...fieldProps} />}
      <AcknowledgmentField {...fieldProps} />
      <SeverityField {...fieldProps} />
      <PeriodField {...fieldProps} />
      <ListCard inset="icon">
        <FilterObjectRows {...fieldProps} />
        <ListRow
          icon={Wrench}
          title="Include maintenance"
          trailing={
            <ToggleSwitch
              label="Include maintenance"
              value={filter.includeSuppressed ?? false}
              onChange={(includeSuppressed) => setFilter({ ...filter, includeSuppressed })}
            />
          }
        />
      </ListCard>
    </ModalSheet>
  );
}
