import { expect, it } from 'vitest';
import { readSettings } from './settings.ts';

const LEAST = {
  DATABASE_URL: 'postgres://dewprint:hunter2@127.0.0.1/dewprint',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Dewprint <hello@dewprint.test>',
  IMAGE_DIR: 'images',
};

it('fills in defaults, also for empty variables', () => {
  expect(readSettings({ ...LEAST, PORT: '', S3_BUCKET: '' })).toMatchObject({
    ROLE: 'all',
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

it('names every missing setting at once', () => {
  expect(() => readSettings({})).toThrow(new RegExp(Object.keys(LEAST).join('.*'), 's'));
});

it.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535'],
  [{ ROLE: 'both' }, 'ROLE must be one of all, api, worker'],
  [{ SECRET_KEY: 'hunter2' }, 'SECRET_KEY must have at least 32 characters'],
  [{ DATABASE_URL: 'mysql://dewprint:hunter2@127.0.0.1' }, 'DATABASE_URL must be an address'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_CERT_FILE, TLS_KEY_FILE must be set together'],
  [{ S3_BUCKET: 'photos' }, 'Exactly one of IMAGE_DIR and S3_BUCKET'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list'],
  [{ TRUSTED_PROXIES: '1' }, 'TRUSTED_PROXIES must list'],
])('refuses %o without repeating a secret', (change, message) => {
  const read = () => readSettings({ ...LEAST, ...change });
  expect(read).toThrow(message);
  expect(read).not.toThrow('hunter2');
});
