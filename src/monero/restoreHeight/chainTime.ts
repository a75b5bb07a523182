const DAY = 86400;
const utc = (date: string) => Date.parse(date) / 1000;

/** Mainnet heights at known times, in seconds. Blocks took one minute until March 2016. */
const LANDMARKS = [
  { time: utc('2014-04-18'), height: 0 },
  { time: utc('2016-03-24'), height: 1_009_827 },
  { time: utc('2018-04-01'), height: 1_542_067 },
  { time: utc('2019-04-01'), height: 1_803_081 },
  { time: utc('2023-05-01'), height: 2_875_972 },
] as const;

const [GENESIS, , , , LAST_LANDMARK] = LANDMARKS;

/** Covers time zones and the chain's wandering between landmarks. */
const MARGIN = 5 * DAY;

/** Past the last landmark, allow for blocks this much slower than their average since 2019. */
const DRIFT = 0.005;

/** No wallet made by this app is older. Raise it with each release: it bounds a first scan. */
export const RELEASE_TIME = utc('2027-01-01');

/** The best guess, which may be early or late. */
export function likelyHeightAt(time: number): number {
  return Math.floor(interpolate('time', 'height', time));
}

export function likelyTimeOf(height: number): number {
  return Math.floor(interpolate('height', 'time', height));
}

/** A height that mainnet had passed by `time`. Worked out here, since asking tells a node the date. */
export function heightBefore(time: number): number {
  return likelyHeightAt(time - doubtAt(time));
}

/** A height that mainnet had not reached by `time`. */
export function heightAfter(time: number): number {
  return likelyHeightAt(time + doubtAt(time));
}

function doubtAt(time: number): number {
  return MARGIN + Math.max(0, time - LAST_LANDMARK.time) * DRIFT;
}

/** The last stretch goes on into the future. */
function interpolate(from: 'time' | 'height', to: 'time' | 'height', value: number): number {
  if (value <= GENESIS[from]) return GENESIS[to];
  const next = LANDMARKS.findIndex((landmark) => landmark[from] >= value);
  const [start = GENESIS, end = LAST_LANDMARK] = LANDMARKS.slice(next === -1 ? -2 : next - 1);
  return start[to] + ((value - start[from]) * (end[to] - start[to])) / (end[from] - start[from]);
}
