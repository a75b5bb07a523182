// The library of animated codes reads Node's Buffer as a global, as it loads.
import { Buffer } from 'buffer/';

(globalThis as { Buffer?: unknown }).Buffer ??= Buffer;
