import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';

import { useApi } from '../../../api';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryStateView } from '../../../components/QueryStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { formatQuantity } from '../../../utils/formatCount';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>) {
  const query = useApi().useQuery('get', '/teams');
  const openNewTeam = () => navigation.navigate('TeamEditor', {});

  return (
    <ScreenLayout>
      <StackHeader
        title="Teams"
        actions={<HeaderIconButton icon={Plus} label="New team" variant="accent" onPress={openNewTeam} />}
      />
      <ScreenScrollView onRefresh={query.refetch}>
        <ConnectionBanner />
        <QueryStateView query={query} subject="teams">
          {({ items }) =>
            items.length === 0 ? (
              <EmptyStateView
                icon={Users}
                title="No teams yet"
                message="A team lets its members share views and listeners with each other."
                action={{ label: 'Create a team', icon: Plus, onPress: openNewTeam }}
              />
            ) : (
              <ListCard>
                {items.map((team) => (
                  <ListRow
                    key={team.id}
                    icon={Users}
                    tone="violet"
                    title={team.name}
                    subtitle={formatQuantity(team.memberIds.length, 'member')}
                    onPress={() => navigation.navigate('TeamEditor', { team })}
                  />
                ))}
              </ListCard>
            )
          }
        </QueryStateView>
      </ScreenScrollView>
    </ScreenLayout>
  );
}
