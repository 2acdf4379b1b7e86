import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { SAMPLE_LABELS } from '../samples/labels.ts';
import { renderLabel } from '../samples/renderLabel.ts';
import { startExpo } from './expo.ts';

const BUNDLER_PATHS =
  /^\/(index\.html|assets|_expo|hot|message|logs|status|symbolicate)\b|\.(bundle|map)$/;

/** Photos of the sample labels, for the preview's stand-in photo library. */
export const samplePhotos = Router().get(
  '/samples/:key.jpg',
  async ({ params }, response, next) => {
    const sample = SAMPLE_LABELS.find(({ key }) => key === params.key);
    if (!sample) return next();
    response.type('jpeg').send(await renderLabel(sample));
  },
);

/** The preview shares the API's origin, so the server needs no cross-origin rules for it. */
export function startPreview(bundlerPort: number) {
  const bundler = startExpo(
    'dev',
    ['start', '--web', '--localhost', '--port', String(bundlerPort)],
    {
      BROWSER: 'none',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_WEB_SETUP: '0',
    },
  );
  const routes = Router()
    .get('/', (_request, response) =>
      response.sendFile('phone.html', {
        root: fileURLToPath(new URL('../preview', import.meta.url)),
      }),
    )
    .use(samplePhotos)
    .use(
      createProxyMiddleware({
        target: `http://localhost:${bundlerPort}`,
        pathFilter: (path) => BUNDLER_PATHS.test(path),
        ws: true,
      }),
    );
  return { routes, stop: () => bundler.kill() };
}
