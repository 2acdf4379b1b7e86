import { labelTextOf, SAMPLE_LABELS } from '@dewprint/dev/samples/labels.ts';
import { renderLabel } from '@dewprint/dev/samples/renderLabel.ts';
import { TIPS } from '@dewprint/server/domain/label/advice.ts';
import { parseLabelText, readLabel } from '@dewprint/server/domain/label/index.ts';
import { lettersOf } from '@dewprint/server/domain/label/vocabulary/words.ts';
import { createReader } from '@dewprint/server/domain/reader/index.ts';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { distort } from './distort.ts';

const reader = await createReader();
afterAll(() => reader.close());

const sampleOf = (key) => SAMPLE_LABELS.find((sample) => sample.key === key);
const spellings = ({ label }) => label.ingredients.map(({ name }) => lettersOf(name));
const printedOn = (sample) => spellings(parseLabelText(labelTextOf(sample)));

/** Each side is a share of the photo's width or height. */
async function crop(photo, { left = 0, right = 1, bottom = 1 }) {
  const { width, height } = await sharp(photo).metadata();
  const region = {
    left: Math.floor(left * width),
    top: 0,
    width: Math.floor((right - left) * width),
    height: Math.floor(bottom * height),
  };
  return sharp(photo).extract(region).jpeg().toBuffer();
}

test.each([
  ['foamingWash', 'cleanser', ['cylinder', 'noise']],
  ['niacinamideSerum', 'serum', ['narrow', 'tilt']],
  ['barrierCream', 'moisturizer', ['lightOnDark', 'cylinder']],
  ['drugFactsSunscreen', 'sunscreen', ['turn']],
  ['spotGel', 'treatment', ['glare', 'blur']],
])('reads %s, a %s, through %j', async (key, category, distortions) => {
  const sample = sampleOf(key);
  const outcome = await readLabel(reader, [
    await distort(await renderLabel(sample), distortions, 1),
  ]);
  expect(spellings(outcome)).toEqual(printedOn(sample));
  expect(outcome.label).toMatchObject({ gaps: [], category });
  const hasActives = outcome.label.ingredients.some(
    ({ drugActive, strength }) => drugActive && strength,
  );
  expect(hasActives).toBe(sample.lines.includes('Drug Facts'));
});

test('half of a label is partial, and its other half completes it', async () => {
  const sample = sampleOf('foamingWash');
  const photo = await renderLabel(sample);
  const [left, right] = [await crop(photo, { right: 7 / 12 }), await crop(photo, { left: 5 / 12 })];

  expect(await readLabel(reader, [left])).toMatchObject({ label: { read: 'partial' } });
  const both = await readLabel(reader, [right, left]);
  expect(spellings(both)).toEqual(printedOn(sample));
  expect(both.label).toMatchObject({ gaps: [], productName: sample.productName });
});

test('a list that loses its last rows is partial', async () => {
  const photo = await crop(await renderLabel(sampleOf('foamingWash')), { bottom: 0.78 });
  expect(await readLabel(reader, [photo])).toMatchObject({ label: { read: 'partial' } });
});

test('the name and claims alone are taken for a pack front', async () => {
  const photo = await crop(await renderLabel(sampleOf('niacinamideSerum')), { bottom: 0.42 });
  expect(await readLabel(reader, [photo])).toEqual({ found: false, tip: TIPS.front });
});
