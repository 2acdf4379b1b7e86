import { fileURLToPath } from 'node:url';
import { SAMPLE_LABELS } from '@dewprint/dev/samples/labels.ts';
import { renderLabel } from '@dewprint/dev/samples/renderLabel.ts';
import { runExpo } from '@dewprint/dev/server/expo.ts';
import sharp from 'sharp';

export const PREVIEW_FOLDER = fileURLToPath(new URL('../../../dev/dist', import.meta.url));
export const CAMERA_FEED = `${PREVIEW_FOLDER}/camera.mjpeg`;
/** What Chromium's camera is pointed at. */
export const CAMERA_SAMPLE = SAMPLE_LABELS.find(({ key }) => key === 'roseCream');

export default async function buildPreview() {
  await runExpo('dev', ['export', '--platform', 'web', '--no-minify']);
  await sharp(await renderLabel(CAMERA_SAMPLE))
    .resize(960, 1280, { fit: 'contain', background: '#d8d2c8' })
    .jpeg({ quality: 90 })
    .toFile(CAMERA_FEED);
}
