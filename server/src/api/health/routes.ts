import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { publicRoute } from '#server/global/http/route.ts';
import { asOutage } from '#server/global/refusal.ts';

export const healthRoutes = [
  publicRoute({
    method: 'get',
    path: '/health',
    summary: 'Answer 200 while the server can reach its database',
    response: z.object({ status: z.literal('ok') }),
    async handle({ services }) {
      await services.db.execute(sql`select 1`).catch(asOutage);
      return { status: 'ok' };
    },
  }),
];
