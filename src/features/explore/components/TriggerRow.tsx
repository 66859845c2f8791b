import { useState } from 'react';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { getSeverityAppearance } from '../../../components/severity';
import { SeverityIcon } from '../../../components/SeverityIcon';
import type { SearchScope } from '../hooks/useSearch';
import type { Trigger } from '../types';
import { HighlightedText } from './HighlightedText';
import { TriggerSheet } from './TriggerSheet';
import { TriggerStateBadge } from './TriggerStateBadge';

export function TriggerRow({ scope, trigger }: { scope: SearchScope; trigger: Trigger }) {
  // A list recycles this row for other triggers, so the sheet keeps the one that was pressed.
  const [openTrigger, setOpenTrigger] = useState<Trigger>();
  const severity = getSeverityAppearance(trigger.severity);
  const isOnHostScreen = scope.hostId !== undefined;

  return (
    <>
      <ListRow
        leading={<SeverityIcon severity={trigger.severity} isTinted={trigger.state !== 'problem'} />}
        title={<HighlightedText text={trigger.name} searchText={scope.text} />}
        subtitle={
          <>
            <AppText variant="labelStrong" tone={severity.tone}>
              {severity.label}
            </AppText>
            {!isOnHostScreen && ` · ${trigger.hostName}`}
          </>
        }
        badge={<TriggerStateBadge trigger={trigger} />}
        hasChevron={false}
        onPress={() => setOpenTrigger(trigger)}
      />
      {openTrigger && (
        <TriggerSheet
          serverId={scope.serverId}
          trigger={openTrigger}
          hasHostLink={!isOnHostScreen}
          onClose={() => setOpenTrigger(undefined)}
        />
      )}
    </>
  );
}
