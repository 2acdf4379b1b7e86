import { randomUUID } from 'node:crypto';
import { MAX_JOURNAL_PHOTOS, PHOTO_LIMIT_REACHED } from '@dewprint/core/insights';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { blankPhoto, photoForm, startTestServer, type TestServer } from './support/index.ts';

const photo = await blankPhoto();
let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** A free account with an entry that lists two photos, neither uploaded yet. */
async function startEntry() {
  const account = await server.createAccount();
  const path = `/journal/${randomUUID()}`;
  const photoIds = [randomUUID(), randomUUID()];
  const list = (listed: string[], minute: number) => {
    const stamp = `2020-01-01T00:0${minute}:00Z`;
    const entry = { kind: 'goodDay', date: '2020-01-01', createdAt: stamp, updatedAt: stamp };
    return account.put(path, { ...entry, photoIds: listed });
  };
  await list(photoIds, 1);
  return {
    account,
    path,
    photoIds,
    list,
    upload: (id: string, photos = [photo]) =>
      account.put(`${path}/photos/${id}`, photoForm(photos)),
    download: (id: string) => account.get(`${path}/photos/${id}`),
    async storedCount() {
      await server.sweep();
      return (await server.imageKeys()).filter((key) => key.includes(account.id)).length;
    },
  };
}

it('stores a photo once, however often it is sent, and without its location', async () => {
  const { photoIds, upload, download, storedCount } = await startEntry();
  const located = await sharp(photo)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  const replies = await Promise.all([1, 2, 3].map(() => upload(photoIds[0], [located])));
  expect(replies.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(await storedCount()).toBe(1);
  const { format, exif } = await sharp((await download(photoIds[0])).body).metadata();
  expect([format, exif]).toEqual(['jpeg', undefined]);
});

it('refuses a photo that the entry does not list, a missing one and a non-photo', async () => {
  const { photoIds, upload, download, storedCount } = await startEntry();
  expect((await upload(randomUUID())).status).toBe(404);
  expect((await upload(photoIds[0], [])).status).toBe(400);
  expect((await upload(photoIds[0], [Buffer.from('text')])).status).toBe(400);
  expect((await download(photoIds[0])).status).toBe(404);
  expect(await storedCount()).toBe(0);
});

it('erases photos with an edit that drops them and with the entry, but not for a stale edit', async () => {
  const { account, path, photoIds, list, upload, download, storedCount } = await startEntry();
  await Promise.all(photoIds.map((id) => upload(id)));
  await list([], 0);
  expect(await storedCount()).toBe(2);

  await list([photoIds[1]], 2);
  const replies = await Promise.all(photoIds.map(download));
  expect(replies.map(({ status }) => status)).toEqual([404, 200]);
  expect(await storedCount()).toBe(1);

  await account.delete(path);
  expect((await upload(photoIds[1])).status).toBe(404);
  expect(await storedCount()).toBe(0);
});

it('holds an account to its limit, also for uploads that arrive together', async () => {
  const { account, photoIds, upload } = await startEntry();
  await server.query(
    `insert into journal_photos (user_id, entry_id, photo_id, image_key)
     select $1, gen_random_uuid(), gen_random_uuid(), 'older' from generate_series(2, $2::int)`,
    [account.id, MAX_JOURNAL_PHOTOS],
  );
  const replies = await Promise.all(photoIds.map((id) => upload(id)));
  expect(replies.toSorted((a, b) => a.status - b.status)).toMatchObject([
    { status: 204 },
    { status: 413, body: { message: PHOTO_LIMIT_REACHED } },
  ]);
});
