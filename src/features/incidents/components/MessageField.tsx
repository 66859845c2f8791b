import { FormField } from '../../../components/FormField';
import { formatCount } from '../../../utils/formatCount';

const MAX_MESSAGE_LENGTH = 2000;

/** Counts code points, as the server does. */
export function isMessageTooLong(message: string): boolean {
  return [...message].length > MAX_MESSAGE_LENGTH;
}

interface MessageFieldProps {
  value: string;
  onChangeText: (message: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function MessageField(fieldProps: MessageFieldProps) {
  const error = isMessageTooLong(fieldProps.value)
    ? `Use at most ${formatCount(MAX_MESSAGE_LENGTH)} characters.`
    : undefined;
  return (
    <FormField
      {...fieldProps}
      label="Message"
      isLabelHidden
      multiline
      characterLimit={MAX_MESSAGE_LENGTH}
      error={error}
    />
  );
}
