import { ApiError } from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';

export function registerHealthRoutes(app: App, { db }: AppContext): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        tags: ['Server'],
        summary: 'Check that the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await db.$client.query('select');
      } catch (error) {
        request.log.error({ err: error }, 'health query failed');
        throw new ApiError('service_unavailable', 'The database is unavailable');
      }
      return { status: 'ok' as const };
    },
  );
}
