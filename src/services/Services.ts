import type { BuildSettings } from '../config/BuildSettings.types';
import type { Background } from './background/Background';
import type { Biometrics } from './biometrics/Biometrics';
import type { Cipher } from './cipher/Cipher';
import type { Clipboard } from './clipboard/Clipboard';
import type { Clock } from './clock/Clock';
import type { Connection } from './connection/Connection';
import type { WalletEngine } from './engine/WalletEngine';
import type { Files } from './files/Files';
import type { Notifier } from './notifier/Notifier';
import type { PinGuard } from './pin/PinGuard';
import type { Presence } from './presence/Presence';
import type { PriceSource } from './prices/PriceSource';
import type { Random } from './random/Random';
import type { Records } from './records/Records';
import type { NameResolver } from './resolver/NameResolver';
import type { ScreenGuard } from './screenGuard/ScreenGuard';
import type { SettingsStorage } from './settings/SettingsStorage';
import type { StoredKey } from './vault/StoredKey';
import type { Widgets } from './widgets/Widgets';

/** Everything outside the app. The store is handed one of these, and a test hands it another. */
export interface Services {
  config: BuildSettings;
  engine: WalletEngine;
  clock: Clock;
  random: Random;
  /** For what is sealed by a key of its own, as a backup is. */
  cipher: Cipher;
  /** Seals what could spend or prove a payment. Loaded only while unlocked and in front. */
  vault: StoredKey;
  /** Seals records and settings. Loaded from the start, in the background too. */
  syncKey: StoredKey;
  records: Records;
  settings: SettingsStorage;
  pin: PinGuard;
  biometrics: Biometrics;
  clipboard: Clipboard;
  files: Files;
  presence: Presence;
  screenGuard: ScreenGuard;
  resolver: NameResolver;
  prices: PriceSource;
  notifier: Notifier;
  connection: Connection;
  background: Background;
  widgets: Widgets;
}
