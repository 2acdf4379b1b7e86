import { PRIVACY, TERMS } from '@dewprint/core/legal';
import { z } from 'zod';
import { publicRoute } from '#server/global/http/route.ts';
import { addressPage, deleteWithCode, sendDeletionCode } from './deletion.ts';
import { renderPage, type Page } from './renderPage.ts';

/** Checked later, so that a mistake is shown beside its field. */
const typed = z.string().default('');

const fixedPage = (path: string, page: Page) =>
  publicRoute({
    method: 'get',
    path,
    summary: page.title,
    response: 'text/html',
    handle: ({ services }) => renderPage(services.settings, page),
  });

export const pageRoutes = [
  fixedPage('/privacy', PRIVACY),
  fixedPage('/terms', TERMS),
  fixedPage('/delete-account', addressPage('')),
  publicRoute({
    method: 'post',
    path: '/delete-account',
    summary: 'Mail a deletion code and ask for it, or show what went wrong',
    form: true,
    body: z.object({ email: typed }),
    response: 'text/html',
    handle: async ({ services, network, body }) =>
      renderPage(services.settings, await sendDeletionCode(services, network, body)),
  }),
  publicRoute({
    method: 'post',
    path: '/delete-account/confirm',
    summary: 'Delete the account that a code proves, or show what went wrong',
    form: true,
    body: z.object({ email: typed, code: typed }),
    response: 'text/html',
    handle: async ({ services, network, body }) =>
      renderPage(services.settings, await deleteWithCode(services, network, body)),
  }),
];
