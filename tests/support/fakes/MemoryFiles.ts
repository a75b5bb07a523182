import {
  type Files,
  type OutgoingFile,
  type PickOptions,
  readWithin,
} from '../../../src/services/files/Files';

export class MemoryFiles implements Files {
  /** What the user picks next. With nothing here, they cancel. */
  toPick: Uint8Array[] = [];
  /** What waits for the app that the user chose in the share sheet. */
  shared: OutgoingFile | null = null;

  pick({ maxBytes, multiple }: PickOptions) {
    const picked = this.toPick.splice(0).slice(0, multiple ? undefined : 1);
    return Promise.all(
      picked.map((bytes) => readWithin(maxBytes, { size: bytes.length, bytes: async () => bytes })),
    );
  }

  async share(file: OutgoingFile) {
    this.shared = file;
  }

  async forgetCopies() {
    this.shared = null;
  }
}
