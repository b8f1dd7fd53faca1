import { putAs, requestAs } from '../support/userRequests';

export function sendAdminRequest({ server, organisation }, method, path, body?) {
  return requestAs(server, organisation.admin, method, path, body);
}

export function putRecord({ server, organisation }, path, body) {
  return putAs(server, organisation.admin, path, body);
}
