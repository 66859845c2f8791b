import Users from 'lucide-react-native/icons/users';
import type { ComponentProps } from 'react';
import { useController } from 'react-hook-form';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { SCOPE_STYLES, ScopePicker } from '../../../components/ScopePicker';
import { SectionHeader } from '../../../components/SectionHeader';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { useOwnTeams } from '../../incidents/hooks/useOwnTeams';
import type { ListenerFieldProps } from '../listenerForm';
import { SettingRow } from './SettingRow';

function SharingSheet({ onClose, ...pickerProps }: ComponentProps<typeof ScopePicker> & { onClose: () => void }) {
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);

  return (
    <ModalSheet title="Sharing" {...sheetProps} footer={<ActionButton flex={1} label="Done" onPress={closeSheet} />}>
      <ScopePicker {...pickerProps} />
      <AppText variant="label" color="textSecondary">
        Sharing offers this listener. Each colleague turns it on, pauses it and sets its urgency for themselves.
      </AppText>
    </ModalSheet>
  );
}

/** An owner who has lost `share_company` still sees it on a shared listener, to make that private. */
export function SharingSection({ control, subscriberNames }: ListenerFieldProps & { subscriberNames?: string[] }) {
  const { field, formState } = useController({ control, name: 'sharing' });
  const { value: sharing, onChange } = field;
  const teams = useOwnTeams();
  const wasShared = formState.defaultValues?.sharing?.scope !== 'private';
  if (!useHasPermission('share_company') && !wasShared) return null;

  return (
    <>
      <SectionHeader title="Sharing" />
      <ListCard inset="icon">
        <SettingRow
          icon={Users}
          title="Shared with"
          value={teams.find(({ id }) => id === sharing.teamId)?.name ?? SCOPE_STYLES[sharing.scope].label}
          isSet={sharing.scope !== 'private'}
          renderSheet={(onClose) => (
            <SharingSheet value={sharing} onChange={onChange} teams={teams} onClose={onClose} />
          )}
        />
        {wasShared && subscriberNames && (
          <KeyValueRow isStacked label="Turned on by" value={subscriberNames.join(', ') || 'No colleague yet'} />
        )}
      </ListCard>
    </>
  );
}
