import Activity from 'lucide-react-native/icons/activity';
import Boxes from 'lucide-react-native/icons/boxes';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Server from 'lucide-react-native/icons/server';
import { Fragment, useState } from 'react';

import { ListDivider } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useSources } from '../../integrations/hooks/useSources';
import { useFilterOptionsByKey } from '../hooks/useFilterOptions';
import type { IncidentFilter } from '../types';
import { ObjectPicker, SourcePicker } from './FilterPickers';

const FIELDS = {
  sourceIds: { title: 'Servers', icon: Server, optionKind: null },
  hostGroups: { title: 'Host groups', icon: Boxes, optionKind: 'host_group' },
  hosts: { title: 'Hosts', icon: HardDrive, optionKind: 'host' },
  triggers: { title: 'Triggers', icon: Activity, optionKind: 'trigger' },
} as const;

type ObjectField = keyof typeof FIELDS;
type ObjectFilter = Pick<IncidentFilter, ObjectField>;

const ALL_FIELDS = Object.keys(FIELDS) as ObjectField[];

function formatSelection(keys: string[], firstName: string | undefined): string {
  if (keys.length === 0) return 'Any';
  if (firstName === undefined) return `${keys.length} selected`;
  return keys.length === 1 ? firstName : `${firstName} +${keys.length - 1}`;
}

function useFirstNames({ sourceIds, hostGroups, hosts = [], triggers = [] }: ObjectFilter) {
  return {
    sourceIds: useSources().data?.find(({ id }) => id === sourceIds?.[0])?.name,
    hostGroups: hostGroups?.[0],
    hosts: useFilterOptionsByKey('host', hosts.slice(0, 1))[0]?.name,
    triggers: useFilterOptionsByKey('trigger', triggers.slice(0, 1))[0]?.name,
  };
}

interface FilterObjectRowsProps<Filter> {
  filter: Filter;
  onChange: (filter: Filter) => void;
  kinds?: readonly ObjectField[];
}

/** The rows that select servers, host groups, hosts and triggers. Put them in a ListCard with `inset="icon"`. */
export function FilterObjectRows<Filter extends ObjectFilter>({
  filter,
  onChange,
  kinds = ALL_FIELDS,
}: FilterObjectRowsProps<Filter>) {
  const [openField, setOpenField] = useState<ObjectField | null>(null);
  const firstNames = useFirstNames(filter);

  return kinds.map((field, index) => {
    const { title, icon, optionKind } = FIELDS[field];
    const selectedKeys = filter[field] ?? [];
    const pickerProps = {
      title,
      selectedKeys,
      onChange: (keys: string[]) => onChange({ ...filter, [field]: keys }),
      onClose: () => setOpenField(null),
    };
    return (
      <Fragment key={field}>
        {index > 0 && <ListDivider inset="icon" />}
        <ListRow
          icon={icon}
          title={title}
          value={formatSelection(selectedKeys, firstNames[field])}
          isValueHighlighted={selectedKeys.length > 0}
          onPress={() => setOpenField(field)}
        />
        {openField === field &&
          (optionKind ? (
            <ObjectPicker {...pickerProps} kind={optionKind} sourceIds={filter.sourceIds} />
          ) : (
            <SourcePicker {...pickerProps} />
          ))}
      </Fragment>
    );
  });
}
