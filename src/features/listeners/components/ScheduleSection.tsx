import Clock from 'lucide-react-native/icons/clock';
import { useController } from 'react-hook-form';

import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatActiveHours } from '../activeHours';
import type { ListenerFieldProps } from '../listenerForm';
import type { Listener } from '../types';
import { ActiveHoursSheet } from './ActiveHoursSheet';
import { PauseRow } from './PauseRow';
import { SettingRow } from './SettingRow';

export function ScheduleSection({ control, listener }: ListenerFieldProps & { listener?: Listener }) {
  const { value: hours, onChange } = useController({ control, name: 'activeHours' }).field;
  return (
    <>
      <SectionHeader title="When" />
      <ListCard inset="icon">
        <SettingRow
          icon={Clock}
          title="Active hours"
          value={hours ? formatActiveHours(hours) : 'Always'}
          isSet={hours !== null}
          renderSheet={(onClose) => <ActiveHoursSheet value={hours} onChange={onChange} onClose={onClose} />}
        />
        {listener && listener.state !== 'off' && <PauseRow listener={listener} />}
      </ListCard>
    </>
  );
}
