import { createLabelReader, type LabelReader } from '#server/domain/scan/labelReader.ts';
import { createStoreVerifiers, type StoreVerifiers } from '#server/domain/subscription/stores.ts';
import { openDatabase, type Database } from './database.ts';
import { createFolderStore } from './images/folderStore.ts';
import type { ImageStore } from './images/imageStore.ts';
import { createLog, type Log } from './log.ts';
import { createMailer, type Mailer } from './mail.ts';
import type { Settings } from './settings.ts';

/** Everything outside the server's own logic. */
export interface Services {
  settings: Settings;
  log: Log;
  db: Database;
  images: ImageStore;
  mailer: Mailer;
  labelReader: LabelReader;
  stores: StoreVerifiers;
  now: () => Date;
}

async function createImageStore(settings: Settings): Promise<ImageStore> {
  if (settings.IMAGE_DIR) return createFolderStore(settings.IMAGE_DIR);
  // The S3 client is slow to load, so only those who use it wait for it.
  const { createS3Store } = await import('./images/s3Store.ts');
  return createS3Store(settings);
}

/** The real services, but for those handed in. Nothing connects until it is used. */
export async function createServices(
  settings: Settings,
  handedIn: Partial<Services> = {},
): Promise<Services> {
  const log = handedIn.log ?? createLog(settings.LOG_LEVEL);
  return {
    settings,
    log,
    db: openDatabase(settings, log),
    images: await createImageStore(settings),
    mailer: createMailer(settings),
    labelReader: createLabelReader(),
    stores: await createStoreVerifiers(settings),
    now: () => new Date(),
    ...handedIn,
  };
}
