// Hermes's command line has no timers that wait. These run on a clock that the journey moves.
type Task = () => void;

let now = 0;
let lastId = 0;
const timers = new Map<number, { at: number; run: Task }>();
const microtasks: Task[] = [];

let isTimed = true;

/** For work that a phone does on another thread. */
export const leaveTaskUntimed = () => void (isTimed = false);

export const performance = { now: () => now };

export const queueMicrotask = (run: Task) => void microtasks.push(run);

export function setTimeout(run: Task, delay = 0) {
  timers.set(++lastId, { at: now + delay, run });
  return lastId;
}

export function setInterval(run: Task, delay: number) {
  const id = ++lastId;
  const again = () => void timers.set(id, { at: now + delay, run: () => (again(), run()) });
  again();
  return id;
}

export const clearTimeout = (id: number) => void timers.delete(id);
export { clearTimeout as clearInterval, setTimeout as setImmediate };

function takeNext(end: number) {
  const [next] = [...timers].sort(([a, x], [b, y]) => x.at - y.at || a - b);
  if (!next || next[1].at > end) return undefined;
  timers.delete(next[0]);
  now = next[1].at;
  return next[1].run;
}

/** Runs `first`, then all that falls due within this time. Returns how long each task really took. */
export function runFor(milliseconds: number, first: Task = () => {}): number[] {
  const end = now + milliseconds;
  const times: number[] = [];
  let task: Task | undefined = first;
  while (task) {
    const started = Date.now();
    isTimed = true;
    for (microtasks.unshift(task); microtasks.length > 0;) {
      for (const run of microtasks.splice(0)) run();
    }
    if (isTimed) times.push(Date.now() - started);
    task = takeNext(end);
  }
  now = end;
  return times;
}
