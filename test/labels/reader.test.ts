import { SAMPLE_LABELS } from '@dewprint/dev/samples/labels.ts';
import { renderLabel } from '@dewprint/dev/samples/renderLabel.ts';
import { guide } from '@dewprint/server/domain/label/index.ts';
import { normalisePhoto } from '@dewprint/server/domain/photo/normalisePhoto.ts';
import { createReader, type Page, type Reader } from '@dewprint/server/domain/reader/index.ts';
import { distance } from 'fastest-levenshtein';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { distort } from './distort.ts';

const { ingredients } = SAMPLE_LABELS.find(({ key }) => key === 'gentleCleanser');
const LIST_ONLY = { productName: '', lines: [], ingredients };
const PAPER = '#f7f3ec';

let reader: Reader;
beforeAll(async () => {
  reader = await createReader();
});
afterAll(() => reader.close());

const read = async (upload: Buffer) => reader.read(await normalisePhoto(upload), guide);
const linesOf = (page: Page) => page.blocks.flatMap(({ lines }) => lines);
const lettersOf = (text: string) =>
  text
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .replaceAll('l', 'i');
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: PAPER } });

function expectText(page: Page, printed = `Ingredients: ${ingredients}`) {
  const text = linesOf(page)
    .map((line) => line.text)
    .join('\n');
  expect(distance(lettersOf(text), lettersOf(printed)), text).toBeLessThanOrEqual(
    printed.length / 100,
  );
}

it('turns the runtime’s telemetry off where native code sees the setting', () => {
  expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1');
});

it.each([
  [['cylinder', 'glare']],
  [['narrow', 'noise']],
  [['lightOnDark', 'tilt', 'blur']],
  [['cylinder', 'turn']],
])('reads the letters in order despite %j', async (names) => {
  expectText(await read(await distort(await renderLabel(LIST_ONLY), names, 1)));
});

it('reads print that circles a lid', async () => {
  expectText(
    await read(await distort(await renderLabel(LIST_ONLY, { width: 1900 }), ['roundLid'], 1)),
  );
});

it.each([90, 180, 270])('reads a photo turned by %i degrees', async (turn) => {
  const page = await read(
    await sharp(await renderLabel(LIST_ONLY))
      .rotate(turn)
      .toBuffer(),
  );
  expect(page.turn).toBe(turn);
  expectText(page);
});

it.each([
  ['WebP', (image) => image.webp()],
  ['a half-transparent PNG', (image) => image.ensureAlpha(0.5).png()],
  ['CMYK', (image) => image.toColourspace('cmyk')],
])('reads %s alike', async (_, convert) => {
  expectText(await read(await convert(sharp(await renderLabel(LIST_ONLY))).toBuffer()));
});

it('finds tiny print in a large photo', async () => {
  const input = await renderLabel(LIST_ONLY, { width: 400, fontSize: 13 });
  expectText(
    await read(
      await blank(2048, 1536)
        .composite([{ input, left: 1300, top: 900 }])
        .jpeg({ quality: 90 })
        .toBuffer(),
    ),
  );
});

it('reads close columns one after the other', async () => {
  const label = await renderLabel(LIST_ONLY, { width: 720 });
  const { data: input, info } = await sharp(label).trim().toBuffer({ resolveWithObject: true });
  const columns = [50, 50 + info.width + 30].map((left) => ({ input, left, top: 50 }));
  const page = await read(
    await blank(1250, info.height + 100)
      .composite(columns)
      .jpeg()
      .toBuffer(),
  );
  expectText(page, `Ingredients: ${ingredients}`.repeat(2));
});

it('reads the name, in larger print, and the claims', async () => {
  const label = { productName: 'Milk Cleanser', lines: ['For sensitive skin.'], ingredients };
  const page = await read(await renderLabel(label));
  const [name, claim] = linesOf(page);
  expectText(page, `Milk Cleanser For sensitive skin. Ingredients: ${ingredients}`);
  expect(name.height).toBeGreaterThan(1.3 * claim.height);
});

it.each([
  [1, 1],
  [2048, 2],
  [300, 400],
])('finds nothing on a blank photo of %i by %i', async (width, height) => {
  expect(await read(await blank(width, height).png().toBuffer())).toMatchObject({
    blocks: [],
    sharpness: 0,
  });
});
