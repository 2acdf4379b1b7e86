import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings.ts';

export type Log = Logger;

/** Leaves out the message, where drivers repeat query parameters and mail addresses. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const [, frames = ''] = error.stack?.split(`${error.message}\n`, 2) ?? [];
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: frames.match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Log a failure as `log.error({ error }, 'What failed')`, and nothing that a user wrote. */
export const createLog = (level: Settings['LOG_LEVEL'], destination?: DestinationStream): Log =>
  pino({ level, serializers: { error: describeError } }, destination);
