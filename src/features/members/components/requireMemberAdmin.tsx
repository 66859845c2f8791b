import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';

import { NoticeScreen } from '../../auth/components/NoticeScreen';
import { useHasPermission } from '../../auth/hooks/useCurrentUser';

/** Replaces `Screen` with a notice when a link opens it without the permission, or the permission is withdrawn. */
export function requireMemberAdmin<Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> {
  return function MemberAdminScreen(props) {
    if (useHasPermission('admin_members')) return <Screen {...props} />;
    return (
      <NoticeScreen
        icon={Lock}
        tone="neutral"
        title="You don’t have access"
        message="Ask your company admin if you need to manage members."
      />
    );
  };
}
