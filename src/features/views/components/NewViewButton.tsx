import Plus from 'lucide-react-native/icons/plus';
import { useState, type ComponentProps } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { ACTIVE_FILTER } from '../../incidents/filter';
import { ViewEditorSheet } from './ViewEditorSheet';

export function NewViewButton(buttonProps: Omit<ComponentProps<typeof ActionButton>, 'onPress' | 'icon'>) {
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  return (
    <>
      <ActionButton {...buttonProps} icon={Plus} onPress={() => setIsEditorOpen(true)} />
      {isEditorOpen && <ViewEditorSheet view={{ filter: ACTIVE_FILTER }} onClose={() => setIsEditorOpen(false)} />}
    </>
  );
}
