import type { CoachSuggestion } from '@dewprint/core/records';
import type { Api, Credentials, Transfer } from './Api.ts';
import { createHttpClient } from './httpClient.ts';

const UPLOAD_TIMEOUT_MS = 120_000;

export interface HttpApiSettings {
  baseUrl: string;
  /** Adds the JPEG at `uri` to a form, in the shape that this platform can send. */
  attachPhoto: (form: FormData, field: string, uri: string) => Promise<void> | void;
}

export function createHttpApi(
  { baseUrl, attachPhoto }: HttpApiSettings,
  credentials: Credentials,
): Api {
  const { send, locate } = createHttpClient(baseUrl, credentials);

  const tokenFrom = async (url: string, body: object) =>
    (await send<{ token: string }>('POST', url, body)).token;

  async function upload(
    method: string,
    url: string,
    fields: Record<string, string>,
    photos: string[],
    transfer?: Transfer,
  ) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    for (const uri of photos) await attachPhoto(form, 'photos', uri);
    await send(method, url, form, {
      timeout: UPLOAD_TIMEOUT_MS,
      signal: transfer?.signal,
      onUploadProgress: ({ progress }) => transfer?.onProgress?.(Math.min(1, progress ?? 0)),
    });
  }

  return {
    auth: {
      mailSignUpCode: (email) => send('POST', '/auth/signup', { email }),
      mailSignInCode: (email) => send('POST', '/auth/signin', { email }),
      signIn: (email, password) => tokenFrom('/auth/signin', { email, password }),
      verify: (request) => tokenFrom('/auth/verify', request),
      signOut: () => send('POST', '/auth/signout'),
    },
    account: {
      me: () => send('GET', '/me'),
      changePassword: (request) => send('PUT', '/account/password', request),
      exportAll: () =>
        send<unknown>('GET', '/account/export', undefined, { timeout: UPLOAD_TIMEOUT_MS }),
      erase: () => send('DELETE', '/account'),
      verifyPurchase: (receipt) => send('POST', '/subscription/verify', receipt),
    },
    scans: {
      create: (id, source, today, transfer) =>
        'photos' in source
          ? upload('POST', '/scans', { id, today }, source.photos, transfer)
          : send('POST', '/scans', { id, today, ...source }, { signal: transfer?.signal }),
      addPhotos: (id, photos, today, transfer) =>
        upload('POST', `/scans/${id}/photos`, { today }, photos, transfer),
      get: (id, signal) => send('GET', `/scans/${id}`, undefined, { signal }),
      retry: (id, today) => send('POST', `/scans/${id}/retry`, { today }),
      cancel: (id) => send('POST', `/scans/${id}/cancel`),
      rebuild: (id, request) => send('POST', `/scans/${id}/rebuild`, request),
      photoSource: (id, index) => locate(`/scans/${id}/photos/${index}`),
      thumbnailSource: (id) => locate(`/scans/${id}/thumbnail`),
    },
    journalPhotos: {
      upload: (entryId, photoId, uri) =>
        upload('PUT', `/journal/${entryId}/photos/${photoId}`, {}, [uri]),
      source: (entryId, photoId) => locate(`/journal/${entryId}/photos/${photoId}`),
    },
    sync: (request) => send('POST', '/sync', request),
    coach: async (today) =>
      (await send<{ suggestions: CoachSuggestion[] }>('POST', '/coach', { today })).suggestions,
    pageAddress: (page) => locate(`/${page}`).uri,
  };
}
