import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { Schemas } from '../../../api';
import { useSources } from '../../integrations/hooks/useSources';
import { SEARCH_DELAY_MS } from '../filter';
import { useFilterOptionsByKey, useFilterOptionSearch } from '../hooks/useFilterOptions';
import { OptionPickerSheet, type PickerProps } from './OptionPickerSheet';

export function SourcePicker(pickerProps: PickerProps) {
  const [searchText, setSearchText] = useState('');
  const sourcesQuery = useSources();
  const options = sourcesQuery.data
    ?.filter(({ name }) => name.toLowerCase().includes(searchText.trim().toLowerCase()))
    .map(({ id, name, kind }) => ({ key: id, name, detail: kind === 'monitor' ? 'Zabbix' : 'Webhook' }));

  return (
    <OptionPickerSheet
      {...pickerProps}
      query={{ ...sourcesQuery, data: options }}
      searchText={searchText}
      onSearchTextChange={setSearchText}
    />
  );
}

interface ObjectPickerProps extends PickerProps {
  kind: Schemas['FilterOptionKind'];
  sourceIds: string[] | undefined;
}

/** Searches on the server. Without search text, the options that were selected at opening come first. */
export function ObjectPicker({ kind, sourceIds, ...pickerProps }: ObjectPickerProps) {
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const [initialKeys] = useState(pickerProps.selectedKeys);
  const initialOptions = useFilterOptionsByKey(kind, initialKeys);
  const searchQuery = useFilterOptionSearch(kind, debouncedText, sourceIds);

  const pinnedOptions = debouncedText === '' ? initialOptions : [];
  const otherOptions = searchQuery.data?.filter(({ key }) => !pinnedOptions.some((option) => option.key === key));

  return (
    <OptionPickerSheet
      {...pickerProps}
      query={{ ...searchQuery, data: otherOptions && [...pinnedOptions, ...otherOptions] }}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      onEndReached={() => void searchQuery.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
