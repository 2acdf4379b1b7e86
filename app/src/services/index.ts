import type { ComponentType } from 'react';
import type { Api, Credentials } from '#app/api/Api.ts';
import { requiredContext } from '#app/lib/requiredContext.ts';
import type { Billing } from './billing.ts';
import type { Network } from './network.ts';
import type { PhotoFolder, Photos } from './photos.ts';
import type { Reminders } from './reminders.ts';
import type { Secrets, Storage } from './storage.ts';

export interface Sharing {
  text(text: string): Promise<void>;
  file(file: { name: string; mimeType: string; content: string }): Promise<void>;
}

export interface MomentPickerProps {
  /** For a screen reader; the screen shows its own. */
  label: string;
  mode: 'date' | 'time';
  value: Date;
  latest?: Date;
  onChange: (value: Date) => void;
}

/** Everything that differs between a phone, a browser and a test. */
export interface Services {
  connectApi: (credentials: Credentials) => Api;
  secrets: Secrets;
  storage: Storage;
  network: Network;
  photos: Photos;
  photoFolder: (name: string) => PhotoFolder;
  reminders: Reminders;
  billing: Billing;
  sharing: Sharing;
  /** A compact control that shows the value and opens the platform's picker. */
  MomentPicker: ComponentType<MomentPickerProps>;
  openSettings: () => void;
  newId: () => string;
  now: () => Date;
}

export const [ServicesContext, useServices] = requiredContext<Services>('Services');
