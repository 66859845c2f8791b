import Users from 'lucide-react-native/icons/users';
import { useController } from 'react-hook-form';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListCard } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { SCOPE_STYLES, ScopePicker } from '../../../components/ScopePicker';
import { SectionHeader } from '../../../components/SectionHeader';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { useOwnTeams } from '../../incidents/hooks/useOwnTeams';
import type { ListenerFieldProps } from '../listenerForm';
import { SettingRow } from './SettingRow';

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
            <ModalSheet
              title="Sharing"
              onClose={onClose}
              footer={<ActionButton flex={1} label="Done" onPress={onClose} />}
            >
              <ScopePicker value={sharing} onChange={onChange} teams={teams} />
              <AppText variant="label" color="textSecondary">
                Sharing offers this listener. Each colleague turns it on, pauses it and sets its urgency for themselves.
              </AppText>
            </ModalSheet>
          )}
        />
        {wasShared && subscriberNames && (
          <KeyValueRow isStacked label="Turned on by" value={subscriberNames.join(', ') || 'No colleague yet'} />
        )}
      </ListCard>
    </>
  );
}
