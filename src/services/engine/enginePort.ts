import { requireNativeModule } from 'expo';
import type { EnginePort } from '../../../modules/wallet-engine/src/EnginePort';
import { phoneSupport } from '../../../modules/wallet-engine/src/phoneSupport';

interface WalletEngineModule {
  start(options: string): void;
  send(json: string): void;
  addListener(event: 'message', listener: (message: { json: string }) => void): unknown;
}

export function createEnginePort(): EnginePort {
  const native = requireNativeModule<WalletEngineModule>('WalletEngine');
  return {
    listen(onMessage) {
      native.addListener('message', ({ json }) => onMessage(json));
      native.start(JSON.stringify({ directory: `${phoneSupport.dataDirectory()}/wallets` }));
    },
    send: (json) => native.send(json),
  };
}
