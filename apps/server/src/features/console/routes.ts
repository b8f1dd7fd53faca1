import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const BASE_PATH = '/console/';
/** Equals `html.cspNonce` in the console's Vite configuration. */
const NONCE_PLACEHOLDER = '__CSP_NONCE__';
const ASSET_NAME_PATTERN = /^[\w-][\w.-]*$/;
const ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

/** The nonce admits the style elements that Mantine generates. No inline script can run. */
function buildContentSecurityPolicy(styleNonce: string): string {
  return [
    "default-src 'none'",
    "script-src 'self'",
    `style-src 'self' 'nonce-${styleNonce}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Serves the console's build from `consoleDirectory`. */
export async function registerConsoleRoutes(
  app: FastifyInstance,
  consoleDirectory: string,
): Promise<void> {
  await app.register(fastifyStatic, {
    root: path.resolve(consoleDirectory, 'assets'),
    serve: false,
    preCompressed: true,
    // Each file name contains a hash of its content.
    maxAge: '365d',
    immutable: true,
  });

  for (const url of ['/', '/console']) {
    app.get(url, ROUTE_OPTIONS, (_request, reply) => reply.redirect(BASE_PATH));
  }

  app.get<{ Params: { fileName: string } }>(
    `${BASE_PATH}assets/:fileName`,
    ROUTE_OPTIONS,
    ({ params: { fileName } }, reply) =>
      ASSET_NAME_PATTERN.test(fileName) ? reply.sendFile(fileName) : reply.callNotFound(),
  );

  app.get(`${BASE_PATH}*`, ROUTE_OPTIONS, async (_request, reply) => {
    const html = await readFile(path.join(consoleDirectory, 'index.html'), 'utf8');
    const styleNonce = randomBytes(16).toString('base64');
    return reply
      .type('text/html; charset=utf-8')
      .header('Cache-Control', 'no-store')
      .header('Content-Security-Policy', buildContentSecurityPolicy(styleNonce))
      .send(html.replaceAll(NONCE_PLACEHOLDER, styleNonce));
  });
}
