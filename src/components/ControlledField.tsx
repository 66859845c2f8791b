import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from './FormField';

interface ControlledFieldProps<Values extends FieldValues, Output> extends Omit<
  FormFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A FormField bound to a string value of a react-hook-form form. */
export function ControlledField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FormField {...fieldProps} ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error?.message} />
  );
}
