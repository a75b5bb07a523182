import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';
import { type Clipboard, SECRET_CLIPBOARD_SECONDS } from './Clipboard';

export const deviceClipboard: Clipboard = {
  copy: async (text) => void (await setStringAsync(text)),
  // Native, because JavaScript's timers pause in the background.
  copySecret: (text) => phoneSupport.copySecret(text, SECRET_CLIPBOARD_SECONDS * 1000),
  paste: () => getStringAsync(),
};
