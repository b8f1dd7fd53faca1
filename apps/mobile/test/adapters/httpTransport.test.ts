import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter } from 'react-native';
import { httpTransport } from '../../src/platform/native/httpTransport';
import { blobUtilModule } from '../support/nativeModules';

const PHOTO_URL = 'https://server.invalid/photos/1';

function createRequest(overrides) {
  const file = new File(Paths.document, 'my photo.jpg');
  file.write('jpeg');
  return {
    url: PHOTO_URL,
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    fileUri: file.uri,
    fields: { takenAt: '2027-01-07T09:00:00.000Z' },
    ...overrides,
  };
}

function getNativeTask(nativeMethod) {
  const [options, taskId, method, url, headers, body, callback] = nativeMethod.mock.lastCall;
  return { options, taskId, method, url, headers, body, callback };
}

describe('uploadFile', () => {
  test('posts the fields and then the file by its decoded path, and reports progress', async () => {
    const request = createRequest();
    const upload = httpTransport.uploadFile(request);
    const task = getNativeTask(blobUtilModule.fetchBlobForm);
    DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
      taskId: task.taskId,
      written: '4',
    });
    task.callback(null, 'utf8', '{"id":"1"}', { status: 200 });

    expect(await upload).toEqual({ status: 200, body: '{"id":"1"}' });
    expect(request.onProgress.mock.calls).toEqual([[4]]);
    expect(task).toMatchObject({
      options: { timeout: 600_000 },
      method: 'POST',
      url: PHOTO_URL,
      headers: { Authorization: 'Bearer token', 'Content-Type': 'multipart/form-data' },
      body: [
        { name: 'takenAt', data: '2027-01-07T09:00:00.000Z' },
        { name: 'file', data: 'ReactNativeBlobUtil-file:///mock/document/my photo.jpg' },
      ],
    });
  });

  test('returns the status of an HTTP error', async () => {
    const upload = httpTransport.uploadFile(createRequest());
    getNativeTask(blobUtilModule.fetchBlobForm).callback(null, 'utf8', '<html>', { status: 502 });

    expect(await upload).toEqual({ status: 502, body: '<html>' });
  });

  test('rejects a missing file without sending a request', async () => {
    const request = createRequest({ fileUri: new File(Paths.document, 'absent.jpg').uri });

    await expect(httpTransport.uploadFile(request)).rejects.toThrow('no file at fileUri');
    expect(blobUtilModule.fetchBlobForm).not.toHaveBeenCalled();
  });
});

describe('downloadFile', () => {
  function startDownload() {
    const request = createRequest();
    const download = httpTransport.downloadFile(request);
    const task = getNativeTask(blobUtilModule.fetchBlob);
    const file = new File(`file://${task.options.path}`);
    file.write('body');
    return { request, download, task, file };
  }

  test('returns the file and the content type in any letter case', async () => {
    const { request, download, task, file } = startDownload();
    DeviceEventEmitter.emit('ReactNativeBlobUtilProgress', { taskId: task.taskId });
    task.callback(null, 'path', '', { status: 200, headers: { 'Content-TYPE': 'image/jpeg' } });

    expect(await download).toEqual({
      status: 200,
      temporaryUri: file.uri,
      contentType: 'image/jpeg',
    });
    expect(file.exists).toBe(true);
    expect(request.onProgress).toHaveBeenCalledTimes(1);
  });

  test("bypasses the system's HTTP cache", async () => {
    const { download, task } = startDownload();
    task.callback(null, 'path', '', { status: 200, headers: {} });
    await download;

    expect(task.headers).toEqual({ Authorization: 'Bearer token', 'Cache-Control': 'no-store' });
  });

  test('deletes the body of an HTTP error', async () => {
    const { download, task, file } = startDownload();
    task.callback(null, 'path', '', { status: 404, headers: {} });

    expect(await download).toEqual({ status: 404, temporaryUri: null, contentType: null });
    expect(file.exists).toBe(false);
  });

  test('deletes a partial file', async () => {
    const { download, task, file } = startDownload();
    task.callback('Download interrupted.');

    await expect(download).rejects.toThrow('Download interrupted.');
    expect(file.exists).toBe(false);
  });
});

describe.each([
  ['uploadFile', blobUtilModule.fetchBlobForm],
  ['downloadFile', blobUtilModule.fetchBlob],
])('cancelling %s', (methodName, nativeMethod) => {
  test('rejects and cancels a task that never completes', async () => {
    const controller = new AbortController();
    const transfer = httpTransport[methodName](createRequest({ signal: controller.signal }));
    controller.abort();

    await expect(transfer).rejects.toThrow('canceled');
    expect(blobUtilModule.cancelRequest.mock.lastCall[0]).toBe(getNativeTask(nativeMethod).taskId);
  });

  test('starts no task when the signal is already aborted', async () => {
    const transfer = httpTransport[methodName](createRequest({ signal: AbortSignal.abort() }));

    await expect(transfer).rejects.toThrow('aborted');
    expect(nativeMethod).not.toHaveBeenCalled();
  });
});
