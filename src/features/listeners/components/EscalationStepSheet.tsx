import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FieldGroup } from '../../../components/FieldGroup';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { QueryStateView } from '../../../components/QueryStateView';
import { SearchField } from '../../../components/SearchField';
import { SelectableRow } from '../../../components/SelectableRow';
import { UserAvatar } from '../../../components/UserAvatar';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { formatCount } from '../../../utils/formatCount';
import { matchesSearch } from '../../../utils/textSearch';
import { listMinuteChoices } from '../followUps';
import { isTargetOfStep, useEscalationTargets, type EscalationTarget } from '../hooks/useEscalationTargets';
import type { EscalationStep } from '../types';
import { ChoiceChips } from './ChoiceChips';

const DEFAULT_DELAY_MINUTES = 10;
const MAX_SHOWN_TARGET_COUNT = 20;

interface TargetListProps {
  targets: EscalationTarget[];
  step: EscalationStep;
  onSelect: (target: EscalationTarget) => void;
}

function TargetList({ targets, step, onSelect }: TargetListProps) {
  const [searchText, setSearchText] = useState('');
  const matches = targets.filter(({ name }) => matchesSearch(searchText, name));
  const hiddenCount = matches.length - MAX_SHOWN_TARGET_COUNT;

  return (
    <FieldGroup label="Alert" hint={hiddenCount > 0 ? `Search to see ${formatCount(hiddenCount)} more.` : undefined}>
      {targets.length > MAX_SHOWN_TARGET_COUNT && (
        <SearchField placeholder="Search people and teams" value={searchText} onChangeText={setSearchText} />
      )}
      {matches.length === 0 ? (
        <AppText color="textSecondary">No person or team has that name.</AppText>
      ) : (
        <ListCard>
          {matches.slice(0, MAX_SHOWN_TARGET_COUNT).map((target) => (
            <SelectableRow
              key={target.userId ?? target.teamId}
              role="radio"
              title={target.name}
              leading={target.teamId ? <IconTile icon={Users} tone="violet" /> : <UserAvatar name={target.name} />}
              isSelected={isTargetOfStep(target, step)}
              onPress={() => onSelect(target)}
            />
          ))}
        </ListCard>
      )}
    </FieldGroup>
  );
}

interface EscalationStepSheetProps {
  stepIndex: number;
  /** Undefined for a new step. */
  value: EscalationStep | undefined;
  /** Receives undefined to remove the step. */
  onChange: (step: EscalationStep | undefined) => void;
  onClose: () => void;
}

export function EscalationStepSheet({ stepIndex, value, onChange, onClose }: EscalationStepSheetProps) {
  const [draft, setDraft] = useState(value ?? { delayMinutes: DEFAULT_DELAY_MINUTES });
  const targets = useEscalationTargets();
  // The buttons stay as they are while the sheet slides out.
  const [hadValue] = useState(value !== undefined);
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);

  const applyAndClose = (step: EscalationStep | undefined) => {
    onChange(step);
    closeSheet();
  };

  return (
    <ModalSheet
      title={`Escalation step ${stepIndex + 1}`}
      {...sheetProps}
      footer={
        <>
          {hadValue && <ActionButton variant="destructive" label="Remove" onPress={() => applyAndClose(undefined)} />}
          <ActionButton
            flex={1}
            label={hadValue ? 'Save step' : 'Add step'}
            disabled={!draft.userId && !draft.teamId}
            onPress={() => applyAndClose(draft)}
          />
        </>
      }
    >
      <ChoiceChips
        label="With no answer for another"
        choices={listMinuteChoices(draft.delayMinutes)}
        value={draft.delayMinutes}
        formatChoice={(minutes) => `${minutes} min`}
        onChange={(delayMinutes) => setDraft({ ...draft, delayMinutes })}
      />
      <QueryStateView isCompact query={targets} subject="your colleagues">
        {(items) => (
          <TargetList
            targets={items}
            step={draft}
            onSelect={({ userId, teamId }) => setDraft({ ...draft, userId, teamId })}
          />
        )}
      </QueryStateView>
    </ModalSheet>
  );
}
