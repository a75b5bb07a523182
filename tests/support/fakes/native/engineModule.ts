import type { WalletEngine } from '../../../../src/services/engine/WalletEngine';
import type { FakePhone } from './FakePhone';

/** An engine behind the binding's messages. As on a phone, its work and its answers are tasks of their own. */
export function engineModule(phone: FakePhone, engine: WalletEngine, onWork = () => {}) {
  const calls = engine as unknown as Record<string, (params: object) => Promise<unknown>>;
  const deliver = (message: object) => {
    const json = JSON.stringify(message);
    setTimeout(() => phone.emit('message', { json }));
  };
  engine.subscribe(deliver);
  return {
    addListener: phone.addListener,
    send(json: string) {
      const { id, method, params } = JSON.parse(json);
      setTimeout(() => {
        onWork();
        calls[method]!(params).then(
          (result) => deliver({ id, result }),
          ({ code, details }) => deliver({ id, error: { code, details } }),
        );
      });
    },
  };
}
