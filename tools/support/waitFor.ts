import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `check` gives something truthy, and resolves to that. */
export async function waitFor<Value>(
  check: () => Value | Promise<Value>,
  { timeoutMs = 90_000, intervalMs = 50, what = `${check}` } = {},
): Promise<Exclude<NonNullable<Value>, false>> {
  const deadline = performance.now() + timeoutMs;
  // Made here, so that its stack names the caller.
  const failure = new Error(`Waited ${timeoutMs} ms in vain for ${what}`);
  do {
    const value = await check();
    if (value) return value as Exclude<NonNullable<Value>, false>;
    await sleep(intervalMs);
  } while (performance.now() < deadline);
  throw failure;
}
