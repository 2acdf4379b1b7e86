import { randomUUID } from 'node:crypto';
import { UNREADABLE_LABEL } from '@dewprint/core/records';
import { scanWithReportSchema } from '@dewprint/core/report';
import { parseLabelText } from '@dewprint/server/domain/label/index.ts';
import { Refusal } from '@dewprint/server/global/refusal.ts';
import { DAY, MINUTE } from '@dewprint/server/global/time.ts';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  blankPhoto,
  createScriptedReader,
  finishedScan,
  LABEL_TEXT,
  photoForm,
  startTestServer,
  typedScan,
  uploadScan,
  type TestAccount,
  type TestServer,
} from './support/index.ts';

const UNREADABLE = { found: false, tip: 'Hold the phone still' } as const;
const labelReader = createScriptedReader();
let server: TestServer;
let user: TestAccount;

beforeAll(async () => {
  const settings = { LOG_LEVEL: 'silent' };
  server = await startTestServer({ worker: true, services: { labelReader }, settings });
});
beforeEach(async () => {
  user = await server.createAccount({ pro: true });
});
afterAll(() => server.stop());

const scansLeft = async () => (await user.get('/me')).body.scansLeft;
const current = async (id: string) => (await user.get(`/scans/${id}`)).body;
const upload = async () => (await uploadScan(user, [await blankPhoto()])).body.id;
const photoScan = async () => finishedScan(user, await upload());
const addPhoto = async (id: string, photo?: Buffer) =>
  user.post(`/scans/${id}/photos`, photoForm([photo ?? (await blankPhoto())]));

async function storedImages() {
  await server.sweep();
  return (await server.imageKeys()).filter((key) => key.startsWith(user.id));
}

const useScans = (count: number) =>
  server.query(
    'insert into scan_ledger select gen_random_uuid(), $1, $2 from generate_series(1, $3)',
    [user.id, server.services.now(), count],
  );

describe('a photo scan', () => {
  it('moves through its stages to a report, a photo and a thumbnail', async () => {
    const held = labelReader.holdNext();
    const id = randomUUID();
    const accepted = await uploadScan(user, [await blankPhoto(), await blankPhoto()], id);
    expect(accepted.body).toEqual({ id, status: 'uploading' });
    const reading = await held;
    expect(await current(id)).toMatchObject({ status: 'processing', stage: 'reading' });

    reading.finish();
    const scan = scanWithReportSchema.parse(await finishedScan(user, id));
    expect(scan).toMatchObject({ status: 'ready', stage: null, photoCount: 2 });
    expect(scan.summary.ingredients).toContain('Niacinamide');
    expect(await scansLeft()).toBe(59);

    const photo = await user.get(`/scans/${id}/photos/1`);
    expect(photo.headers.get('content-type')).toBe('image/jpeg');
    expect(photo.headers.get('cache-control')).toBe('no-store');
    expect((await user.get(`/scans/${id}/photos/2`)).status).toBe(404);
    const thumbnail = await user.get(`/scans/${id}/thumbnail`);
    expect(await sharp(thumbnail.body).metadata()).toMatchObject({ width: 256, height: 256 });
  });

  it('is made once, however often and however soon it is sent again', async () => {
    const [id, photo] = [randomUUID(), await blankPhoto()];
    const replies = await Promise.all([1, 2, 3].map(() => uploadScan(user, [photo], id)));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    const scan = await finishedScan(user, id);
    const again = await uploadScan(user, [await blankPhoto()], id.toUpperCase());
    expect(again.body).toEqual({ id, status: 'ready' });
    expect(await current(id)).toEqual(scan);
    expect(await scansLeft()).toBe(59);
    expect(await storedImages()).toEqual([scan.imageKey]);
  });

  it('is free when it fails, and counts again when retried', async () => {
    labelReader.answerNext(UNREADABLE);
    const { id, ...failed } = await photoScan();
    expect(failed).toMatchObject({
      status: 'failed',
      failReason: UNREADABLE_LABEL,
      failTip: UNREADABLE.tip,
    });
    expect(await scansLeft()).toBe(60);
    expect((await user.post(`/scans/${id}/rebuild`)).status).toBe(409);

    await Promise.all([1, 2].map(() => user.post(`/scans/${id}/retry`)));
    expect(await finishedScan(user, id)).toMatchObject({ status: 'ready', failReason: null });
    expect(await scansLeft()).toBe(59);
  });

  it('leaves nothing when deleted, still counts, and cannot come back', async () => {
    const { id } = await photoScan();
    expect((await user.delete(`/scans/${id}`)).status).toBe(204);
    expect((await user.delete(`/scans/${id}`)).status).toBe(204);
    expect((await uploadScan(user, [await blankPhoto()], id)).status).toBe(409);
    expect((await user.get(`/scans/${id}`)).status).toBe(404);
    expect(await storedImages()).toEqual([]);
    expect(await scansLeft()).toBe(59);
    const rows = await server.query('select * from scans where id = $1', [id]);
    expect(JSON.stringify(rows)).not.toMatch(/niacinamide/i);
  });
});

