import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType } from 'react';

import type { Schemas } from '../../../api';
import { useHasPermission } from '../hooks/useCurrentUser';
import { NoticeScreen } from './NoticeScreen';

/** Replaces `Screen` with a notice when a link opens it without the permission `key`, or `key` is withdrawn. */
export function requirePermission<Props extends object>(
  key: Schemas['PermissionKey'],
  Screen: ComponentType<Props>,
): ComponentType<Props> {
  return function RestrictedScreen(props) {
    if (useHasPermission(key)) return <Screen {...props} />;
    return (
      <NoticeScreen
        icon={Lock}
        tone="neutral"
        title="You don’t have access"
        message="Ask your company admin if you need it."
      />
    );
  };
}
