import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';

import type { Schemas } from '../../../api';
import { StatusBadge } from '../../../components/StatusBadge';

const BADGES = {
  linked: { label: 'Linked', tone: 'success', icon: Check },
  not_linked: { label: 'Not linked', tone: 'neutral' },
  unauthorised: { label: 'Unauthorised', tone: 'danger', icon: KeyRound },
} as const;

export function AccountLinkBadge({ status }: { status: Schemas['PersonalToken']['status'] }) {
  return <StatusBadge {...BADGES[status]} />;
}
