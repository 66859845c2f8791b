import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';

import { OTP_LENGTH, OtpInput } from '../../../components/OtpInput';
import { Column, Row } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { showToast } from '../../../components/toast';

interface AuthenticatorCodeFieldProps {
  value: string;
  error?: string;
  autoFocus?: boolean;
  onChangeText: (code: string) => void;
  onComplete: (code: string) => void;
}

export function AuthenticatorCodeField({ onChangeText, onComplete, ...inputProps }: AuthenticatorCodeFieldProps) {
  function handleChange(code: string) {
    if (code === inputProps.value) return;
    onChangeText(code);
    if (code.length === OTP_LENGTH) onComplete(code);
  }

  async function pasteCode() {
    const code = (await getStringAsync()).replace(/\D/g, '');
    if (code.length === OTP_LENGTH) handleChange(code);
    else showToast('The clipboard has no 6-digit code', { kind: 'info' });
  }

  return (
    <Column gap="xl">
      <OtpInput label="6-digit code" onChangeText={handleChange} {...inputProps} />
      <Row>
        <TextLink label="Paste code" icon={ClipboardPaste} onPress={() => void pasteCode()} />
      </Row>
    </Column>
  );
}
