import { FormField } from '../../../../components/FormField';

const MAX_TITLE_LENGTH = 80;

interface TitleFieldProps {
  label: string;
  title: string;
  hasSubmitted: boolean;
  onChange: (title: string) => void;
}

export function TitleField({ label, title, hasSubmitted, onChange }: TitleFieldProps) {
  const error = hasSubmitted && title.trim() === '' ? 'Enter a name.' : undefined;
  return <FormField label={label} value={title} maxLength={MAX_TITLE_LENGTH} error={error} onChangeText={onChange} />;
}
