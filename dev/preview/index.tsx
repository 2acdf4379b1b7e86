import { App } from '@dewprint/app/app/App.tsx';
import { createHttpApi } from '@dewprint/app/api/httpApi.ts';
import { watchNetwork } from '@dewprint/app/device/network.ts';
import type { Services } from '@dewprint/app/services/index.ts';
import { createTestBilling } from '@dewprint/test/fake/billing.ts';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import './phoneLayout.css';
import { MomentPicker } from './MomentPicker.tsx';
import { photoFolder } from './photoFolder.ts';
import { attachPhoto, photos } from './photos.ts';
import { createReminders } from './reminders.ts';
import { sharing } from './sharing.ts';
import { secrets, storage } from './storage.ts';
import { showSystemDialog } from './systemDialog.ts';

const services: Services = {
  connectApi: (credentials) =>
    createHttpApi({ baseUrl: location.origin, attachPhoto }, credentials),
  secrets,
  storage,
  network: watchNetwork(),
  photos,
  photoFolder,
  reminders: createReminders(),
  billing: createTestBilling(),
  sharing,
  MomentPicker,
  openSettings: () =>
    void showSystemDialog('System settings', 'A phone opens Dewprint’s page in its settings here.'),
  newId: randomUUID,
  now: () => new Date(),
};

registerRootComponent(() => <App services={services} />);
