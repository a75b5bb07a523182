import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { WalletError } from '../../monero/WalletError';
import { type Files, readWithin } from './Files';

const outbox = () => new Directory(Paths.cache, 'shared');

function emptyOutbox() {
  if (outbox().exists) outbox().delete();
}

async function forgetCopies() {
  emptyOutbox();
  // The camera's last picture can show a wallet's QR code.
  const pictures = new Directory(Paths.cache, 'Camera');
  if (pictures.exists) pictures.delete();
  if (Platform.OS !== 'ios') return;
  // The picker's copies stand in `tmp/<bundle id>-Inbox`, and a kill can have left one there.
  const temporary = new Directory(Paths.cache, '..', '..', 'tmp');
  for (const entry of temporary.list()) if (entry.name.endsWith('-Inbox')) entry.delete();
}

export const deviceFiles: Files = {
  async pick({ maxBytes, multiple }) {
    const { result } = await (multiple
      ? File.pickFileAsync({ multipleFiles: true })
      : File.pickFileAsync());
    const picked = [result ?? []].flat();
    try {
      return await Promise.all(picked.map((file) => readWithin(maxBytes, file)));
    } finally {
      // iOS hands over a copy. Android hands over the user's own file, which must stay.
      if (Platform.OS === 'ios') picked.forEach((file) => file.delete());
    }
  },

  // Android reports the sheet as done before the chosen app has read the file, so it stays for now.
  async share({ name, mimeType, bytes }) {
    try {
      emptyOutbox();
      const file = new File(outbox(), name);
      file.create({ intermediates: true });
      await file.write(bytes);
      // Given a type, iOS would copy the file under that type's usual extension.
      await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType } : {});
    } catch {
      throw new WalletError('fileNotShared');
    }
  },

  forgetCopies,
};
