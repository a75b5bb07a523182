import { parseNodeUrl } from '../../monero/nodeUrl';
import { WalletError } from '../../monero/WalletError';
import { saveSettings } from '../persistence';
import type { AppThunk } from '../types';
import { backendChosen } from './pricesSlice';

/** With no scheme it means TLS, except for an onion or this phone itself. A pasted `/price?…` is cut back to the server. */
export function parseBackendUrl(input: string): string {
  const text = input.trim();
  const needsNoTls = /^([^/]*\.onion|localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/i.test(text);
  const whole = text.includes('://') ? text : `${needsNoTls ? 'http' : 'https'}://${text}`;
  const lacksHttpPort = /^http:\/\/(\[[^\]]*\]|[^:/?#]*)([/?#]|$)/i.test(whole);
  try {
    const { url, login } = parseNodeUrl(whole, lacksHttpPort ? '80' : '');
    if (!login) return url.replace(/(:\d+(?:\/.*)?)\/price(\/history|\/daily)?$/, '$1');
  } catch {
    // Its messages speak of nodes.
  }
  throw new WalletError('priceServerAddress');
}

/** Empty text goes back to the build's own. Resolves to what was saved. */
export const chooseBackend =
  (text: string): AppThunk<Promise<string | null>> =>
  async (dispatch) => {
    const backendUrl = text.trim() === '' ? null : parseBackendUrl(text);
    dispatch(backendChosen(backendUrl));
    await dispatch(saveSettings());
    return backendUrl;
  };
