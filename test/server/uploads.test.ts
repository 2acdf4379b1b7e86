import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { MAX_LABEL_TEXT_LENGTH, MAX_PHOTO_BYTES } from '@dewprint/core/records';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  blankPhoto,
  LABEL_TEXT,
  photoForm,
  startTestServer,
  uploadScan,
  type TestAccount,
  type TestServer,
} from './support/index.ts';

let server: TestServer;
let user: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
  user = await server.createAccount({ pro: true });
});
afterAll(() => server.stop());

const photo = await blankPhoto();
const id = randomUUID();

async function sendRaw(body: string, type: string, path = '/scans') {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': type };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

/** A small JPEG whose header claims 8,000 pixels each way. */
function claimingHugeSize(jpeg: Buffer) {
  const forged = Buffer.from(jpeg);
  const frame = forged.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) forged.writeUInt16BE(8000, frame + offset);
  return forged;
}

const sendFiles = (...files: Buffer[]) => uploadScan(user, files);
const sendJson = (body: object) => user.post('/scans', body);

it.each([
  ['an empty file', () => sendFiles(Buffer.alloc(0)), 400, /empty/],
  ['a broken photo', () => sendFiles(photo.subarray(0, -150)), 400, /damaged/],
  ['text', () => sendFiles(Buffer.from('Aqua')), 400, /not a JPEG/],
  [
    'a good photo beside a bad one',
    () => sendFiles(photo, Buffer.from('<svg/>')),
    400,
    /not a JPEG/,
  ],
  ['a file over 4 MB', () => sendFiles(Buffer.alloc(MAX_PHOTO_BYTES + 1)), 413, /4 MB/],
  ['64 megapixels', () => sendFiles(claimingHugeSize(photo)), 413, /50 megapixels/],
  ['five photos', () => sendFiles(...Array(5).fill(photo)), 400, /at most 4 photos/],
  ['no photo', () => sendFiles(), 400, /Add a photo/],
  ['an id that is no UUID', () => uploadScan(user, [photo], '../other'), 400, /UUID/],
  ['a day that never was', () => sendJson({ id, today: '2026-02-30' }), 400, /YYYY-MM-DD/],
  [
    'photos with text',
    () => sendJson(photoForm([photo], { id, labelText: LABEL_TEXT })),
    400,
    /not both/,
  ],
  [
    'too long a list',
    () => sendJson({ id, labelText: 'a'.repeat(MAX_LABEL_TEXT_LENGTH + 1) }),
    400,
    /at most/,
  ],
  ['too much JSON', () => sendJson({ id, labelText: 'a'.repeat(5e6) }), 413, /too large/],
  ['broken JSON', () => sendRaw('{"id":', 'application/json'), 400, /JSON/],
  [
    'a form that is cut short',
    () => sendRaw('--x\r\n', 'multipart/form-data; boundary=x'),
    400,
    /incomplete/,
  ],
  [
    'a broken address',
    () => sendRaw('{}', 'application/json', '/scans/%E0/retry'),
    400,
    /malformed/,
  ],
  ['an unknown address', () => sendRaw('{}', 'application/json', '/scan'), 404, /Not found/],
])('refuses %s, says why and stores nothing', async (_, send, status, message) => {
  expect(await send()).toMatchObject({
    status,
    body: { code: expect.any(String), message: expect.stringMatching(message) },
  });
  expect(await server.query('select from scans where user_id = $1', [user.id])).toEqual([]);
  expect((await server.imageKeys()).join()).not.toContain(user.id);
});

it.each(['jpeg', 'png', 'webp'])(
  'stores a %s as an upright JPEG with no metadata',
  async (format) => {
    const owner = await server.createAccount({ pro: true });
    const sideways = await sharp(photo)
      .resize(3000, 30, { fit: 'fill' })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
      .toFormat(format)
      .toBuffer();
    const { body } = await uploadScan(owner, [sideways]);
    const stored = await sharp((await owner.get(`/scans/${body.id}/photos/0`)).body).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 20, height: 2048 });
    expect(stored.exif).toBeUndefined();
  },
);

it('is not held up by uploads that their sender abandoned', async () => {
  const owner = await server.createAccount({ pro: true });
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'content-type': 'multipart/form-data; boundary=x',
  };
  const abandoned = Array.from({ length: 10 }, () =>
    request(`${server.url}/scans`, { method: 'POST', headers }).on('error', () => {}),
  );
  await Promise.all(abandoned.map((upload) => new Promise((sent) => upload.write('--x', sent))));
  await owner.get('/me');
  for (const upload of abandoned) upload.destroy();
  expect((await uploadScan(owner, [photo])).status).toBe(200);
});
