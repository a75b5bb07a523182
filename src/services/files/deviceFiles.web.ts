import { type Files, readWithin } from './Files';

let sharedUrl = '';

const forgetCopies = async () => URL.revokeObjectURL(sharedUrl);

/** The browser's file dialog, and a download in place of the share sheet. */
export const deviceFiles: Files = {
  async pick({ maxBytes, multiple = false }) {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
    await new Promise((resolve) => {
      Object.assign(input, { onchange: resolve, oncancel: resolve }).click();
    });
    return Promise.all(Array.from(input.files ?? [], (file) => readWithin(maxBytes, file)));
  },

  async share({ name, mimeType, bytes }) {
    await forgetCopies();
    sharedUrl = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: sharedUrl, download: name }).click();
  },

  forgetCopies,
};
