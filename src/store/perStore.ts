import type { Services } from '../services/Services';

/** For what a store needs and its state must not hold: promises, queues, timers and secrets. */
export function perStore<Value>(create: () => Value): (services: Services) => Value {
  const values = new WeakMap<Services, Value>();
  return (services) => {
    if (!values.has(services)) values.set(services, create());
    return values.get(services) as Value;
  };
}
