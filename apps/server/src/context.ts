import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Mailer } from './features/email/mailer';
import type { Logger } from './logger';
import type { PdfRenderer } from './pdf/pdfRenderer';
import type { Settings } from './settings';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** The dependencies of routes and jobs. */
export interface AppContext {
  db: Database;
  mailer: Mailer;
  /** Downloads and e-mails share its queues. Closing the app closes it. */
  pdfRenderer: PdfRenderer;
  clock: Clock;
  logger: Logger;
  settings: Pick<Settings, 'publicUrl' | 'trustedProxies' | 'iosAppId' | 'androidApp'>;
}

/** What a query or a write needs. The admin commands have no more. */
export type DatabaseContext = Pick<AppContext, 'db' | 'clock'>;
