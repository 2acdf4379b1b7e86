import { promisify } from 'node:util';
import { MAX_LABEL_TEXT_LENGTH, MAX_PHOTO_BYTES } from '@dewprint/core/records';
import { countOf } from '@dewprint/core/text';
import type { Request, Response } from 'express';
import multer from 'multer';
import pLimit from 'p-limit';
import { normalisePhoto } from '#server/domain/photo/normalisePhoto.ts';
import { inImageQueue } from '../images/queue.ts';
import { Refusal } from '../refusal.ts';
import { SECOND } from '../time.ts';

const MAX_FIELDS = 10;
const MAX_UTF8_BYTES = 4;
const UPLOADS_AT_ONCE = 4;
const LONGEST_STALL = 30 * SECOND;

const queues = new Map<string, { inTurn: pLimit.Limit; uploads: number }>();

/** Takes a few of an account's uploads at a time. The rest wait unread, and so use no memory. */
export async function inUploadQueue<Result>(userId: string, upload: () => Promise<Result>) {
  const queue = queues.get(userId) ?? { inTurn: pLimit(UPLOADS_AT_ONCE), uploads: 0 };
  queues.set(userId, queue);
  queue.uploads++;
  try {
    return await queue.inTurn(upload);
  } finally {
    if (--queue.uploads === 0) queues.delete(userId);
  }
}

function explain(error: unknown, mostPhotos: number): Refusal {
  const code = error instanceof multer.MulterError ? error.code : undefined;
  switch (code) {
    case 'LIMIT_FILE_SIZE':
      return new Refusal('too_large', {
        message: `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB`,
      });
    case 'LIMIT_FIELD_VALUE':
      return new Refusal('too_large');
    case 'LIMIT_FILE_COUNT':
      return new Refusal('invalid_input', {
        message: `Send at most ${countOf(mostPhotos, 'photo')}`,
      });
    case 'LIMIT_UNEXPECTED_FILE':
      return new Refusal('invalid_input', { message: 'Send each photo in a part named "photos"' });
    default:
      return new Refusal('invalid_input', { message: 'That upload is incomplete or malformed' });
  }
}

/** Leaves the text fields in `request.body`. A body that is not multipart stays unread. */
export async function readMultipart(
  request: Request,
  response: Response,
  mostPhotos: number,
): Promise<Buffer[]> {
  const limits = {
    files: mostPhotos,
    fileSize: MAX_PHOTO_BYTES,
    fields: MAX_FIELDS,
    fieldSize: MAX_LABEL_TEXT_LENGTH * MAX_UTF8_BYTES,
    fieldNestingDepth: 0,
  };
  try {
    // Multer would wait for ever on a caller who has already left.
    if (request.destroyed) throw new Error('The upload was abandoned');
    request.setTimeout(LONGEST_STALL);
    await promisify(multer({ limits }).array('photos'))(request, response);
    request.setTimeout(0);
  } catch (error) {
    throw explain(error, mostPhotos);
  }
  return Array.isArray(request.files) ? request.files.map(({ buffer }) => buffer) : [];
}

export const normaliseUploads = (uploads: Buffer[]): Promise<Buffer[]> =>
  Promise.all(uploads.map((bytes) => inImageQueue(normalisePhoto, bytes)));
