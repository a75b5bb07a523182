export interface QrCalls {
  /**
   * Reads one QR code from a JPEG in base64. `text` is null if the picture shows none that can be
   * read. Rejects with `badRequest` what is no JPEG, or has over 6 MiB or 4096×4096 pixels.
   */
  decodeQr(params: { jpeg: string }): Promise<{ text: string | null }>;
}
