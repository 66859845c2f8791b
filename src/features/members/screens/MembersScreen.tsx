import { keepPreviousData } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { useApi } from '../../../api';
import { EmptyStateView } from '../../../components/EmptyStateView';
import { HeaderIconButton } from '../../../components/HeaderIconButton';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { Column } from '../../../components/Stack';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatCount';
import { CompanyRows } from '../components/CompanyRows';
import { MemberCard } from '../components/MemberCard';
import { PagedCardList } from '../components/PagedCardList';
import { PendingInvitations } from '../components/PendingInvitations';
import { useRefreshMembers } from '../hooks/useRefreshMembers';

const SEARCH_DELAY_MS = 250;

export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const refreshMembers = useRefreshMembers();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  const query = useApi().useInfiniteQuery(
    'get',
    '/members',
    { params: { query: { search } } },
    { initialPageParam: '', getNextPageParam: (page) => page.nextCursor, placeholderData: keepPreviousData },
  );
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;

  return (
    <ScreenLayout>
      <StackHeader
        title="Members"
        actions={
          <HeaderIconButton
            icon={UserRoundPlus}
            label="Invite a member"
            variant="accent"
            onPress={() => navigation.navigate('InviteMember')}
          />
        }
      />
      <View style={styles.search}>
        <SearchField placeholder="Search by name or e-mail" value={searchText} onChangeText={setSearchText} />
      </View>
      <PagedCardList
        query={query}
        subject="members"
        onRefresh={refreshMembers}
        renderCard={(member) => <MemberCard member={member} />}
        emptyState={
          <EmptyStateView icon={SearchX} title="No matching members" message="Check the spelling, or invite them." />
        }
        header={
          <Column gap="lg" style={styles.header}>
            {search === '' && <CompanyRows />}
            {search === '' && <PendingInvitations />}
            {totalCount > 0 && <SectionHeader title={`Members · ${formatCount(totalCount)}`} />}
          </Column>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { paddingBottom: spacing.lg },
});
