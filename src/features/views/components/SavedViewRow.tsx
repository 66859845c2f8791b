import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { SCOPE_STYLES } from '../../../components/ScopePicker';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Row } from '../../../components/Stack';
import { formatCount } from '../../../utils/formatCount';
import type { SavedView } from '../savedView';

interface SavedViewRowProps {
  view: SavedView;
  onPress: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function SavedViewRow({ view, onPress, trailing }: SavedViewRowProps) {
  const { label, icon, tone } = SCOPE_STYLES[view.scope];
  const subtitle = view.isOwner ? label : `${label} · by ${view.ownerName}`;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={view.name}
      subtitle={subtitle}
      aria-label={`${view.name}, ${formatCount(view.activeCount)} active, ${subtitle}`}
      onPress={onPress}
      hasChevron={trailing === undefined}
      trailing={
        <Row>
          {view.highestSeverity === undefined ? (
            <AppIcon icon={CircleCheck} size={18} tone="success" />
          ) : (
            <SeverityIcon isTinted severity={view.highestSeverity} size={22} />
          )}
          <AppText variant="bodyStrong" isTabular>
            {formatCount(view.activeCount)}
          </AppText>
          {trailing}
        </Row>
      }
    />
  );
}
