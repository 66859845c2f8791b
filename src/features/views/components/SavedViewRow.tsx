import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { SCOPE_STYLES } from '../../../components/ScopePicker';
import { SeverityIcon } from '../../../components/SeverityIcon';
import { Row } from '../../../components/Stack';
import { formatCount } from '../../../utils/formatCount';
import type { SavedView } from '../savedView';

interface SavedViewRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  view: SavedView;
  onPress: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

export function SavedViewRow({ view, onPress, trailing, ...accessibilityProps }: SavedViewRowProps) {
  const { label, icon, tone } = SCOPE_STYLES[view.scope];
  const subtitle = view.isOwner ? label : `${label} · by ${view.ownerName}`;
  return (
    <ListRow
      {...accessibilityProps}
      icon={icon}
      tone={tone}
      title={view.name}
      subtitle={subtitle}
      aria-label={`${view.name}, ${formatCount(view.activeCount)} active, ${subtitle}`}
      onPress={onPress}
      hasChevron={trailing === undefined}
      trailing={trailing}
      badge={
        <Row>
          {view.highestSeverity === undefined ? (
            <AppIcon icon={CircleCheck} size={18} tone="success" />
          ) : (
            <SeverityIcon isTinted severity={view.highestSeverity} size={22} />
          )}
          <AppText variant="bodyStrong" isTabular>
            {formatCount(view.activeCount)}
          </AppText>
        </Row>
      }
    />
  );
}
