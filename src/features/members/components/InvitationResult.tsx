import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import MailCheck from 'lucide-react-native/icons/mail-check';

import type { Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { CodeBlock } from '../../../components/CodeBlock';
import { copyText } from '../../../components/copyText';
import { FormScreen } from '../../../components/FormScreen';
import { StackHeader } from '../../../components/StackHeader';
import { SurfaceCard } from '../../../components/SurfaceCard';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { StepIntro } from '../../auth/components/StepIntro';
import { SECRET_CLOSE_CONFIRMATION } from '../../integrations/secretConfirmation';

export function InvitationResult({ invitation, link }: Schemas['CreatedInvitation']) {
  const navigation = useNavigation();
  const disableGuard = useDiscardGuard(Boolean(link), SECRET_CLOSE_CONFIRMATION);

  function closeScreen() {
    disableGuard();
    navigation.goBack();
  }

  return (
    <FormScreen
      header={<StackHeader title="Invite a member" leadingButton="close" />}
      footer={
        <>
          <ActionButton flex={1} label="Done" variant={link ? 'secondary' : 'primary'} onPress={closeScreen} />
          {link && (
            <ActionButton
              flex={2}
              label="Copy link"
              icon={Copy}
              onPress={() => void copyText(link, 'Invitation link')}
            />
          )}
        </>
      }
    >
      {link ? (
        <>
          <StepIntro icon={Link} tone="success" title="The link is ready">
            Give it to {invitation.email} only. It works once, for 7 days, and won’t be shown again.
          </StepIntro>
          <SurfaceCard>
            <CodeBlock label="Invitation link" code={link} />
          </SurfaceCard>
        </>
      ) : (
        <StepIntro icon={MailCheck} tone="success" title="Invitation sent">
          {invitation.email} gets a link that works once, for 7 days.
        </StepIntro>
      )}
    </FormScreen>
  );
}
