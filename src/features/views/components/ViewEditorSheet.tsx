import { zodResolver } from '@hookform/resolvers/zod';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { setFormError } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ControlledField } from '../../../components/ControlledField';
import { FieldError } from '../../../components/FieldError';
import { FieldGroup } from '../../../components/FieldGroup';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ModalSheet } from '../../../components/ModalSheet';
import { ScopePicker } from '../../../components/ScopePicker';
import { showToast } from '../../../components/toast';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';
import { IncidentFilterSheet } from '../../incidents/components/IncidentFilterSheet';
import { describeFilter, normalizeFilter } from '../../incidents/filter';
import { useOwnTeams } from '../../incidents/hooks/useOwnTeams';
import type { IncidentFilter } from '../../incidents/types';
import { useSaveView } from '../hooks/useSavedViews';
import { getActiveFilter, type SavedView } from '../savedView';
import { DeleteViewButton } from './DeleteViewButton';

const MAX_NAME_LENGTH = 60;

const viewSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Give the view a name.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  filter: z.custom<IncidentFilter>(),
  sharing: z.custom<Pick<SavedView, 'scope' | 'teamId'>>(),
});

interface ViewEditorSheetProps {
  /** An existing view, or only the filter of a new one. */
  view: Pick<SavedView, 'filter'> & Partial<SavedView>;
  onClose: () => void;
  onSaved?: (view: SavedView) => void;
}

export function ViewEditorSheet({ view, onClose, onSaved }: ViewEditorSheetProps) {
  const canShare = useHasPermission('share_company');
  const teams = useOwnTeams();
  const saveView = useSaveView(view.id);
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);
  const form = useForm({
    resolver: zodResolver(viewSchema),
    defaultValues: {
      name: view.name ?? '',
      filter: getActiveFilter(view),
      sharing: canShare && view.scope ? { scope: view.scope, teamId: view.teamId } : { scope: 'private' },
    },
  });
  const { field: filterField } = useController({ control: form.control, name: 'filter' });
  const { field: sharingField } = useController({ control: form.control, name: 'sharing' });
  const { isDirty, isSubmitting, errors } = form.formState;

  const submitForm = form.handleSubmit(async ({ name, filter, sharing }) => {
    try {
      const savedView = await saveView.mutateAsync({ name, filter: normalizeFilter(filter), ...sharing });
      showToast(`“${name}” saved`);
      onSaved?.(savedView);
      closeSheet();
    } catch (error) {
      setFormError(form, error);
    }
  });

  return (
    <ModalSheet
      title={view.id ? 'Edit view' : 'New view'}
      hasUnsavedChanges={isDirty}
      {...sheetProps}
      footer={
        <>
          {view.id !== undefined && <DeleteViewButton viewId={view.id} onDeleted={closeSheet} />}
          <ActionButton flex={1} label="Save view" isBusy={isSubmitting} onPress={() => void submitForm()} />
        </>
      }
    >
      <ControlledField control={form.control} name="name" label="Name" placeholder="Production databases" />
      <ViewFilterField filter={filterField.value} onChange={filterField.onChange} />
      {canShare && <ScopePicker value={sharingField.value} onChange={sharingField.onChange} teams={teams} />}
      <FieldError message={errors.root?.message} />
    </ModalSheet>
  );
}

function ViewFilterField({ filter, onChange }: { filter: IncidentFilter; onChange: (filter: IncidentFilter) => void }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <FieldGroup label="Filter" hint="A view lists and counts the active incidents that match.">
      <ListCard>
        <ListRow
          icon={SlidersHorizontal}
          title={describeFilter(filter)}
          value="Edit"
          isValueHighlighted
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <IncidentFilterSheet initialFilter={filter} onApply={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </FieldGroup>
  );
}
