import cors from '@fastify/cors';
import type { App } from '../apps/server/src/context';

/** A real phone is not subject to CORS, so the production server allows no other origin. */
export async function allowPhoneOrigins(app: App, origins: string[]): Promise<void> {
  await app.register(cors, { origin: origins, methods: ['GET', 'POST', 'PUT'], maxAge: 3600 });
}
