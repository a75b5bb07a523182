// What the user has decided about a wallet's coins and accounts. A rescan or a reorg leaves it alone.
import { editTime } from '../editTime';

export interface Edited<Value> {
  value: Value;
  /** Milliseconds since 1970. Of two edits, the later one counts. */
  editedAt: number;
}

export interface Choices {
  /** By key image, which a coin keeps wherever a reorg moves it. */
  frozen: Record<string, Edited<boolean>>;
  accountNames: Record<string, Edited<string>>;
}

export const NO_CHOICES: Choices = { frozen: {}, accountNames: {} };

/** An edit that wins over the stored one, whatever the clock has done since. */
export function editOf<Value>(stored: Edited<Value> | undefined, value: Value, now: number) {
  return { value, editedAt: editTime(now, stored?.editedAt) };
}

export function withChoices(choices: Choices, changes: Partial<Choices>): Choices {
  return {
    frozen: withNewer(choices.frozen, changes.frozen),
    accountNames: withNewer(choices.accountNames, changes.accountNames),
  };
}

function withNewer<Value>(
  stored: Record<string, Edited<Value>>,
  edits: Record<string, Edited<Value>> = {},
) {
  const newer = Object.entries(edits).filter(
    ([key, { editedAt }]) => editedAt > (stored[key]?.editedAt ?? -1),
  );
  return newer.length > 0 ? { ...stored, ...Object.fromEntries(newer) } : stored;
}

export function isFrozen({ frozen }: Choices, { keyImage }: { keyImage: string | null }): boolean {
  return keyImage !== null && frozen[keyImage]?.value === true;
}
