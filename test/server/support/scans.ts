import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isInProgress } from '@dewprint/core/records';
import type { ScanWithReport } from '@dewprint/core/report';
import sharp from 'sharp';
import { photoForm, type Client } from './client.ts';

export const LABEL_TEXT = 'Ingredients: Aqua, Glycerin, Niacinamide, Panthenol, Parfum';

/** Resolves to the first truthy result of `check`. */
export async function until<Result>(
  check: () => Result | Promise<Result>,
  { timeout = 45_000, interval = 20 } = {},
) {
  const deadline = Date.now() + timeout;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Still waiting for ${check}`);
    await sleep(interval);
  }
}

/** A small JPEG with no text, unlike any other. */
export function blankPhoto(): Promise<Buffer> {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  const create = { width: randomInt(300, 400), height: 200, channels: 3, background } as const;
  return sharp({ create }).jpeg().toBuffer();
}

export const uploadScan = (client: Client, photos: Buffer[], id: string = randomUUID()) =>
  client.post('/scans', photoForm(photos, { id }));

/** Polls a scan until it is ready or has failed. */
export const finishedScan = (
  client: Client,
  id: string,
  interval?: number,
): Promise<ScanWithReport> =>
  until(
    async () => {
      const { body } = await client.get(`/scans/${id}`);
      return !isInProgress(body) && body;
    },
    { interval },
  );

/** A ready scan, made without the reader. */
export async function typedScan(client: Client, labelText = LABEL_TEXT): Promise<ScanWithReport> {
  const { status, body } = await client.post('/scans', { id: randomUUID(), labelText });
  if (status !== 200) throw new Error(body.message);
  return finishedScan(client, body.id);
}
