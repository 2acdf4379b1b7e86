import { MAX_PHOTO_BYTES } from '@dewprint/core/records';
import { createHash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { normalisePhoto } from './normalisePhoto.ts';

const [WIDTH, HEIGHT] = [96, 64];
/** A grey for each corner, so that any turn or mirroring shows. */
const CORNERS = [40, 110, 180, 255];
const PIXELS = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, at) => {
  const [isRight, isLower] = [at % WIDTH >= WIDTH / 2, at >= (WIDTH * HEIGHT) / 2];
  return CORNERS[2 * Number(isLower) + Number(isRight)];
});
const raw = (pixels, channels) =>
  sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels } });
const picture = () => raw(PIXELS, 1);

async function expectThePicture(upload: Buffer, tolerance = 4) {
  const stored = sharp(await normalisePhoto(upload));
  const { exif, icc, xmp, iptc, orientation, ...header } = await stored.metadata();
  expect(header).toMatchObject({ format: 'jpeg', space: 'srgb', width: WIDTH, height: HEIGHT });
  expect([exif, icc, xmp, iptc, orientation].filter(Boolean)).toEqual([]);
  const grey = await stored.greyscale().raw().toBuffer();
  const corners = [0, WIDTH - 1, -WIDTH, -1].map((at) => grey.at(at));
  corners.forEach((value, at) => expect(Math.abs(value - CORNERS[at])).toBeLessThan(tolerance));
}

describe('a stored photo', () => {
  it.each([
    ['JPEG', () => picture().jpeg()],
    ['progressive grey JPEG', () => picture().toColourspace('b-w').jpeg({ progressive: true })],
    ['wide-gamut JPEG', () => picture().withIccProfile('p3').jpeg()],
    ['PNG', () => picture().png()],
    ['16-bit PNG', () => picture().toColourspace('rgb16').png()],
    ['WebP', () => picture().webp()],
    [
      'black ink on a transparent PNG',
      () => raw(Uint8Array.from([...PIXELS].flatMap((grey) => [0, 255 - grey])), 2).png(),
    ],
    [
      'JPEG with a location',
      () =>
        picture()
          .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
          .jpeg(),
    ],
  ])('is the same from %s', async (_, make) => {
    await expectThePicture(await make().toBuffer());
  });

  it('is nearly the same from CMYK', async () => {
    await expectThePicture(await picture().toColourspace('cmyk').jpeg().toBuffer(), 30);
  });

  it.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 90, true],
    [6, 270, false],
    [7, 270, true],
    [8, 90, false],
  ])('is upright from EXIF orientation %i', async (orientation, turn, isMirrored) => {
    const turned = await picture().rotate(turn).png().toBuffer();
    await expectThePicture(
      await sharp(turned).flop(isMirrored).withMetadata({ orientation }).jpeg().toBuffer(),
    );
  });

  it('is shrunk to 2048 pixels', async () => {
    const stored = await normalisePhoto(await picture().resize(4096, 400).jpeg().toBuffer());
    expect(await sharp(stored).metadata()).toMatchObject({ width: 2048, height: 200 });
  });

  it('stays under 4 MB even where it is all speckle', async () => {
    const random = createHash('shake128', { outputLength: 2048 * 2048 * 3 })
      .digest()
      .map((byte) => (byte % 2) * 255);
    const speckle = sharp(random, { raw: { width: 2048, height: 2048, channels: 3 } });
    const upload = await speckle.png({ compressionLevel: 3 }).toBuffer();
    expect((await normalisePhoto(upload)).length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  });
});

describe('an upload is refused', () => {
  const cutShort = (bytes: Buffer) => bytes.subarray(0, bytes.length * 0.7);
  const large = () => picture().resize(960, 640);

  async function pngClaiming(width: number, height: number) {
    const png = await picture().png().toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  it.each([
    ['empty', 'invalid_photo', /empty/, () => Buffer.alloc(0)],
    ['text', 'invalid_photo', /not a JPEG/, () => Buffer.from('Aqua, Glycerin')],
    [
      'an SVG',
      'invalid_photo',
      /not a JPEG/,
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a GIF', 'invalid_photo', /not a JPEG/, () => picture().gif().toBuffer()],
    [
      'a JPEG cut short',
      'invalid_photo',
      /damaged/,
      () => large().jpeg().toBuffer().then(cutShort),
    ],
    ['a PNG cut short', 'invalid_photo', /damaged/, () => large().png().toBuffer().then(cutShort)],
    ['over 4 MB', 'too_large', /4 MB/, () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ['just over 50 megapixels', 'too_large', /50 megapixels/, () => pngClaiming(10_000, 5001)],
    ['vast', 'too_large', /50 megapixels/, () => pngClaiming(60_000, 60_000)],
  ])('when it is %s', async (_, code, message, make) => {
    await expect(normalisePhoto(await make())).rejects.toMatchObject({
      code,
      message: expect.stringMatching(message),
    });
  });
});
