import { WalletError } from '../WalletError';

export const MAX_MEMO_LENGTH = 500;

/** For a memo, or with its own limit a label. */
export function checkMemo(memo: string, limit = MAX_MEMO_LENGTH): string {
  const text = memo.trim();
  if (text.length > limit) throw new WalletError('memoTooLong', { limit });
  return text;
}
