import type { Clipboard } from '../../../src/services/clipboard/Clipboard';

export class MemoryClipboard implements Clipboard {
  text = '';
  secret = false;

  async copy(text: string) {
    this.text = text;
    this.secret = false;
  }

  async copySecret(text: string) {
    this.text = text;
    this.secret = true;
  }

  async paste() {
    return this.text;
  }
}
