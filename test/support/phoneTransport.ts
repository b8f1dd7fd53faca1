import type { HttpTransport } from '../../apps/mobile/src/platform/network';
import { type MemoryDisk, readDocument, writeTemporaryFile } from './memoryStorage';

/** Sends a request in the fake server's format to a real server. */
export async function sendOverHttp({ method, url, headers, body, file, fields = {} }) {
  const form = file && new FormData();
  if (form) {
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([file], { type: 'image/jpeg' }), 'photo.jpg');
  }
  const response = await fetch(url, { method, headers, body: form ?? body });
  const { status } = response;
  const contentType = response.headers.get('content-type');
  return contentType?.startsWith('image/')
    ? { status, contentType, body: '', bytes: new Uint8Array(await response.arrayBuffer()) }
    : { status, contentType, body: await response.text() };
}

export function createPhoneTransport(disk: MemoryDisk, sendRequest): HttpTransport {
  return {
    sendRequest,
    uploadFile: async ({ fileUri, ...request }) =>
      sendRequest({ ...request, method: 'POST', file: readDocument(disk, fileUri) }),
    async downloadFile(request) {
      const response = await sendRequest({ ...request, method: 'GET' });
      const { status, contentType, bytes = Buffer.from(response.body) } = response;
      const temporaryUri = status === 200 ? writeTemporaryFile(disk, bytes) : null;
      return { status, contentType, temporaryUri };
    },
  };
}

export function createHtmlResponse(status: number) {
  return { status, contentType: 'text/html', body: '<html><body>Guest Wi-Fi</body></html>' };
}

export function createErrorResponse(status: number, code: string) {
  const body = JSON.stringify({ error: { code, message: 'injected by the test' } });
  return { status, contentType: 'application/json', body };
}

export function throwNetworkError(): never {
  throw new TypeError('Network request failed');
}
