import { printedRegion } from '../detection/printedRegion.ts';
import { decodeGrey } from '../image/decodeGrey.ts';
import { buildPyramid } from '../image/pyramid.ts';
import { drawRegion, type View } from '../image/view.ts';
import { type Track, yAt } from '../layout/track.ts';
import { loadDetector } from '../networks/detector.ts';
import { loadRecogniser } from '../networks/recogniser.ts';
import { decodeFrames } from '../strip/decodeFrames.ts';
import { FRAME_WIDTH } from '../strip/spaceStrokes.ts';
import { type Extent, prepareStrip, STRIP_HEIGHT } from '../strip/prepareStrip.ts';
import type { Box } from '../types.ts';

export type Tasks = Awaited<ReturnType<typeof loadTasks>>;

/** The heavy steps of reading. A network blocks the thread that it runs on. */
export async function loadTasks() {
  const detector = await loadDetector();
  const recogniser = await loadRecogniser(STRIP_HEIGHT);
  return {
    /** Answers once the thread's networks are loaded. */
    ready: () => Promise.resolve(),

    decode: async (jpeg: Buffer) => buildPyramid(await decodeGrey(jpeg)),

    findPrint: (view: View) => Promise.resolve(printedRegion(view)),

    detect: (view: View, region: Box, width: number, height: number) =>
      detector(drawRegion(view, region, width, height)),

    recognise: async (view: View, track: Track, extent: Extent) => {
      const strip = prepareStrip(view, track, extent);
      const placeOf = (frame: number) => {
        const x = strip.pageX[(frame + 0.5) * FRAME_WIDTH]!;
        return { x, y: yAt(track, x) };
      };
      return decodeFrames(await recogniser.run(strip), recogniser.alphabet, placeOf);
    },
  };
}
