import { INVISIBLE_MARKS } from './invisibleMarks';
import { WalletError } from './WalletError';

export interface ParsedNodeUrl {
  /** `scheme://host:port`, then a path if there is one. The scheme alone decides TLS. */
  url: string;
  /** From `user:password@`. */
  login?: { username: string; password: string };
}

export interface HostAndPort {
  host: string;
  port: number;
}

const MAX_LENGTH = 500;
const DEFAULT_PORTS: Record<string, number> = { http: 18081, https: 443 };
/** A password may hold any character, so after `user:` the login runs to the last `@`. */
const URL_PARTS = /^(?:([a-z\d]+):\/\/)?(?:([^/:?#]*:.*|[^/?#]*)@)?([^/?#]*)([^?#]*)/i;
/** A query after a host and port, unless an `@` in it leads to another host and port. */
const QUERY = /(?<=(?:\.[^/:@]+|localhost|\]):\d+(?:\/[^?#]*)?)[?#](?!.*@[^@]*:\d).*/i;
const HOST_NAME = /^(?=.{1,253}$)([a-z\d_]([a-z\d_-]{0,61}[a-z\d])?(\.|$))+$/;

const tidy = (text: string) => text.replace(INVISIBLE_MARKS, '').trim();

/** Reads a node's address as people copy it from node lists. `portText` is a separate port field. */
export function parseNodeUrl(text: string, portText = ''): ParsedNodeUrl {
  if (text.length > MAX_LENGTH) throw new WalletError('hostInvalid');
  const tidied = tidy(text).replace(QUERY, '');
  const [, given = 'http', login, authority = '', path = ''] = URL_PARTS.exec(tidied) ?? [];
  // Other wallets share a node as `xmrrpc://`, which is plain http.
  const scheme = /^xmrrpc$/i.test(given) ? 'http' : given.toLowerCase();
  const defaultPort = DEFAULT_PORTS[scheme];
  // A slip such as "https:/host" must not become plain text to a host called "https".
  if (
    typeof defaultPort !== 'number' ||
    /^https?:?$/i.test(authority) ||
    /^https?:?\//i.test(login ?? '')
  )
    throw new WalletError('nodeSchemeUnknown');
  if (/[^!-~]|@/.test(path)) throw new WalletError('hostInvalid');

  const { host, port } = parseHostAndPort(authority, portText, defaultPort);
  const base = path.replace(/\/+$/, '').replace(/\/(json_rpc|get_?info)$/, '');
  const url = `${scheme}://${host.includes(':') ? `[${host}]` : host}:${port}${base}`;
  if (!login || login === ':') return { url };
  const [username = '', ...password] = login.split(':');
  return { url, login: { username: unescape(username), password: unescape(password.join(':')) } };
}

/** A `%` that begins no escape is the password's own. */
function unescape(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** The proxy must need no look-up, since that request would go round it. */
export function parseProxy(hostText: string, portText: string): HostAndPort {
  const proxy = parseHostAndPort(tidy(hostText).replace(/^socks5?h?:\/\/|\/$/gi, ''), portText);
  const needsNoLookUp = proxy.host === 'localhost' || isIpv4(proxy.host) || isIpv6(proxy.host);
  if (!needsNoLookUp) throw new WalletError('proxyHostInvalid');
  return proxy;
}

export const isOnionUrl = (url: string) => /^\w+:\/\/[^/]*\.onion:\d+/.test(url);

/** An onion service is encrypted by Tor itself. */
export const isEncryptedUrl = (url: string) => url.startsWith('https:') || isOnionUrl(url);

/** Takes apart a URL that `parseNodeUrl` gave. */
export function splitNodeUrl(url: string) {
  const [, scheme = '', host = '', port = '', path = ''] =
    /^(\w+):\/\/([^/]*):(\d+)(.*)$/.exec(url) ?? [];
  return { scheme, host, port, path };
}

/** `host:port`. An onion name is too long for a line, and its two ends tell it apart. */
export function nodeNameOf(url: string): string {
  const { host, port } = splitNodeUrl(url);
  return `${shortenOnion(host)}:${port}`;
}

export const shortenOnion = (host: string) => host.replace(/(\w{8})\w{44}(\w{4}\.onion)/, '$1…$2');

function parseHostAndPort(text: string, portText: string, defaultPort?: number): HostAndPort {
  if (text === '') throw new WalletError('hostMissing');
  const [, name = text, ownPort = ''] =
    /^\[(.*)\](?::(.*))?$/.exec(text) ?? /^([^:]*):([^:]*)$/.exec(text) ?? [];
  const host = name.toLowerCase().replace(/\.$/, '');
  const looksNumeric = /^[\d.]*$/.test(host);
  const isHost = looksNumeric ? isIpv4(host) : HOST_NAME.test(host) || isIpv6(host);
  if (!isHost) throw new WalletError('hostInvalid');

  const [port = defaultPort, otherPort = port] = [ownPort, tidy(portText)]
    .filter(Boolean)
    .map(parsePort);
  if (port === undefined) throw new WalletError('portInvalid');
  if (port !== otherPort) throw new WalletError('portConflict');
  return { host, port };
}

function parsePort(text: string): number {
  const port = /^\d+$/.test(text) ? Number(text) : 0;
  if (port < 1 || port > 65535) throw new WalletError('portInvalid');
  return port;
}

/** Without leading zeros, which the system would read as octal. */
function isIpv4(host: string): boolean {
  const parts = host.split('.');
  return parts.length === 4 && parts.every((part) => /^(0|[1-9]\d*)$/.test(part) && +part < 256);
}

function isIpv6(host: string): boolean {
  const halves = host.split('::');
  const groups = halves.flatMap((half) => (half ? half.split(':') : []));
  const isWhole =
    halves.length === 1 ? groups.length === 8 : halves.length === 2 && groups.length < 8;
  return isWhole && groups.every((group) => /^[\da-f]{1,4}$/.test(group));
}
