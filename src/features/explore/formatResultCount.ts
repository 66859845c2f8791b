import { formatCount } from '../../utils/formatCount';
import type { SearchResults } from './hooks/useSearch';

/** "84", or "1,000+" when more matched than can be listed. */
export function formatResultCount({ totalCount, isTruncated }: Omit<SearchResults<unknown>, 'rows'>): string {
  return formatCount(totalCount) + (isTruncated ? '+' : '');
}
