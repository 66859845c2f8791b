import UserRound from 'lucide-react-native/icons/user-round';

import { NoticeScreen } from '../components/NoticeScreen';
import { useCurrentUser } from '../hooks/useCurrentUser';

/** Answers an invitation or reset link while signed in: a link never changes the server or the account. */
export function SignOutRequiredScreen() {
  const { email } = useCurrentUser();
  return (
    <NoticeScreen
      icon={UserRound}
      title="You’re already signed in"
      message={`This phone is signed in as ${email}. To use the link, sign out in Profile and open it again.`}
    />
  );
}
