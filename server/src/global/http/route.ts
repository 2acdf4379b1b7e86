import type { RefusalCode } from '@dewprint/core/api';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { SignedInUser } from '#server/domain/account/sessions.ts';
import type { Services } from '../services.ts';
import { authenticate } from './authenticate.ts';
import { readInput, type Input, type InputShape } from './input.ts';
import { inUploadQueue } from './uploads.ts';

interface Description<Params, Query, Body> extends InputShape<Params, Query, Body> {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  summary: string;
  /** The schema of a JSON reply, or another media type. Without it the reply is 204. */
  response?: z.ZodType | 'image/jpeg' | 'text/html';
  /** Those beyond what its access and its input imply. */
  refusals?: RefusalCode[];
}

type Call<Params, Query, Body> = Input<Params, Query, Body> & { services: Services };

/** One declaration, from which come both the Express handler and the OpenAPI entry. */
export interface Route extends Description<unknown, unknown, unknown> {
  access: 'public' | 'user' | 'pro';
  answer(services: Services, request: Request, response: Response): Promise<unknown>;
}

/** A route for signed-in users. The caller is checked before any of the body is read. */
export function route<Params, Query, Body>({
  pro = false,
  handle,
  ...description
}: Description<Params, Query, Body> & {
  pro?: boolean;
  handle: (call: Call<Params, Query, Body> & { user: SignedInUser }) => unknown;
}): Route {
  return {
    ...description,
    access: pro ? 'pro' : 'user',
    async answer(services, request, response) {
      const user = await authenticate(services, request, { pro });
      const run = async () =>
        handle({ ...(await readInput(description, request, response)), services, user });
      return description.photos ? inUploadQueue(user.id, run) : run();
    },
  };
}

export function publicRoute<Params, Query, Body>({
  handle,
  ...description
}: Description<Params, Query, Body> & {
  handle: (call: Call<Params, Query, Body>) => unknown;
}): Route {
  return {
    ...description,
    access: 'public',
    async answer(services, request, response) {
      return handle({ ...(await readInput(description, request, response)), services });
    },
  };
}
