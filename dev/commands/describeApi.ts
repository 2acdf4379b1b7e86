import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { errorBodySchema, REFUSALS, type RefusalCode } from '@dewprint/core/api';
import { ROUTE_GROUPS } from '@dewprint/server/api/routes.ts';
import type { Route } from '@dewprint/server/global/http/route.ts';
import { z } from 'zod';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const fileSchema = z.string().meta({ format: 'binary' });
const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });
const asObject = (schema?: z.ZodType) => (schema instanceof z.ZodObject ? schema : undefined);

function refusalsOf({ access, params, query, body, photos, refusals = [] }: Route): RefusalCode[] {
  const codes: RefusalCode[] = [...refusals, 'unavailable'];
  if (params || query || body || photos) codes.push('invalid_input');
  if (body || photos) codes.push('too_large');
  if (photos) codes.push('invalid_photo');
  if (access !== 'public') codes.push('signed_out', 'account_deleted');
  if (access === 'pro') codes.push('pro_required');
  return [...new Set(codes)];
}

function successOf({ response }: Route): Record<number, ResponseConfig> {
  if (!response) return { 204: { description: 'Done' } };
  const content =
    typeof response === 'string' ? { [response]: { schema: fileSchema } } : asJson(response);
  return { 200: { description: 'Done', content } };
}

function failuresOf(route: Route): Record<number, ResponseConfig> {
  const responses: Record<number, ResponseConfig> = {};
  for (const code of refusalsOf(route)) {
    const [status] = REFUSALS[code];
    const earlier = responses[status]?.description;
    const description = earlier ? `${earlier}, ${code}` : code;
    responses[status] = { description, content: asJson(errorBodySchema) };
  }
  return responses;
}

function bodyOf({ body, form, photos }: Route): ZodRequestBody | undefined {
  const content: ZodRequestBody['content'] = {};
  if (body)
    content[form ? 'application/x-www-form-urlencoded' : 'application/json'] = { schema: body };
  if (photos) {
    const files = z.array(fileSchema).max(photos);
    content['multipart/form-data'] = {
      schema: z.object({ ...asObject(body)?.shape, photos: files }),
    };
  }
  return body || photos ? { content } : undefined;
}

const operationOf = (route: Route, tag: string): RouteConfig => ({
  method: route.method,
  path: route.path.replace(/:(\w+)/g, '{$1}'),
  summary: route.summary,
  tags: [tag],
  security: route.access === 'public' ? [] : [{ bearer: [] }],
  request: { params: asObject(route.params), query: asObject(route.query), body: bodyOf(route) },
  responses: { ...successOf(route), ...failuresOf(route) },
});

/** The OpenAPI document, from the same declarations that the server serves. */
export function describeApi() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const [tag, routes] of Object.entries(ROUTE_GROUPS)) {
    for (const route of routes) registry.registerPath(operationOf(route, tag));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Dewprint API', version: '1' },
  });
}