describe('a typed list', () => {
  it('is ready at once, once', async () => {
    const request = { id: randomUUID(), labelText: LABEL_TEXT };
    const replies = await Promise.all([1, 2].map(() => user.post('/scans', request)));
    for (const { body } of replies) expect(body).toEqual({ id: request.id, status: 'ready' });
    expect(await current(request.id)).toMatchObject({ imageKey: null, photoCount: 0 });
    expect(await scansLeft()).toBe(59);
  });

  it('is refused at no cost when it holds no ingredients', async () => {
    const labelText = 'Apply to damp skin every morning and rinse well.';
    expect((await user.post('/scans', { id: randomUUID(), labelText })).status).toBe(400);
    expect(await scansLeft()).toBe(60);
  });
});

describe('Pro and the scan limit', () => {
  it('leave a lapsed subscriber every past report, and nothing new', async () => {
    const { id } = await photoScan();
    await server.query('update users set pro_until = created_at where id = $1', [user.id]);
    expect((await uploadScan(user, [await blankPhoto()])).status).toBe(402);
    expect((await user.post(`/scans/${id}/rebuild`)).status).toBe(402);
    expect((await addPhoto(id)).status).toBe(402);
    expect((await current(id)).report.subScores).toHaveLength(7);
  });

  it('hold exactly under parallel uploads, and say when there is room again', async () => {
    labelReader.answerNext(UNREADABLE);
    const failed = await photoScan();
    await useScans(57);
    server.advanceClock(10 * DAY);
    const photo = await blankPhoto();
    const replies = await Promise.all(Array.from({ length: 10 }, () => uploadScan(user, [photo])));
    const accepted = replies.filter(({ status }) => status === 200);
    const refused = replies.filter(({ status }) => status === 429);
    expect([accepted.length, refused.length]).toEqual([3, 7]);
    const wait = Date.parse(refused[0].body.resetAt) - server.services.now().getTime();
    expect(wait / DAY).toBeCloseTo(20);

    expect((await uploadScan(user, [photo], accepted[0].body.id)).status).toBe(200);
    expect((await user.post(`/scans/${failed.id}/retry`)).body.code).toBe('scan_limit');
    await server.idle();
    expect((await user.post(`/scans/${accepted[0].body.id}/rebuild`)).status).toBe(200);
    server.advanceClock(wait);
    expect(await scansLeft()).toBe(57);
    expect(await storedImages()).toHaveLength([...accepted, failed].length);
  });
});

describe('cancelling', () => {
  it('removes a new scan and releases it, though its reading ends later', async () => {
    const held = labelReader.holdNext();
    const id = await upload();
    const reading = await held;
    expect((await user.post(`/scans/${id}/cancel`)).status).toBe(204);
    reading.finish();
    await server.idle();
    expect((await user.get(`/scans/${id}`)).status).toBe(404);
    expect(await scansLeft()).toBe(60);
    expect(await storedImages()).toEqual([]);
  });

  it('stops an upload that it has overtaken', async () => {
    const id = randomUUID();
    expect((await user.post(`/scans/${id}/cancel`)).status).toBe(204);
    expect((await uploadScan(user, [await blankPhoto()], id)).status).toBe(409);
    expect(await scansLeft()).toBe(60);
  });

  it('does nothing to a finished scan, and frees no deleted one', async () => {
    const scan = await photoScan();
    await user.post(`/scans/${scan.id}/cancel`);
    expect(await current(scan.id)).toEqual(scan);
    await user.delete(`/scans/${scan.id}`);
    await user.post(`/scans/${scan.id}/cancel`);
    expect(await scansLeft()).toBe(59);
  });
});

