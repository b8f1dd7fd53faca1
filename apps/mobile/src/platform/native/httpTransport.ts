import { MINUTE_MS } from '@tallywalk/core';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { sendJsonRequest } from '../jsonRequest';
import type { HttpTransport } from '../network';
import { convertUriToPath, deleteFileIfPresent } from './fileUris';

/** The library's default of 60 s would end an upload that is still in the system's send buffer. */
const NATIVE_UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** The library's own timeout may never fire, so the caller's `signal` cancels the task. */
async function runTask(
  signal: AbortSignal,
  startTask: () => StatefulPromise<FetchBlobResponse>,
): Promise<FetchBlobResponse> {
  if (signal.aborted) throw new Error('signal was aborted before the transfer started');
  const task = startTask();
  const cancelTask = () => void task.cancel();
  signal.addEventListener('abort', cancelTask);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancelTask);
  }
}

export const httpTransport: HttpTransport = {
  sendRequest: sendJsonRequest,

  async uploadFile(request) {
    const { url, fileUri } = request;
    // The library sends a missing file as an empty part.
    if (!new File(fileUri).exists) throw new Error(`no file at fileUri ${fileUri}`);
    const headers = { ...request.headers, 'Content-Type': 'multipart/form-data' };
    const fileData = BlobUtil.wrap(convertUriToPath(fileUri));
    const parts = [
      ...Object.entries(request.fields).map(([name, data]) => ({ name, data })),
      { name: 'file', filename: 'photo.jpg', type: 'image/jpeg', data: fileData },
    ];
    const response = await runTask(request.signal, () =>
      BlobUtil.config({ timeout: NATIVE_UPLOAD_TIMEOUT_MS })
        .fetch('POST', url, headers, parts)
        .uploadProgress((writtenByteCount) => request.onProgress(writtenByteCount)),
    );
    return { status: response.info().status, body: String(await response.text()) };
  },

  async downloadFile(request) {
    const { uri } = new File(Paths.cache, `download-${randomUUID()}`);
    // The system's HTTP cache would keep a copy of the photo, which sign-out does not delete.
    const requestHeaders = { ...request.headers, 'Cache-Control': 'no-store' };
    let temporaryUri: string | null = null;
    try {
      const response = await runTask(request.signal, () =>
        BlobUtil.config({ path: convertUriToPath(uri) })
          .fetch('GET', request.url, requestHeaders)
          .progress(() => request.onProgress()),
      );
      const { status } = response.info();
      const headers = new Headers(response.info().headers as Record<string, string>);
      if (status === 200) temporaryUri = uri;
      return { status, temporaryUri, contentType: headers.get('content-type') };
    } finally {
      if (temporaryUri === null) deleteFileIfPresent(uri);
    }
  },
};
