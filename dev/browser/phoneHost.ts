import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

export interface PhoneHost {
  url: string;
  stopHost(): Promise<void>;
}

/** Serves the phone's web export on an ephemeral loopback port. */
export async function startPhoneHost(buildDirectory: string): Promise<PhoneHost> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: buildDirectory });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, stopHost: () => app.close() };
}
