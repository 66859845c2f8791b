import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing } from '../theme';
import { loadNextPage, type PagedQuery } from '../utils/pages';
import { TextLink } from './TextLink';

/** The footer of a paged list while its next page loads, or after that has failed. */
export function NextPageStatus({ query }: { query: PagedQuery }) {
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;

  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label="Loading more" />
      ) : (
        <TextLink label="Couldn’t load more. Try again" onPress={() => loadNextPage(query)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.xl },
});
