export const MAKER_VARIABLES = [
  'TACIT_APP_ID',
  'TACIT_APPLE_TEAM',
  'TACIT_LINK_ORIGIN',
  'TACIT_NODE_URL',
  'TACIT_PRICE_URL',
] as const;

type Variable = (typeof MAKER_VARIABLES)[number];
export type Environment = Partial<Record<Variable, string>>;

function readUrl(environment: Environment, name: Variable): URL | undefined {
  const text = environment[name]?.trim();
  if (!text) return undefined;
  const url = URL.parse(text);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.username || url.search || url.hash)
    throw new Error(`${name} must be an http:// or https:// address with no login or query.`);
  return url;
}

/** What the maker fixes when the app is built, from the environment. */
export function readMakerSettings(environment: Environment) {
  const node = readUrl(environment, 'TACIT_NODE_URL');
  const prices = readUrl(environment, 'TACIT_PRICE_URL');
  const links = readUrl(environment, 'TACIT_LINK_ORIGIN');
  if (node && node.pathname !== '/') throw new Error('TACIT_NODE_URL must have no path.');
  // The page behind a link can read its secret, so nobody on the way may replace that page.
  if (links && links.href !== `https://${links.hostname}/`)
    throw new Error('TACIT_LINK_ORIGIN must be https:// and a host name, with no port or path.');

  return {
    appId: environment.TACIT_APP_ID || 'com.anonymous.tacit',
    appleTeamId: environment.TACIT_APPLE_TEAM || undefined,
    linkHost: links?.hostname,
    buildSettings: {
      // The app reads a missing port as Monero's, so the scheme's own port is written out.
      defaultNodeUrl:
        node &&
        `${node.protocol}//${node.hostname}:${node.port || (node.protocol === 'https:' ? 443 : 80)}`,
      priceUrl: prices?.href.replace(/\/$/, ''),
      linkOrigin: links?.origin,
    },
  };
}
