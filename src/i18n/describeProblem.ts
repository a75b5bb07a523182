import type { Problem } from '../monero/WalletError';
import { i18n } from './i18n';

/** The one place where an error becomes a sentence, with its cause and the next step. */
export function describeProblem({ code, details }: Problem): string {
  const key: string = `errors.${code}`;
  // `replace` keeps details, which may come from a node, from being read as i18next's options.
  return i18n.t(key, { replace: details ?? {}, defaultValue: i18n.t('errors.unexpected') });
}
