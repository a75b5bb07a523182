import { z } from 'zod';
import { WalletError } from '../../monero/WalletError';
import { saveSettings } from '../persistence';
import type { AppThunk } from '../types';
import { torResolversChosen } from './namesSlice';

const MOST_RESOLVERS = 10;
const DNS_PORT = 53;

/** Takes IP addresses, with or without ports, between commas, spaces or lines. */
export const chooseTorResolvers =
  (text: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const entries = text.split(/[\s,;]+/).filter(Boolean);
    if (entries.length > MOST_RESOLVERS) throw new WalletError('resolverMalformed');
    dispatch(torResolversChosen(entries.map(parseResolver)));
    await dispatch(saveSettings());
  };

function parseResolver(entry: string): string {
  if (z.ipv6().safeParse(entry).success) return `[${entry}]:${DNS_PORT}`;
  const [, host = '', digits = DNS_PORT] = /^(\[.*\]|[^:]*)(?::(\d{1,5}))?$/.exec(entry) ?? [];
  const port = Number(digits);
  const ip = host.startsWith('[')
    ? z.ipv6().safeParse(host.slice(1, -1))
    : z.ipv4().safeParse(host);
  if (!ip.success || port < 1 || port > 65535) throw new WalletError('resolverMalformed');
  return `${host}:${port}`;
}
