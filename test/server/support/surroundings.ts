import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from './database.ts';
import { startMailbox } from './mailbox.ts';

/** A fresh database, mailbox and image folder, and the settings that point a server at them. */
export async function createSurroundings({ migrated = true } = {}) {
  const database = await createTestDatabase({ migrated });
  const mailbox = await startMailbox();
  const imageDir = await mkdtemp(join(tmpdir(), 'dewprint-images-'));
  return {
    mailbox,
    environment: {
      PORT: '0',
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '4',
      SECRET_KEY: randomBytes(32).toString('hex'),
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Dewprint <hello@dewprint.test>',
      IMAGE_DIR: imageDir,
      LOG_LEVEL: 'error',
    },
    imageKeys: async () =>
      (await readdir(imageDir, { recursive: true })).filter((path) => path.endsWith('.jpg')),
    async remove() {
      await Promise.all([database.drop(), mailbox.stop(), rm(imageDir, { recursive: true })]);
    },
  };
}
