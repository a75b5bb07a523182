// The same hash as crypto-es's PBKDF2, which would take half the time of 10,000 runs.
import { pbkdf2Sync } from 'node:crypto';

export const PBKDF2 = (pin: string, salt: string, { keySize, iterations }) =>
  pbkdf2Sync(pin, salt, iterations, keySize * 4, 'sha256').toString('hex');
