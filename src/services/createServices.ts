import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytesAsync } from 'expo-crypto';

import { createEngineClient } from '../../modules/wallet-engine/src/createEngineClient';
import { buildSettings } from '../config/buildSettings';
import { deviceBackground } from './background/deviceBackground';
import { deviceBiometrics } from './biometrics/deviceBiometrics';
import { deviceCipher } from './cipher/deviceCipher';
import { deviceClipboard } from './clipboard/deviceClipboard';
import { deviceClock } from './clock/deviceClock';
import { deviceConnection } from './connection/deviceConnection';
import { createStorageServices } from './createStorageServices';
import { deviceDatabase } from './database/deviceDatabase';
import { createEnginePort } from './engine/enginePort';
import { deviceFiles } from './files/deviceFiles';
import { createDeviceKeystore } from './keystore/deviceKeystore';
import { deviceNotifier } from './notifier/deviceNotifier';
import { devicePresence } from './presence/devicePresence';
import { createPriceSource } from './prices/createPriceSource';
import { createNameResolver } from './resolver/createNameResolver';
import { phoneResolvers } from './resolver/phoneResolvers';
import { deviceScreenGuard } from './screenGuard/deviceScreenGuard';
import type { Services } from './Services';
import { deviceWidgets } from './widgets/deviceWidgets';

/** The phone's services. In the preview, the bundler puts each one's `.web.ts` twin in its place. */
export function createServices(): Services {
  const engine = createEngineClient(createEnginePort());
  return {
    ...createStorageServices(
      {
        keystore: createDeviceKeystore(),
        cipher: deviceCipher,
        database: deviceDatabase,
        keyValue: AsyncStorage,
        randomBytes: getRandomBytesAsync,
        clock: deviceClock,
      },
      engine,
    ),
    config: buildSettings,
    engine,
    biometrics: deviceBiometrics,
    clipboard: deviceClipboard,
    files: deviceFiles,
    presence: devicePresence,
    screenGuard: deviceScreenGuard,
    resolver: createNameResolver(engine, phoneResolvers),
    prices: createPriceSource(engine),
    notifier: deviceNotifier,
    connection: deviceConnection,
    background: deviceBackground,
    widgets: deviceWidgets,
  };
}
