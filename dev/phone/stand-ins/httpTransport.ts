import { sendJsonRequest } from '@tallywalk/mobile/src/platform/jsonRequest';
import type { HttpTransport } from '@tallywalk/mobile/src/platform/network';
import type { SwitchStore } from '../switchStore';
import { readBlob } from './documentFiles';

const SLOW_LINK = { latencyMs: 2000, bytesPerMs: 50, progressIntervalMs: 100 };

export function createHttpTransport(switchStore: SwitchStore): HttpTransport {
  /** Takes `durationMs` on a slow link. Rejects in airplane mode and when `signal` aborts. */
  async function simulateLink(durationMs: number, signal: AbortSignal, onProgress?: () => void) {
    const endTimeMs = performance.now() + durationMs;
    for (;;) {
      const { airplaneMode, slowLink } = switchStore.getState();
      signal.throwIfAborted();
      if (airplaneMode) throw new TypeError('Network request failed');
      if (!slowLink || performance.now() >= endTimeMs) return;
      await new Promise((resolve) => setTimeout(resolve, SLOW_LINK.progressIntervalMs));
      onProgress?.();
    }
  }

  /** Airplane mode during a request loses the reply, although the server has handled it. */
  async function runRequest<Reply>(signal: AbortSignal, sendRequest: () => Promise<Reply>) {
    await simulateLink(SLOW_LINK.latencyMs / 2, signal);
    const reply = await sendRequest();
    await simulateLink(SLOW_LINK.latencyMs / 2, signal);
    return reply;
  }

  return {
    sendRequest: (request) => runRequest(request.signal, () => sendJsonRequest(request)),

    uploadFile: (request) =>
      runRequest(request.signal, async () => {
        const { url, headers, signal } = request;
        const file = await readBlob(request.fileUri);
        const body = new FormData();
        for (const [name, value] of Object.entries(request.fields)) body.append(name, value);
        body.append('file', file, 'photo.jpg');
        await simulateLink(file.size / SLOW_LINK.bytesPerMs, signal, () => request.onProgress());
        const response = await fetch(url, { method: 'POST', headers, body, signal });
        return { status: response.status, body: await response.text() };
      }),

    downloadFile: (request) =>
      runRequest(request.signal, async () => {
        const { url, headers, signal } = request;
        const response = await fetch(url, { headers, signal });
        const file = await response.blob();
        await simulateLink(file.size / SLOW_LINK.bytesPerMs, signal, () => request.onProgress());
        return {
          status: response.status,
          temporaryUri: response.status === 200 ? URL.createObjectURL(file) : null,
          contentType: response.headers.get('content-type'),
        };
      }),
  };
}
