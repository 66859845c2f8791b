import { ActionButton } from '../../../../components/ActionButton';
import { loadNextPage, type PagedQuery } from '../../../../utils/pages';

/** Loads the next page of the conversation list. Renders nothing after the last page. */
export function OlderConversationsButton({ query }: { query: PagedQuery }) {
  if (!query.hasNextPage) return null;

  return (
    <ActionButton
      label="Show older conversations"
      variant="outline"
      isCompact
      isBusy={query.isFetchingNextPage}
      onPress={() => loadNextPage(query)}
    />
  );
}
