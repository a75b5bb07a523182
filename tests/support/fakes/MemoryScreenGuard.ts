import type { ScreenGuard } from '../../../src/services/screenGuard/ScreenGuard';

export class MemoryScreenGuard implements ScreenGuard {
  readonly holders = new Set<string>();
  switcherCovered = false;
  /** A block waits for this, and fails with it. */
  beforeBlocking: () => Promise<void> = async () => undefined;

  async blockCapture(holder: string) {
    await this.beforeBlocking();
    this.holders.add(holder);
  }

  async releaseCapture(holder: string) {
    this.holders.delete(holder);
  }

  async coverSwitcher() {
    this.switcherCovered = true;
  }
}
