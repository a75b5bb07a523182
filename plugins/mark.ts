/** Tacit's mark in a square of 100, filled even-odd: a coin with a keyhole in the shape of a T. */
export const MARK_PATH =
  'M50 4a46 46 0 1 0 0 92a46 46 0 1 0 0-92Z' +
  'M31 29h38a7 7 0 0 1 0 14H55l4 29a4 4 0 0 1-4 4.5H45a4 4 0 0 1-4-4.5l4-29H31a7 7 0 0 1 0-14Z';
