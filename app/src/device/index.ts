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
import { clearScratch } from './scratch.ts';
import { secrets } from './secrets.ts';
import { sharing } from './sharing.ts';
import { storage } from './storage.ts';

/** Spares the photo that was being taken, or the file being shared, when Android closed the app. */
const SCRATCH_LIFE_MS = 60 * 60 * 1000;

/** React Native's FormData streams a file from its address, where the web's takes a Blob. */
const attachPhoto = (form: FormData, field: string, uri: string) =>
  form.append(field, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);

export function createDeviceServices(baseUrl: string): Services {
  clearScratch(Date.now() - SCRATCH_LIFE_MS);
  return {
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
    sharing,
    MomentPicker,
    openSettings: () => void Linking.openSettings(),
    newId: randomUUID,
    now: () => new Date(),
  };
}