describe('adding a photo', () => {
  it('reads again at no cost, and keeps all that the user has told us', async () => {
    const { id, summary } = await photoScan();
    server.advanceClock(MINUTE);
    const updatedAt = server.services.now().toISOString();
    await user.put(`/scans/${id}`, { productName: 'My serum', updatedAt });
    await user.post(`/scans/${id}/rebuild`, { category: 'treatment', container: 'airless' });
    const ingredients = summary.ingredients.toSpliced(2, 0, 'Lanolin');
    const rebuilt = await user.post(`/scans/${id}/rebuild`, { ingredients });
    const told = {
      productName: 'My serum',
      category: 'treatment',
      report: { container: 'airless' },
    };
    expect(rebuilt.body).toMatchObject({ ...told, summary: { ingredients } });

    labelReader.answerNext(parseLabelText(`Night Cream\n${LABEL_TEXT}, Linalool`));
    await addPhoto(id);
    expect(await finishedScan(user, id)).toMatchObject({
      ...told,
      photoCount: 2,
      summary: { ingredients: [...ingredients, 'Linalool'] },
    });
    expect(await scansLeft()).toBe(59);
  });

  it.each(['fails', 'is cancelled'])('keeps the old report when the reading %s', async (end) => {
    const { id, report, imageKey } = await photoScan();
    const held = labelReader.holdNext();
    await addPhoto(id);
    const reading = await held;
    expect((await current(id)).report).toEqual(report);
    if (end === 'is cancelled') await user.post(`/scans/${id}/cancel`);
    reading.finish(UNREADABLE);
    await server.idle();
    const failTip = end === 'fails' ? UNREADABLE.tip : null;
    expect(await current(id)).toMatchObject({ status: 'ready', photoCount: 1, report, failTip });
    expect(await storedImages()).toEqual([imageKey]);
    expect(await scansLeft()).toBe(59);
  });

  it('overtakes a reading that is under way', async () => {
    const held = labelReader.holdNext();
    const id = await upload();
    const overtaken = await held;
    await addPhoto(id);
    overtaken.finish(UNREADABLE);
    expect(await finishedScan(user, id)).toMatchObject({ status: 'ready', photoCount: 2 });
  });

  it('ignores a repeat and refuses a fifth', async () => {
    const photos = await Promise.all([1, 2, 3, 4].map(blankPhoto));
    const { id } = await finishedScan(user, (await uploadScan(user, photos)).body.id);
    expect((await addPhoto(id, photos[3])).body).toEqual({ id, status: 'ready' });
    expect((await addPhoto(id)).body.message).toBe('A scan can have at most 4 photos');
    expect(await storedImages()).toHaveLength(4);
  });
});

describe('a fault', () => {
  async function crash(held: ReturnType<typeof labelReader.holdNext>) {
    (await held).crash(new Error('The reader has crashed'));
    await server.idle();
    server.advanceClock(MINUTE);
    await server.sweep();
  }

  it('in the reader is followed by another attempt', async () => {
    const held = labelReader.holdNext();
    const id = await upload();
    await crash(held);
    expect((await finishedScan(user, id)).status).toBe('ready');
    expect(await scansLeft()).toBe(59);
  });

  it('that recurs fails the scan after three attempts, at no cost', async () => {
    const attempts = [1, 2, 3].map(() => labelReader.holdNext());
    const id = await upload();
    for (const held of attempts) await crash(held);
    expect(await finishedScan(user, id)).toMatchObject({
      status: 'failed',
      failReason: 'We could not finish reading this label',
    });
    expect(await scansLeft()).toBe(60);
  });

  it('in the image store refuses the upload and orphans nothing', async () => {
    vi.spyOn(server.services.images, 'put').mockRejectedValueOnce(new Refusal('unavailable'));
    const [id, photos] = [randomUUID(), [await blankPhoto(), await blankPhoto()]];
    expect((await uploadScan(user, photos, id)).status).toBe(503);
    expect(await scansLeft()).toBe(60);
    await uploadScan(user, photos, id);
    expect((await finishedScan(user, id)).status).toBe('ready');
    server.advanceClock(MINUTE);
    expect(await storedImages()).toHaveLength(2);
  });
});

it('keeps a typed list’s ingredients and title when a photo is added', async () => {
  const { id } = await typedScan(
    user,
    'Night Balm\nIngredients: Aqua, Lanolin, Glycerin, Panthenol...',
  );
  await addPhoto(id);
  const { productName, summary } = await finishedScan(user, id);
  expect(productName).toBe('Night Balm');
  expect(summary.ingredients.join(', ')).toBe(
    'Aqua, Lanolin, Glycerin, Niacinamide, Panthenol, Parfum',
  );
});
