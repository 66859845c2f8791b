import { setStringAsync } from 'expo-clipboard';

import { showToast } from './toast';

/** Copies `text` to the clipboard and shows "`label` copied". */
export async function copyText(text: string, label: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  if (isCopied) showToast(`${label} copied`);
  else showToast('Couldn’t copy', { kind: 'error' });
}
