import assert from 'node:assert/strict';
import { signIn } from '../support/factories';

export async function sendAdminRequest({ server, organisation }, method, path, body?) {
  return server.request(method, path, { user: await signIn(server, organisation.admin), body });
}

export async function putRecord(simulation, path, body) {
  const reply = await sendAdminRequest(simulation, 'PUT', path, body);
  assert.equal(reply.status, 200, `PUT ${path}: ${JSON.stringify(reply.body)}`);
  return reply.body;
}
