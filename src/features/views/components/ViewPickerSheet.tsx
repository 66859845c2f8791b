import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { QueryStateView } from '../../../components/QueryStateView';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectableRow } from '../../../components/SelectableRow';
import { SelectionCheckbox } from '../../../components/SelectionCheckbox';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { ACTIVE_FILTER, areFiltersEqual, RESOLVED_FILTER } from '../../incidents/filter';
import type { IncidentFilter } from '../../incidents/types';
import { useSavedViews } from '../hooks/useSavedViews';
import { getActiveFilter } from '../savedView';
import { SavedViewRow } from './SavedViewRow';

const BUILT_IN_VIEWS = [
  { title: 'All active', icon: Siren, tone: 'danger', filter: ACTIVE_FILTER },
  { title: 'Resolved', icon: CircleCheck, tone: 'success', filter: RESOLVED_FILTER },
] as const;

interface ViewPickerSheetProps {
  filter: IncidentFilter;
  selectedViewId: string | undefined;
  onSelect: (filter: IncidentFilter, viewId?: string) => void;
  onSaveView: () => void;
  onClose: () => void;
}

export function ViewPickerSheet({ filter, selectedViewId, onSelect, onSaveView, onClose }: ViewPickerSheetProps) {
  const navigation = useNavigation();
  const viewsQuery = useSavedViews();
  const { sheetProps, closeSheet, closeSheetBefore } = useSheetCompletion(onClose);
  const openSavedViews = () => closeSheetBefore(() => navigation.navigate('SavedViews'));
  const selectView = (viewFilter: IncidentFilter, viewId?: string) => {
    onSelect(viewFilter, viewId);
    closeSheet();
  };

  return (
    <ModalSheet
      title="Views"
      {...sheetProps}
      footer={
        <ActionButton
          flex={1}
          variant="tinted"
          icon={Plus}
          label="Save current filter"
          onPress={() => closeSheetBefore(onSaveView)}
        />
      }
    >
      <ListCard>
        {BUILT_IN_VIEWS.map(({ filter: builtInFilter, ...rowProps }) => (
          <SelectableRow
            key={rowProps.title}
            {...rowProps}
            role="radio"
            isSelected={selectedViewId === undefined && areFiltersEqual(filter, builtInFilter)}
            onPress={() => selectView(builtInFilter)}
          />
        ))}
      </ListCard>
      <SectionHeader title="Saved views" action={{ label: 'Manage', onPress: openSavedViews }} />
      <QueryStateView isCompact query={viewsQuery} subject="saved views">
        {(views) =>
          views.length === 0 ? (
            <AppText color="textSecondary">No saved views yet. Set a filter and save it to come back to it.</AppText>
          ) : (
            <ListCard>
              {views.map((view) => (
                <SavedViewRow
                  key={view.id}
                  view={view}
                  role="radio"
                  aria-checked={view.id === selectedViewId}
                  trailing={<SelectionCheckbox isChecked={view.id === selectedViewId} />}
                  onPress={() => selectView(getActiveFilter(view), view.id)}
                />
              ))}
            </ListCard>
          )
        }
      </QueryStateView>
    </ModalSheet>
  );
}
