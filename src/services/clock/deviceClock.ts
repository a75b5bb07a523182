import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';
import type { Clock } from './Clock';

/** `performance.now()` stands still while a phone sleeps. */
export const deviceClock: Clock = {
  now: () => Date.now(),
  elapsed: () => phoneSupport.elapsedMs(),
};
