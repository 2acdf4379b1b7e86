import fc from 'fast-check';
import { expect, it } from 'vitest';
import { cropOf, dragFrame, shrinkOf, turnFrame, WHOLE_FRAME } from './frames.ts';

it('keeps the crop inside the photo, in whole pixels, after any drags', () => {
  const distance = fc.double({ min: -2, max: 2, noNaN: true });
  const edges = fc.constantFrom(
    [],
    ['top', 'left'],
    ['top', 'right'],
    ['bottom', 'left'],
    ['bottom', 'right'],
  );
  const side = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(
      fc.array(fc.tuple(edges, distance, distance)),
      side,
      side,
      (drags, width, height) => {
        const frame = drags.reduce((current, drag) => dragFrame(current, ...drag), WHOLE_FRAME);
        const crop = cropOf(frame, { width, height });
        expect(Object.values(crop).every((value) => Number.isInteger(value) && value >= 0)).toBe(
          true,
        );
        expect(crop.width * crop.height).toBeGreaterThan(0);
        expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
        expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
      },
    ),
    { seed: 1 },
  );
});

it('shrinks the long edge only, and never enlarges', () => {
  expect(shrinkOf({ width: 3000, height: 4000 })).toEqual({ height: 2048 });
  expect(shrinkOf({ width: 4000, height: 900 })).toEqual({ width: 2048 });
  expect(shrinkOf({ width: 2048, height: 900 })).toBeNull();
});

it('turns the frame with the photo', () => {
  expect(turnFrame({ left: 0, top: 0, right: 0.5, bottom: 0.25 })).toEqual({
    left: 0.75,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});
