import { FakeSecureStore } from './FakeSecureStore';

type Listener = (payload?: unknown) => void;

/** The native modules that the app's own rules rest on, with the faults that the real ones have. */
export class FakePhone {
  readonly secureStore = new FakeSecureStore();
  appState = 'active';
  /** The window's FLAG_SECURE, which every caller shares. */
  windowIsSecure: boolean;
  /** The names that hold a wake lock, or background time. */
  readonly running = new Set<string>();
  metered = false;
  /** The link that the system has handed over. */
  link: string | null = null;

  private readonly listeners = new Map<string, Set<Listener>>();
  private uptime = 86_400_000;
  private waits: { until: number; resolve(): void }[] = [];

  constructor(
    readonly os: 'android' | 'ios' = 'android',
    readonly version: number | string = os === 'android' ? 35 : '18.0',
  ) {
    // As PrivacyPackage.kt does.
    this.windowIsSecure = os === 'android' && Number(version) < 33;
  }

  addListener = (event: string, listener: Listener) => {
    const listeners = this.listeners.get(event) ?? new Set();
    this.listeners.set(event, listeners.add(listener));
    return { remove: () => void listeners.delete(listener) };
  };

  emit(event: string, payload?: unknown) {
    this.listeners.get(event)?.forEach((listener) => listener(payload));
  }

  moveApp(state: 'active' | 'inactive' | 'background') {
    this.appState = state;
    this.emit('change', state);
  }

  /** Moves the uptime and the native timers. JavaScript's timers stand still, as in the background. */
  pass(milliseconds: number) {
    this.uptime += milliseconds;
    for (const { until, resolve } of this.waits) if (until <= this.uptime) resolve();
    this.waits = this.waits.filter(({ until }) => until > this.uptime);
  }

  readonly modules = {
    ExpoSecureStore: this.secureStore.module,
    ExpoScreenCapture: {
      preventScreenCapture: async () => void (this.windowIsSecure = true),
      allowScreenCapture: async () => void (this.windowIsSecure = false),
      enableAppSwitcherProtection: async () => undefined,
    },
    ExpoLocalAuthentication: {
      getEnrolledLevelAsync: async () => 3,
      authenticateAsync: () => this.secureStore.prompt().then(() => ({ success: true })),
    },
    ExpoLinking: {
      getLinkingURL: () => this.link,
      clearInitialURL: () => void (this.link = null),
    },
    ExpoNetwork: { addListener: this.addListener },
    PhoneSupport: {
      addListener: this.addListener,
      duplicateSecureEntry: this.secureStore.duplicate,
      dataDirectory: () => '/data',
      elapsedMs: () => this.uptime,
      wait: (milliseconds: number) =>
        new Promise<void>((resolve) =>
          this.waits.push({ until: this.uptime + milliseconds, resolve }),
        ),
      keepRunning: async (name: string) => void this.running.add(name),
      letSleep: async (name: string) => void this.running.delete(name),
      dnsServers: () => [],
      isMetered: async () => this.metered,
    },
  };
}
