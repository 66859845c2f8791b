import LogOut from 'lucide-react-native/icons/log-out';

import type { SignOutNotice, SignOutReason } from '../../../api/SessionManager';
import { StatusBanner } from '../../../components/StatusBanner';
import { formatQuantity } from '../../../utils/formatCount';

const TITLES: Record<SignOutReason, string> = {
  revoked: 'This device was signed out',
  password_changed: 'Your password was changed',
  no_authorised_company: 'Your access has ended',
  expired: 'Your session has ended',
};

export function SignOutNoticeBanner({ notice: { reason, unsentActionCount } }: { notice: SignOutNotice }) {
  const lostActions = unsentActionCount > 0 ? ` ${formatQuantity(unsentActionCount, 'action')} couldn’t be sent.` : '';
  return (
    <StatusBanner
      tone="warning"
      icon={LogOut}
      title={TITLES[reason]}
      detail={`You get no alerts here until you sign in again.${lostActions}`}
    />
  );
}
