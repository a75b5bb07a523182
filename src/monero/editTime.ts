// When two phones have edited the same thing, the edit with the later time counts. Times are
// milliseconds since 1970. What was never edited, or was stored by 0.1.0, has none and is oldest.

/** The time of an edit that wins over the one before, whatever the clock has done since. */
export const editTime = (now: number, before = 0) => Math.max(now, before + 1);

/** On a tie, what is here stays. */
export const isNewer = (theirs: { editedAt?: number }, ours: { editedAt?: number }) =>
  (theirs.editedAt ?? 0) > (ours.editedAt ?? 0);
