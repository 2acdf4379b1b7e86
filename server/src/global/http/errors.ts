import type { ErrorRequestHandler } from 'express';
import { isDatabaseOutage } from '../database.ts';
import type { Log } from '../log.ts';
import { Refusal } from '../refusal.ts';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body parsers mark the caller's mistakes with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status < 500) {
    const isJson = error instanceof SyntaxError;
    return new Refusal('invalid_input', {
      message: isJson ? 'The body is not a JSON object' : 'That request is malformed',
    });
  }
  return new Refusal(isDatabaseOutage(error) ? 'unavailable' : 'server_error');
}

export const answerErrors =
  (log: Log): ErrorRequestHandler =>
  (error: unknown, _request, response, _next) => {
    const { status, body } = refusalFor(error);
    if (status >= 500) log.error({ error }, 'A request failed');
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (body.resetAt) response.set('Retry-After', new Date(body.resetAt).toUTCString());
    response.status(status).json(body);
  };
