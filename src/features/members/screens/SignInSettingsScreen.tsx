import { useController } from 'react-hook-form';

import { useApi, type Schemas } from '../../../api';
import { ActionButton } from '../../../components/ActionButton';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { FieldGroup } from '../../../components/FieldGroup';
import { FormScreen } from '../../../components/FormScreen';
import { QueryScreen } from '../../../components/QueryScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StackHeader } from '../../../components/StackHeader';
import { useCorporateLink } from '../../auth/hooks/useCorporateLink';
import { ProviderFields } from '../components/ProviderFields';
import { useSignInSettingsForm } from '../hooks/useSignInSettingsForm';
import { SIGN_IN_METHODS } from '../signInMethods';

const TITLE = 'Company sign-in';

function SignInSettingsForm({ settings }: { settings: Schemas['SignInSettings'] }) {
  const { form, submit } = useSignInSettingsForm(settings);
  const { isDirty, isSubmitting, errors } = form.formState;
  const { field: methodField } = useController({ control: form.control, name: 'allowedSignIn' });
  const signInTest = useCorporateLink('Corporate sign-in works');

  return (
    <FormScreen
      header={<StackHeader title={TITLE} />}
      footer={
        <>
          {settings.allowedSignIn !== 'local' && (
            <ActionButton
              flex={1}
              label="Test sign-in"
              variant="tinted"
              // The test uses the saved settings.
              disabled={isDirty}
              isBusy={signInTest.isPending}
              onPress={() => signInTest.mutate()}
            />
          )}
          <ActionButton flex={2} label="Save" disabled={!isDirty} isBusy={isSubmitting} onPress={() => void submit()} />
        </>
      }
    >
      <ConnectionBanner />
      <FieldGroup
        label="Members sign in with"
        hint={SIGN_IN_METHODS.find(({ value }) => value === methodField.value)?.description}
        error={errors.root?.message}
      >
        <SegmentedControl
          label="Sign-in method"
          options={SIGN_IN_METHODS}
          value={methodField.value}
          onChange={methodField.onChange}
        />
      </FieldGroup>
      {methodField.value !== 'local' && <ProviderFields control={form.control} settings={settings} />}
    </FormScreen>
  );
}

export function SignInSettingsScreen() {
  const query = useApi().useQuery('get', '/company/sign-in');
  return (
    <QueryScreen title={TITLE} query={query} subject="the sign-in settings">
      {(settings) => <SignInSettingsForm settings={settings} />}
    </QueryScreen>
  );
}
