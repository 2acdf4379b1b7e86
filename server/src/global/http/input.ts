import { promisify } from 'node:util';
import { describeProblem } from '@dewprint/core/records';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { networkOf } from '../network.ts';
import { Refusal } from '../refusal.ts';
import { normaliseUploads, readMultipart } from './uploads.ts';

const MAX_JSON_BYTES = 1024 * 1024;
const MAX_FORM_BYTES = 4096;

export interface InputShape<Params, Query, Body> {
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The body may be multipart, with up to this many files named `photos`. */
  photos?: number;
  /** The body comes from a web page's form, in place of JSON. */
  form?: boolean;
}

export interface Input<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  /** Upright JPEGs without metadata. */
  photos: Buffer[];
  /** The caller's network, for rate limits. */
  network: string;
}

const readJson = promisify(express.json({ limit: MAX_JSON_BYTES }));
const readForm = promisify(express.urlencoded({ limit: MAX_FORM_BYTES }));

function parse<Value>(schema: z.ZodType<Value> | undefined, given: unknown): Value {
  if (!schema) return undefined as Value;
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  throw new Refusal('invalid_input', { message: describeProblem(result.error) });
}

export async function readInput<Params, Query, Body>(
  shape: InputShape<Params, Query, Body>,
  request: Request,
  response: Response,
): Promise<Input<Params, Query, Body>> {
  const network = networkOf(request.ip ?? '');
  const params = parse(shape.params, request.params);
  const query = parse(shape.query, request.query);
  const uploads = shape.photos ? await readMultipart(request, response, shape.photos) : [];
  if (shape.body) await (shape.form ? readForm : readJson)(request, response);
  const body = parse(shape.body, request.body ?? {});
  return { params, query, body, photos: await normaliseUploads(uploads), network };
}
