import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '#app/services/index.ts';
import { scratchFile } from './scratch.ts';

export const sharing: Sharing = {
  async text(message) {
    await Share.share({ message });
  },

  // The receiving app may read the file after the sheet closes, so it is not removed here.
  async file({ name, mimeType, content }) {
    const file = scratchFile(name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
