import { APP_VERSION_HEADER } from '@tallywalk/core';
import type { z } from 'zod';
import type { PlatformAdapters } from '../../platform/adapters';
import type { HttpRequest, JsonRequest } from '../../platform/network';
import { parseReply } from './replyParsing';
import { getErrorMessage, SyncError } from './syncError';

/** Hermes provides this global, which React Native's types omit. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const TIMEOUT_MS = 15_000;
/** 32 kbit/s: the slowest link on which an upload is sure to finish. */
const MIN_UPLOAD_BYTES_PER_MS = 4;
/** Takes 5 s at that rate, which fits in `TIMEOUT_MS`. */
const SMALL_BODY_BYTE_COUNT = 20_000;

type ClientAdapters = Pick<PlatformAdapters, 'httpTransport' | 'clock' | 'appVersion'>;

interface Call {
  path: string;
  accessToken?: string;
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** The system's send buffer reports no progress, so a large body gets the time to drain it. */
function getTimeoutMs(bufferedByteCount: number): number {
  if (bufferedByteCount <= SMALL_BODY_BYTE_COUNT) return TIMEOUT_MS;
  return TIMEOUT_MS + Math.ceil(bufferedByteCount / MIN_UPLOAD_BYTES_PER_MS);
}

/** Every method rejects with `SyncError`. */
export function createHttpClient(
  { httpTransport, clock, appVersion }: ClientAdapters,
  serverUrl: string,
) {
  const cancelCallbacks = new Set<(error: SyncError) => void>();
  let isClosed = false;

  /** Times out from the start or the last progress, even if the transport never settles. */
  function sendWithTimeout<Response>(
    { path, accessToken }: Call,
    sendRequest: (request: HttpRequest) => Promise<Response>,
  ): Promise<Response> {
    if (isClosed) return Promise.reject(new SyncError('network', 'the HTTP client is closed'));
    return new Promise((resolve, reject) => {
      const controller = new AbortController();
      let cancelTimer = startTimer(TIMEOUT_MS);

      function startTimer(timeoutMs: number) {
        const onTimeout = () =>
          cancelCall(new SyncError('timeout', `no response or progress for ${timeoutMs} ms`));
        return clock.startTimer(onTimeout, timeoutMs);
      }
      function onProgress(bufferedByteCount = 0): void {
        cancelTimer();
        if (cancelCallbacks.has(cancelCall))
          cancelTimer = startTimer(getTimeoutMs(bufferedByteCount));
      }
      function releaseCall(): void {
        cancelTimer();
        cancelCallbacks.delete(cancelCall);
      }
      function cancelCall(error: SyncError): void {
        releaseCall();
        reject(error);
        controller.abort();
      }

      cancelCallbacks.add(cancelCall);
      const headers: Record<string, string> = accessToken
        ? { Authorization: `Bearer ${accessToken}`, [APP_VERSION_HEADER]: appVersion }
        : {};
      sendRequest({ url: serverUrl + path, headers, signal: controller.signal, onProgress })
        .finally(releaseCall)
        .then(resolve, (error) => reject(new SyncError('network', getErrorMessage(error))));
    });
  }

  async function sendJson<Reply>(
    call: Call & { method: JsonRequest['method']; body?: object },
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const body = call.body && JSON.stringify(call.body);
    const response = await sendWithTimeout(call, ({ headers, ...request }) => {
      // React Native on Android can write a whole body to the send buffer without a progress event.
      if (body) request.onProgress(new TextEncoder().encode(body).length);
      return httpTransport.sendRequest({
        ...request,
        method: call.method,
        headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
        body,
      });
    });
    return parseReply(response, schema);
  }

  async function uploadFile<Reply>(
    { fileUri, fields, ...call }: Call & { fileUri: string; fields: Record<string, string> },
    schema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const response = await sendWithTimeout(call, (options) =>
      httpTransport.uploadFile({ ...options, fileUri, fields }),
    );
    return parseReply(response, schema);
  }

  /** Resolves to the URI of a temporary file. */
  async function downloadImage(call: Call): Promise<string> {
    const { status, temporaryUri, contentType } = await sendWithTimeout(call, (options) =>
      httpTransport.downloadFile(options),
    );
    if (temporaryUri && contentType?.startsWith('image/')) return temporaryUri;
    const detail = `HTTP ${status} with content type ${contentType}`;
    if (!contentType?.includes('json')) throw new SyncError('invalid_reply', detail);
    if (status === 401) throw new SyncError('unauthenticated', detail);
    throw new SyncError(status === 403 || status === 404 ? 'refused' : 'server_error', detail);
  }

  /** Cancels the calls in flight and rejects later ones. */
  function closeClient(): void {
    isClosed = true;
    const error = new SyncError('network', 'the HTTP client is closed');
    for (const cancelCall of cancelCallbacks) cancelCall(error);
  }

  return { sendJson, uploadFile, downloadImage, closeClient };
}
