import type { ScreenGuard } from './ScreenGuard';

const holders = new Set<string>();
const mark = () =>
  void document.documentElement.toggleAttribute('data-capture-blocked', holders.size > 0);

/** A browser cannot block capture. This marks the page for as long as a phone would. */
export const deviceScreenGuard: ScreenGuard = {
  async blockCapture(holder) {
    holders.add(holder);
    mark();
  },
  async releaseCapture(holder) {
    holders.delete(holder);
    mark();
  },
  coverSwitcher: async () => undefined,
};
