import Mail from 'lucide-react-native/icons/mail';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ControlledField } from '../../../components/ControlledField';

export function EmailField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof ControlledField<Values, Output>>,
) {
  return (
    <ControlledField
      icon={Mail}
      placeholder="name@company.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
