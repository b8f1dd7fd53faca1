import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import { LIMITS } from '@tallywalk/core';
import { fastify, LogController, type FastifyBaseLogger } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { App, AppContext } from './context';
import { registerAccountRoutes } from './features/accounts/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerConsoleRoutes } from './features/console/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerSetupRoutes } from './features/setup/routes';
import { registerAccessControl } from './http/access';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { registerRequestLog } from './http/requestLog';
import { registerSecurityHeaders } from './http/securityHeaders';

const ROUTE_REGISTRARS: ((app: App, context: AppContext) => void | Promise<void>)[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerSetupRoutes,
];

export interface AppOptions {
  /** The console's build output. Without it, the app serves the API alone. */
  consoleDirectory?: string;
  /** Adds the caller's plugins and hooks, ahead of the app's own hooks and routes. */
  configureApp?: (app: App) => unknown;
}

/** Returns the app, not yet listening. */
export async function createApp(context: AppContext, options: AppOptions = {}): Promise<App> {
  const { publicUrl, trustedProxies } = context.settings;
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyByteCount,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: handleError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.removeContentTypeParser('text/plain');

  await options.configureApp?.(app);
  registerRequestLog(app);
  await registerSecurityHeaders(app, publicUrl);
  await app.register(cookie);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  registerAccessControl(app, context);

  for (const registerRoutes of ROUTE_REGISTRARS) await registerRoutes(app, context);
  if (options.consoleDirectory) await registerConsoleRoutes(app, options.consoleDirectory);
  return app;
}
