import type { ComponentProps, ReactNode } from 'react';

import { QueryStateView } from './QueryStateView';
import { ScreenLayout } from './ScreenLayout';
import { ScreenScrollView } from './ScreenScrollView';
import { StackHeader } from './StackHeader';

interface QueryScreenProps<Data> extends Pick<ComponentProps<typeof QueryStateView<Data>>, 'query' | 'subject'> {
  title?: string;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactNode;
}

/** For an editor that needs its data before it mounts: shows a header and the query's state until then. */
export function QueryScreen<Data>({ title, query, subject, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScreenLayout>
      <StackHeader title={title} />
      <ScreenScrollView>
        <QueryStateView query={query} subject={subject} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
