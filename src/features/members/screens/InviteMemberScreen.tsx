import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { useApi, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { CodeBlock } from '../../../components/CodeBlock';
import { copyText } from '../../../components/copyText';
import { FormScreen } from '../../../components/FormScreen';
import { QueryScreen } from '../../../components/QueryScreen';
import { StackHeader } from '../../../components/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { StepIntro } from '../../auth/components/StepIntro';
import { InviteForm } from '../components/InviteForm';

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>) {
  const presetsQuery = useApi().useQuery('get', '/roles');
  const [result, setResult] = useState<Schemas['CreatedInvitation']>();

  if (!result) {
    return (
      <QueryScreen title="Invite a member" query={presetsQuery} subject="the roles">
        {({ items }) => <InviteForm presets={items} onCreated={setResult} />}
      </QueryScreen>
    );
  }

  const { invitation, link } = result;
  return (
    <FormScreen
      header={<StackHeader title="Invite a member" leadingButton="close" />}
      footer={
        <>
          <ActionButton
            flex={1}
            label="Done"
            variant={link ? 'secondary' : 'primary'}
            onPress={() => navigation.goBack()}
          />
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
          <CodeBlock label="Invitation link" code={link} />
        </>
      ) : (
        <StepIntro icon={MailCheck} tone="success" title="Invitation sent">
          {invitation.email} gets a link that works once, for 7 days.
        </StepIntro>
      )}
    </FormScreen>
  );
}
