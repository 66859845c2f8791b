import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Schemas } from '../../../api';
import { CodeBlock } from '../../../components/CodeBlock';
import { ControlledField } from '../../../components/ControlledField';
import { FieldGroup } from '../../../components/FieldGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatusBanner } from '../../../components/StatusBanner';
import { VERBATIM_INPUT_PROPS } from '../../../components/verbatimInput';
import type { SignInSettingsFormState } from '../hooks/useSignInSettingsForm';

interface ProviderFieldsProps {
  control: SignInSettingsFormState['control'];
  settings: Schemas['SignInSettings'];
}

export function ProviderFields({ control, settings }: ProviderFieldsProps) {
  const isInUse = settings.allowedSignIn !== 'local';
  return (
    <>
      <SectionHeader title="OpenID Connect provider" />
      {isInUse && settings.verified && (
        <StatusBanner tone="success" icon={CircleCheck} title="A sign-in has worked with the saved settings" />
      )}
      {isInUse && !settings.verified && (
        <StatusBanner
          tone="warning"
          icon={TriangleAlert}
          title="Not tested yet"
          detail="Test the sign-in before you turn passwords off."
        />
      )}
      <ControlledField
        control={control}
        name="issuer"
        label="Issuer address"
        placeholder="https://login.company.com"
        inputMode="url"
        {...VERBATIM_INPUT_PROPS}
      />
      <ControlledField control={control} name="clientId" label="Client ID" {...VERBATIM_INPUT_PROPS} />
      <ControlledField
        control={control}
        name="clientSecret"
        label="Client secret"
        hint={settings.hasClientSecret ? 'Leave it empty to keep the saved secret.' : undefined}
        secureTextEntry
        {...VERBATIM_INPUT_PROPS}
      />
      <FieldGroup label="Redirect address" hint="Register this address at your provider.">
        <CodeBlock label="Redirect address" code={settings.redirectUri} />
      </FieldGroup>
    </>
  );
}
