import { waitFor } from '../../tools/support/waitFor';

/** Repeats `check` until its expectations hold. If they never do, it fails as they do. */
export async function eventually(check: () => unknown, timeoutMs = 30_000): Promise<void> {
  const holds = () =>
    Promise.resolve()
      .then(check)
      .then(
        () => true,
        () => false,
      );
  await waitFor(holds, { timeoutMs }).catch(check);
}
