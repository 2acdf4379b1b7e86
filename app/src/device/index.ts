import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import { createHttpApi } from '#app/api/httpApi.ts';
import type { Services } from '#app/services/index.ts';
import { createBilling } from './billing.ts';
import { MomentPicker } from './MomentPicker.tsx';
import { watchNetwork } from './network.ts';
import { photoEditing } from './photoEditing.ts';
import { photoFolder } from './photoFolder.ts';
import { pickFromLibrary, recoverPick, takeWithSystemCamera } from './photoPicking.ts';
import { createReminders } from './reminders.ts';
import { secrets } from './secrets.ts';
import { createSharing } from './sharing.ts';
import { storage } from './storage.ts';

/** React Native's FormData streams a file from its address, where the web's takes a Blob. */
const attachPhoto = (form: FormData, field: string, uri: string) =>
  form.append(field, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);

export const createDeviceServices = (baseUrl: string): Services => ({
  connectApi: (credentials) => createHttpApi({ baseUrl, attachPhoto }, credentials),
  secrets,
  storage,
  network: watchNetwork(),
  photos: {
    pickFromLibrary,
    takeWithSystemCamera,
    recoverPick,
    ...photoEditing((uri) => new File(uri).size),
  },
  photoFolder,
  reminders: createReminders(),
  billing: createBilling(),
  sharing: createSharing(),
  MomentPicker,
  openSettings: () => void Linking.openSettings(),
  newId: randomUUID,
  now: () => new Date(),
});
