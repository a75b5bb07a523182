import { incomingLinks } from './incomingLinks';

/** The preview opens a link with `dispatchEvent(new CustomEvent('open-link', { detail: url }))`. */
export function listenForLinks(): void {
  window.addEventListener('open-link', (event) =>
    incomingLinks.put((event as CustomEvent<string>).detail),
  );
}
