// Stands in for `expo` and `react-native` in tests/device, and leads both to a FakePhone.
import { FakePhone } from './FakePhone';

let phone = new FakePhone();

/** Every native call from now on reaches a new phone. */
export const newPhone = (...model: ConstructorParameters<typeof FakePhone>) =>
  (phone = new FakePhone(...model));

// The libraries look their modules up once, and the phone changes with each test.
export const requireNativeModule = (name: string) =>
  new Proxy({}, { get: (_target, member) => phone.modules[name]?.[member] });
export const requireOptionalNativeModule = requireNativeModule;

export const Platform = {
  get OS() {
    return phone.os;
  },
  get Version() {
    return phone.version;
  },
  select: (choices) => choices[phone.os] ?? choices.native ?? choices.default,
};

export const AppState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener: (event, listener) => phone.addListener(event, listener),
};

export const createPermissionHook = () => undefined;
export const PermissionStatus = {};
export class UnavailabilityError extends Error {}
