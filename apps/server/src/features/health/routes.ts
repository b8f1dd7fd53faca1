import { ApiError } from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { createWriteProbe } from './writeProbe';

export function registerHealthRoutes(app: App, context: AppContext): void {
  const probeDatabase = createWriteProbe(context);
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        tags: ['Server'],
        summary: 'Check that the server answers and its database takes writes',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await probeDatabase();
      } catch (error) {
        request.log.error({ err: error }, 'health query failed');
        throw new ApiError('service_unavailable', 'The database is unavailable');
      }
      return { status: 'ok' as const };
    },
  );
}
