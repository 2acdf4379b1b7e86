import { datedRequestSchema } from '@dewprint/core/api';
import { utcDay } from '@dewprint/core/calendar';
import { suggestionSchema } from '@dewprint/core/records';
import { z } from 'zod';
import { route } from '#server/global/http/route.ts';
import { countTowards } from '../accountLimits.ts';
import { refreshSuggestions } from './refreshSuggestions.ts';

export const coachRoutes = [
  route({
    method: 'post',
    path: '/coach',
    summary: 'Review the routine, and replace the open suggestions with what it needs today',
    pro: true,
    body: datedRequestSchema,
    response: z.object({ suggestions: z.array(suggestionSchema) }),
    refusals: ['too_many_tries'],
    async handle({ services, user, body }) {
      await countTowards(services, 'reviews', user.id);
      return services.db.transaction(async (tx) => {
        const now = services.now();
        const today = body.today ?? utcDay(now);
        return { suggestions: await refreshSuggestions(tx, user.id, today, now) };
      });
    },
  }),
];
