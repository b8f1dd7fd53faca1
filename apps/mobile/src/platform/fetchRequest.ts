import type { HttpResponse, JsonRequest } from './network';

export async function sendFetchRequest(request: JsonRequest): Promise<HttpResponse> {
  const { url, method, headers, body, signal } = request;
  const response = await fetch(url, { method, headers, body, signal, credentials: 'omit' });
  return { status: response.status, body: await response.text() };
}
