import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import { fastify, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { App, AppContext } from './context';
import { registerOwnAccountRoutes } from './features/accounts/ownAccountRoutes';
import { registerAccountRoutes } from './features/accounts/routes';
import { registerAppLinkRoutes } from './features/app-links/routes';
import { registerPasswordQueue } from './features/auth/passwordQueue';
import { registerAuthRoutes } from './features/auth/routes';
import { registerConsoleRoutes } from './features/console/routes';
import { registerEmailRoutes } from './features/email/routes';
import { registerExportRoutes } from './features/exports/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerInspectionRoutes } from './features/inspections/routes';
import { registerLabelRoutes } from './features/labels/routes';
import { registerOpenApiRoutes } from './features/openapi/routes';
import { registerPhoneRoutes } from './features/phones/routes';
import { registerPhotoRoutes } from './features/photos/routes';
import { registerUploadFiles } from './features/photos/uploadFile';
import { registerPreferencesRoutes } from './features/recipient-link/preferencesRoutes';
import { registerRecipientLinkRoutes } from './features/recipient-link/routes';
import { registerReportRoutes } from './features/reports/routes';
import { registerReviewRoutes } from './features/review/routes';
import { registerCoverageRoutes } from './features/schedules/coverageRoutes';
import { registerRequestRoutes } from './features/requests/routes';
import { registerScheduleRoutes } from './features/schedules/routes';
import { registerSetupRoutes } from './features/setup/routes';
import { registerSyncRoutes } from './features/sync/routes';
import { registerWorkOrderRoutes } from './features/work-orders/routes';
import { registerAccessControl } from './http/access';
import { PUBLIC_BODY_BYTE_COUNT, registerBodyLimits } from './http/bodyLimits';
import { handleClientError, handleError, handleUnknownRoute } from './http/errorHandler';
import { registerReportQueue } from './http/reportQueue';
import { registerRequestLimit } from './http/requestLimit';
import { RequestLogController } from './http/requestLog';
import { SCHEMA_CONTROLLER, setSchemaCompilers } from './http/schemaCompilers';
import { createSecurityHeaders } from './http/securityHeaders';

/** Closes the socket of a client that stopped sending or reading, as a phone out of range does. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/** A smaller reply fits TCP's initial window, so compressing it would save no round trip. */
const MIN_COMPRESSED_BYTE_COUNT = 12 * 1024;

const ROUTE_REGISTRARS: ((app: App, context: AppContext) => void | Promise<void>)[] = [
  registerOpenApiRoutes,
  registerHealthRoutes,
  registerAuthRoutes,
  registerSyncRoutes,
  registerPhoneRoutes,
  registerPhotoRoutes,
  registerInspectionRoutes,
  registerWorkOrderRoutes,
  registerReportRoutes,
  registerExportRoutes,
  registerReviewRoutes,
  registerRecipientLinkRoutes,
  registerPreferencesRoutes,
  registerAppLinkRoutes,
  registerLabelRoutes,
  registerRequestRoutes,
  registerAccountRoutes,
  registerOwnAccountRoutes,
  registerSetupRoutes,
  registerScheduleRoutes,
  registerCoverageRoutes,
  registerEmailRoutes,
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
  const securityHeaders = createSecurityHeaders(publicUrl);
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: PUBLIC_BODY_BYTE_COUNT,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // Routes validate their own parameters, so that a mangled link gets its route's error page.
    routerOptions: { maxParamLength: 4096 },
    // No hook runs for a request that cannot be routed or parsed.
    frameworkErrors: (error, request, reply) =>
      handleError(error, request, reply.headers(securityHeaders)),
    clientErrorHandler: (error, socket) => handleClientError(error, socket, securityHeaders),
    return503OnClosing: false,
    schemaController: SCHEMA_CONTROLLER,
  }).withTypeProvider<ZodTypeProvider>();

  setSchemaCompilers(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.removeContentTypeParser('text/plain');

  await options.configureApp?.(app);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(securityHeaders);
    done();
  });
  await app.register(cookie);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    threshold: MIN_COMPRESSED_BYTE_COUNT,
  });
  registerAccessControl(app, context);
  app.decorate('pdfRenderer', context.pdfRenderer);
  app.addHook('onClose', async () => app.pdfRenderer.closeRenderer());
  registerRequestLimit(app, ({ user }) => user && user.orgId + user.id);
  registerBodyLimits(app);
  registerPasswordQueue(app);
  registerReportQueue(app);
  await registerUploadFiles(app);

  for (const registerRoutes of ROUTE_REGISTRARS) await registerRoutes(app, context);
  if (options.consoleDirectory) await registerConsoleRoutes(app, options.consoleDirectory);
  return app;
}
