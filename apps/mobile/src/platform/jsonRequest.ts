import { HOUR_MS } from '@tallywalk/core';
import type { HttpResponse, JsonRequest } from './network';

/**
 * iOS's default idle timeout of 60 s would end a request that is still in the send buffer. Android
 * applies this value to the whole call.
 */
const NATIVE_TIMEOUT_MS = HOUR_MS;

/**
 * Uses `XMLHttpRequest`, because `fetch` reports no upload progress. On a device it keeps cookies by
 * default, and the server's device cookie gives this phone its own limit on failed sign-ins.
 */
export function sendJsonRequest(request: JsonRequest): Promise<HttpResponse> {
  const { url, method, headers, body, signal } = request;
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new Error('signal was aborted before the request started');
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    xhr.timeout = NATIVE_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    // React Native on Android counts each byte twice in `loaded`.
    xhr.upload.onprogress = ({ total }) => request.onProgress(total);
    xhr.onprogress = () => request.onProgress();
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    // React Native puts the system's error message in `responseText`.
    xhr.onerror = () => reject(new Error(xhr.responseText || 'network request failed'));
    xhr.ontimeout = () => reject(new Error('the system timed out the request'));
    xhr.onabort = () => reject(new Error('signal was aborted during the request'));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(body);
  });
}
