import Activity from 'lucide-react-native/icons/activity';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VolumeOff from 'lucide-react-native/icons/volume-off';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ListRow } from '../../../components/ListRow';
import { formatTimestamp } from '../../../utils/formatTime';
import { useEndMute } from '../hooks/useMutes';

export const MUTE_KIND_STYLES = {
  incident: { label: 'Incident', icon: VolumeOff },
  trigger: { label: 'Trigger', icon: Activity },
  host: { label: 'Host', icon: HardDrive },
};

/** `isLabelHidden` is for the incident's own screen, which already names the target. */
export function MuteRow({ mute, isLabelHidden }: { mute: Schemas['Mute']; isLabelHidden?: boolean }) {
  const endMute = useEndMute();
  const { label, icon } = MUTE_KIND_STYLES[mute.kind];
  const endTime = formatTimestamp(mute.endsAt);
  return (
    <ListRow
      icon={icon}
      tone="neutral"
      title={isLabelHidden ? `${label} muted for you` : mute.label}
      subtitle={isLabelHidden ? `Until ${endTime}` : `${label} · until ${endTime}`}
      trailing={
        <ActionButton
          isCompact
          variant="tinted"
          label="Unmute"
          isBusy={endMute.isPending}
          onPress={() => endMute.mutate({ params: { path: { id: mute.id } } })}
        />
      }
    />
  );
}
