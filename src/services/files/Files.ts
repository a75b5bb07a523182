import { WalletError } from '../../monero/WalletError';

export interface PickOptions {
  /** For each file. */
  maxBytes: number;
  multiple?: boolean;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The user's own files. Both dialogs count as leaving on Android, so wrap them in `withoutLeaving`. */
export interface Files {
  /**
   * The contents of what the user picks, or nothing if they cancel. No copy stays on disk. There are
   * no names, since Android gives none that can be trusted. Rejects with `fileTooLarge` or
   * `fileUnreadable`.
   */
  pick(options: PickOptions): Promise<Uint8Array[]>;
  /**
   * Opens the share sheet. The system does not tell whether anything took the file, and a copy waits
   * in the app's cache until `forgetCopies`, so never share a secret. Rejects with `fileNotShared`.
   */
  share(file: OutgoingFile): Promise<void>;
  /** Deletes that copy, and any that a kill has left of a picked file or a camera's picture. */
  forgetCopies(): Promise<void>;
}

export const MEGABYTE = 1_000_000;

/** `size` can be 0 where a cloud drive does not know it, so the limit is checked again afterwards. */
export async function readWithin(
  maxBytes: number,
  file: { size: number; bytes(): Promise<Uint8Array> },
): Promise<Uint8Array> {
  const check = (size: number) => {
    if (size > maxBytes) throw new WalletError('fileTooLarge', { limit: maxBytes / MEGABYTE });
  };
  check(file.size);
  const bytes = await file.bytes().catch(() => Promise.reject(new WalletError('fileUnreadable')));
  check(bytes.length);
  return bytes;
}
