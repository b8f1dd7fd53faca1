import helmet from 'helmet';
import type { App } from '../context';
import { isHttps } from './sessionCookie';

/** Sets defaults that allow no content and no caching. A page or an image overrides its own. */
export function registerSecurityHeaders(app: App, publicUrl: string): void {
  // @fastify/helmet would build this middleware again for each request.
  const setHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isHttps(publicUrl) && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, () => done());
  });
}
