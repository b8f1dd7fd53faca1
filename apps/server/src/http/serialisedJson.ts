import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Sends JSON that is already serialised, to which Fastify applies no response schema. */
export function sendJson(reply: FastifyReply, json: string | Buffer | Readable) {
  return reply.type('application/json; charset=utf-8').send(json);
}
