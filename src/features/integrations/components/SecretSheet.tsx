import EyeOff from 'lucide-react-native/icons/eye-off';

import { ActionButton } from '../../../components/ActionButton';
import { CodeBlock } from '../../../components/CodeBlock';
import { FieldGroup } from '../../../components/FieldGroup';
import { ModalSheet } from '../../../components/ModalSheet';
import { StatusBanner } from '../../../components/StatusBanner';
import { useSheetCompletion } from '../../../components/useSheetCompletion';
import { SECRET_CLOSE_CONFIRMATION } from '../secretConfirmation';

interface SecretSheetProps {
  title: string;
  values: { label: string; code: string; hint?: string }[];
  onClose: () => void;
}

/** Shows values to copy, of which the server keeps only a hash. */
export function SecretSheet({ title, values, onClose }: SecretSheetProps) {
  const { sheetProps, closeSheet } = useSheetCompletion(onClose);
  return (
    <ModalSheet
      title={title}
      {...sheetProps}
      closeConfirmation={SECRET_CLOSE_CONFIRMATION}
      footer={<ActionButton label="Done" flex={1} onPress={closeSheet} />}
    >
      <StatusBanner tone="warning" icon={EyeOff} title="Copy this now" detail="Nocturn won’t show it again." />
      {values.map(({ label, code, hint }) => (
        <FieldGroup key={label} label={label} hint={hint}>
          <CodeBlock label={label} code={code} />
        </FieldGroup>
      ))}
    </ModalSheet>
  );
}
