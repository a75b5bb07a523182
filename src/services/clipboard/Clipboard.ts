export const SECRET_CLIPBOARD_SECONDS = 45;

export interface Clipboard {
  copy(text: string): Promise<void>;
  /** Marked sensitive, kept on this device, and gone after `SECRET_CLIPBOARD_SECONDS`. */
  copySecret(text: string): Promise<void>;
  paste(): Promise<string>;
}
