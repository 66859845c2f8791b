import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useFormState, type Control } from 'react-hook-form';

import { ControlledField } from '../../../components/ControlledField';
import { Row } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { VERBATIM_INPUT_PROPS } from '../../../components/verbatimInput';
import type { ServerFormValues } from '../serverForm';

interface DirectConnectionFieldsProps<Output> {
  control: Control<ServerFormValues, unknown, Output>;
  hasSavedToken: boolean;
}

export function DirectConnectionFields<Output>({ control, hasSavedToken }: DirectConnectionFieldsProps<Output>) {
  const { errors, defaultValues } = useFormState({ control });
  const [isCertificateRequested, setIsCertificateRequested] = useState(Boolean(defaultValues?.caCertificate));

  return (
    <>
      <ControlledField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="url"
        label="Zabbix address"
        icon={Globe}
        placeholder="https://zabbix.example.com"
        keyboardType="url"
      />
      <ControlledField
        {...VERBATIM_INPUT_PROPS}
        control={control}
        name="apiToken"
        label="API token"
        icon={KeyRound}
        secureTextEntry
        hint={
          hasSavedToken
            ? 'Leave it empty to keep the saved token. A new address needs it again, and unlinks members’ own tokens.'
            : 'Create one in Zabbix under User settings › API tokens.'
        }
      />
      {isCertificateRequested || errors.caCertificate ? (
        <ControlledField
          {...VERBATIM_INPUT_PROPS}
          control={control}
          name="caCertificate"
          label="Private CA certificate"
          placeholder="-----BEGIN CERTIFICATE-----"
          multiline
        />
      ) : (
        <Row>
          <TextLink label="Add a private CA certificate" onPress={() => setIsCertificateRequested(true)} />
        </Row>
      )}
    </>
  );
}
