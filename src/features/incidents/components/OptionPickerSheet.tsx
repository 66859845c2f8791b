import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { FieldError } from '../../../components/FieldError';
import { ModalSheet } from '../../../components/ModalSheet';
import { QueryStateView } from '../../../components/QueryStateView';
import { SearchField } from '../../../components/SearchField';
import { SelectableRow } from '../../../components/SelectableRow';
import { TextLink } from '../../../components/TextLink';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/toggleItem';

// The keys travel in the query string, which proxies commonly limit to 8 KB.
const MAX_SELECTED_COUNT = 50;

export interface PickerProps {
  title: string;
  selectedKeys: string[];
  onChange: (keys: string[]) => void;
  onClose: () => void;
}

interface OptionPickerSheetProps extends PickerProps {
  query: ComponentProps<typeof QueryStateView<Schemas['FilterOption'][]>>['query'];
  searchText: string;
  onSearchTextChange: (text: string) => void;
  onEndReached?: () => void;
}

/** A searchable list with multiple selection. Each press applies at once. */
export function OptionPickerSheet({
  title,
  selectedKeys,
  onChange,
  onClose,
  query,
  searchText,
  onSearchTextChange,
  onEndReached,
}: OptionPickerSheetProps) {
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);
  const subject = title.toLowerCase();
  const isFull = selectedKeys.length >= MAX_SELECTED_COUNT;
  const toggleKey = (key: string) => {
    if (!isFull || selectedKeys.includes(key)) onChange(toggleItem(selectedKeys, key));
  };

  return (
    <ModalSheet
      isFullHeight
      title={title}
      {...sheetProps}
      headerAction={
        selectedKeys.length > 0 && (
          <TextLink isLarge label={`Clear ${selectedKeys.length}`} onPress={() => onChange([])} />
        )
      }
      footer={<ActionButton flex={1} label="Done" onPress={closeSheet} />}
    >
      <SearchField placeholder={`Search ${subject}`} value={searchText} onChangeText={onSearchTextChange} />
      {isFull && <FieldError message={`You can choose up to ${MAX_SELECTED_COUNT}.`} />}
      <QueryStateView isCompact query={query} subject={subject}>
        {(options) => (
          <View style={styles.list}>
            <FlashList
              data={options}
              extraData={selectedKeys}
              keyExtractor={(option) => option.key}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={onEndReached}
              renderItem={({ item }) => (
                <SelectableRow
                  role="checkbox"
                  title={item.name}
                  subtitle={item.detail || undefined}
                  isSelected={selectedKeys.includes(item.key)}
                  onPress={() => toggleKey(item.key)}
                />
              )}
              ListEmptyComponent={
                <EmptyStateView
                  isCompact
                  icon={SearchX}
                  title={`No ${subject} found`}
                  message={
                    searchText
                      ? 'Check the spelling, or try fewer letters.'
                      : 'They appear here once a source reports them.'
                  }
                />
              }
            />
          </View>
        )}
      </QueryStateView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -spacing.xl },
});
