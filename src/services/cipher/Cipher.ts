/** AES-256-GCM. Sealed text is base64 of a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encrypt(key: Uint8Array, text: string, context: string): Promise<string>;
  /** Rejects unless the key, the context and every sealed byte are as they were. */
  decrypt(key: Uint8Array, sealed: string, context: string): Promise<string>;
}
