import { type Clipboard, SECRET_CLIPBOARD_SECONDS } from './Clipboard';

let timer: ReturnType<typeof setTimeout> | undefined;

async function copy(text: string) {
  await navigator.clipboard.writeText(text);
  clearTimeout(timer);
}

async function clear(secret: string) {
  // A browser lets a page at the clipboard only while it has the focus.
  if (!document.hasFocus())
    await new Promise((go) => addEventListener('focus', go, { once: true }));
  const held = await navigator.clipboard.readText().catch(() => secret);
  if (held === secret) await navigator.clipboard.writeText('');
}

export const deviceClipboard: Clipboard = {
  copy,
  async copySecret(text) {
    await copy(text);
    timer = setTimeout(() => void clear(text), SECRET_CLIPBOARD_SECONDS * 1000);
  },
  paste: () => navigator.clipboard.readText(),
};
