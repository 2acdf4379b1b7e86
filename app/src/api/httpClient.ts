import { errorBodySchema, REFUSALS, type RefusalCode } from '@dewprint/core/api';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { Credentials } from './Api.ts';
import { ApiError, NO_CONNECTION, rejectsToken } from './ApiError.ts';

const TIMEOUT_MS = 20_000;

const isKnownCode = (code: string): code is RefusalCode => code in REFUSALS;

function toApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled', 'Cancelled');
  if (!isAxiosError(error) || !error.response) return new ApiError('offline', NO_CONNECTION);
  const body = errorBodySchema.safeParse(error.response.data).data;
  // A reply of another shape comes from a proxy or a captive portal, not from our server.
  if (!body) return new ApiError('unavailable', REFUSALS.unavailable[1]);
  return new ApiError(
    isKnownCode(body.code) ? body.code : 'server_error',
    body.message,
    body.resetAt,
  );
}

export function createHttpClient(baseURL: string, credentials: Credentials) {
  const axios = create({ baseURL, timeout: TIMEOUT_MS });
  const headersFor = (token: string | null): Record<string, string> =>
    token ? { Authorization: `Bearer ${token}` } : {};

  return {
    locate: (url: string) => ({
      uri: axios.getUri({ url }),
      headers: headersFor(credentials.token()),
    }),

    send: async <Reply = void>(
      method: string,
      url: string,
      data?: unknown,
      config?: AxiosRequestConfig,
    ): Promise<Reply> => {
      const token = credentials.token();
      try {
        return (
          await axios.request<Reply>({ method, url, data, headers: headersFor(token), ...config })
        ).data;
      } catch (cause) {
        const error = toApiError(cause);
        // A late refusal of an earlier token must not end the session that replaced it.
        if (rejectsToken(error) && token !== null && token === credentials.token())
          credentials.onRejected(error);
        throw error;
      }
    },
  };
}
