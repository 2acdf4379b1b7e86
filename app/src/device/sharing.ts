import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '#app/services/index.ts';

export function createSharing(): Sharing {
  // The receiving app may read a file after the sheet closes, so it is removed at the next launch.
  const outbox = new Directory(Paths.cache, 'shared');
  if (outbox.exists) outbox.delete();

  return {
    async text(message) {
      await Share.share({ message });
    },
    async file({ name, mimeType, content }) {
      const file = new File(outbox, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
