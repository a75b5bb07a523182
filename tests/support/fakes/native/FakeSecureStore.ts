/** How Android's keystore can answer one call: as if it had no such key, with another key, or by throwing. */
export type KeystoreFault = 'missing' | 'wrongKey' | 'throws';

interface Options {
  keychainService?: string;
  requireAuthentication?: boolean;
}

interface Entry {
  name: string;
  alias: string;
  key: number;
  value: string;
}

const never = () => new Promise<never>(() => {});
const aliasOf = (options: Options) => options.keychainService ?? 'key_v1';

/**
 * The native half of expo-secure-store on Android, after its SecureStoreModule.kt: one file of
 * entries, which a process reads once, and a keystore that holds a key for each alias.
 */
export class FakeSecureStore {
  diskFull = false;
  /** Asked at each call that needs the keystore. */
  fault: () => KeystoreFault | undefined = () => undefined;
  /** Asked before each step that changes or reads anything. True ends the process there. */
  killedNow = () => false;
  /** The system's biometric prompt. */
  prompt: () => Promise<void> = async () => undefined;

  private readonly keys = new Map<string, number>();
  private keysMade = 0;
  private disk = new Map<string, Entry>();
  private memory = new Map<string, Entry>();
  private process = { alive: true };

  /** Ends the app's process. Its calls never answer, and what it had not saved is gone. */
  restart() {
    this.process.alive = false;
    this.process = { alive: true };
    this.memory = new Map(this.disk);
  }

  /** The entries of this name that a new process could open. */
  stored(name: string) {
    return this.readable(this.disk).filter((entry) => entry.name === name);
  }

  /** Loses this alias's key for good. */
  loseKey(alias: string) {
    this.keys.delete(alias);
  }

  /** As SecureEntries.kt. */
  duplicate = async (service: string | null, name: string, newName: string) => {
    await this.step();
    const alias = aliasOf({ keychainService: service ?? undefined });
    const entry = this.memory.get(`${alias}-${name}`);
    if (!entry) return false;
    this.memory.set(`${alias}-${newName}`, { ...entry, name: newName });
    this.commit();
    return true;
  };

  /** Every value that a new process could open, under any name. */
  values() {
    return this.readable(this.disk).map(({ value }) => value);
  }

  readonly module = {
    getValueWithKeyAsync: async (name: string, options: Options) => {
      await this.step();
      const alias = aliasOf(options);
      const entry = this.memory.get(`${alias}-${name}`);
      if (!entry) return null;
      const fault = this.fault();
      if (fault === 'throws') throw new Error('DecryptException');
      if (options.requireAuthentication) await this.prompt();
      if (!fault && this.keys.get(alias) === entry.key) return entry.value;
      this.delete(name, alias);
      return null;
    },

    setValueWithKeyAsync: async (value: string, name: string, options: Options) => {
      await this.step();
      const alias = aliasOf(options);
      const fault = this.fault();
      if (fault === 'throws') throw new Error('EncryptException');
      if (fault === 'missing' || !this.keys.has(alias)) this.keys.set(alias, ++this.keysMade);
      if (options.requireAuthentication) await this.prompt();
      await this.step();
      const key = fault === 'wrongKey' ? 0 : this.keys.get(alias)!;
      this.memory.set(`${alias}-${name}`, { name, alias, key, value });
      // The library drops the result.
      this.commit();
    },

    deleteValueWithKeyAsync: async (name: string, options: Options) => {
      await this.step();
      this.delete(name, aliasOf(options));
    },
  };

  private async step() {
    const { process } = this;
    if (process.alive && this.killedNow()) process.alive = false;
    await undefined;
    if (!process.alive) await never();
  }

  private delete(name: string, alias: string) {
    this.memory.delete(`${alias}-${name}`);
    if (!this.commit()) throw new Error('DeleteException');
  }

  /** As SharedPreferences: it writes only if the file is behind, and then all of it. */
  private commit() {
    const { disk, memory } = this;
    const isSaved = disk.size === memory.size && [...memory].every(([id, e]) => disk.get(id) === e);
    if (!isSaved && this.diskFull) return false;
    this.disk = new Map(memory);
    return true;
  }

  private readable(file: Map<string, Entry>) {
    return [...file.values()].filter(({ alias, key }) => this.keys.get(alias) === key);
  }
}
