import { promisify } from 'node:util';
import { MAX_LABEL_TEXT_LENGTH, MAX_PHOTO_BYTES } from '@dewprint/core/records';
import { countOf } from '@dewprint/core/text';
import type { Request, Response } from 'express';
import multer from 'multer';
import { normalisePhoto, PhotoRefused } from '#server/domain/photo/normalisePhoto.ts';
import { inImageQueue } from '../images/queue.ts';
import { Refusal } from '../refusal.ts';

const MAX_FIELDS = 10;
const MAX_UTF8_BYTES = 4;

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
    await promisify(multer({ limits }).array('photos'))(request, response);
  } catch (error) {
    throw explain(error, mostPhotos);
  }
  return Array.isArray(request.files) ? request.files.map(({ buffer }) => buffer) : [];
}

export async function normaliseUploads(uploads: Buffer[]): Promise<Buffer[]> {
  try {
    return await Promise.all(uploads.map((bytes) => inImageQueue(normalisePhoto, bytes)));
  } catch (error) {
    if (error instanceof PhotoRefused) throw new Refusal(error.code, { message: error.message });
    throw error;
  }
}
