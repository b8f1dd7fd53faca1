import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import noop from 'lodash/noop.js';
import { isHttps } from './sessionCookie';

/** Returns defaults that allow no content and no caching. A page or an image overrides its own. */
export function createSecurityHeaders(publicUrl: string): OutgoingHttpHeaders {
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
  // Helmet is middleware only, and a request that cannot be parsed or routed reaches no middleware.
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(response.req, response, noop);
  return { ...response.getHeaders(), 'cache-control': 'no-store' };
}
