import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line for each request. It has the route pattern, because a URL can hold a link token. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {
    // `requestCompleted` logs the same fields.
  }

  override headersAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'reply was already sent');
  }

  override replyAlreadySent(error: Error, request: FastifyRequest): void {
    this.headersAlreadySent(error, request);
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const user: Partial<typeof request.user> = request.user ?? {};
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        clientAddress: request.ip,
        orgId: user.orgId,
        userId: user.id,
        err: error ?? undefined,
      },
      'request completed',
    );
  }
}
