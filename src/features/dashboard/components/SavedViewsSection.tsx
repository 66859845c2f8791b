import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { useOpenIncidents } from '../../incidents/hooks/useOpenIncidents';
import { NewViewButton } from '../../views/components/NewViewButton';
import { SavedViewRow } from '../../views/components/SavedViewRow';
import { getActiveFilter, type SavedView } from '../../views/savedView';

export function SavedViewsSection({ views }: { views: SavedView[] }) {
  const navigation = useNavigation();
  const openIncidents = useOpenIncidents();
  const hasViews = views.length > 0;
  return (
    <>
      <SectionHeader
        title="Saved views"
        action={hasViews ? { label: 'Manage', onPress: () => navigation.navigate('SavedViews') } : undefined}
      />
      {hasViews && (
        <ListCard>
          {views.map((view) => (
            <SavedViewRow key={view.id} view={view} onPress={() => openIncidents(getActiveFilter(view), view.id)} />
          ))}
        </ListCard>
      )}
      <NewViewButton isCompact variant="tinted" label="New view from a filter" />
    </>
  );
}
