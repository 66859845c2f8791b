import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ControlledField } from '../../../components/ControlledField';
import { MIN_PASSWORD_LENGTH } from '../fieldSchemas';

type PasswordFieldProps<Values extends FieldValues, Output> = ComponentProps<typeof ControlledField<Values, Output>> & {
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: PasswordFieldProps<Values, Output>) {
  return (
    <ControlledField
      icon={Lock}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
