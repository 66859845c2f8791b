import type { ComponentProps } from 'react';

import { EmptyStateView } from '../../../components/EmptyStateView';
import { ScreenLayout } from '../../../components/ScreenLayout';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackHeader } from '../../../components/StackHeader';

/** A screen with a back button and one message. */
export function NoticeScreen(noticeProps: ComponentProps<typeof EmptyStateView>) {
  return (
    <ScreenLayout>
      <StackHeader />
      <ScreenScrollView>
        <EmptyStateView {...noticeProps} />
      </ScreenScrollView>
    </ScreenLayout>
  );
}
