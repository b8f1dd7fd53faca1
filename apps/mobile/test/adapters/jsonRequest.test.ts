import { NativeModules } from 'react-native';
import { httpTransport } from '../../src/platform/native/httpTransport';
import { acceptNativeRequest } from '../support/nativeRequests';

const { Networking } = NativeModules;

function createRequest(signal) {
  return {
    method: 'PUT',
    url: 'https://server.invalid/inspections/1',
    headers: { Authorization: 'Bearer token', 'Content-Type': 'application/json' },
    body: '{"results":[]}',
    signal,
    onProgress: jest.fn(),
  };
}

function startRequest() {
  const controller = new AbortController();
  const request = createRequest(controller.signal);
  const response = httpTransport.sendRequest(request);
  return { controller, request, response, ...acceptNativeRequest() };
}

test('sends the request with cookies, and asks for the reply in chunks', () => {
  const { request, nativeRequest } = startRequest();

  expect(nativeRequest).toMatchObject({
    method: 'PUT',
    url: request.url,
    headers: { authorization: 'Bearer token', 'content-type': 'application/json' },
    data: { string: request.body },
    incrementalUpdates: true,
    timeout: 3_600_000,
    withCredentials: true,
  });
});

test("reports the body's size on upload progress, and each chunk of the reply", async () => {
  const { request, response, emitEvent } = startRequest();
  emitEvent('didSendNetworkData', 28, 14);
  emitEvent('didReceiveNetworkResponse', 200, {});
  emitEvent('didReceiveNetworkIncrementalData', '{"id":', -1, -1);
  emitEvent('didReceiveNetworkIncrementalData', '"1"}', -1, -1);
  expect(request.onProgress.mock.calls).toEqual([[14], [], []]);

  emitEvent('didCompleteNetworkResponse', null);
  expect(await response).toEqual({ status: 200, body: '{"id":"1"}' });
});

test.each([204, 502])('returns status %i with an empty body', async (status) => {
  const { response, emitEvent } = startRequest();
  emitEvent('didReceiveNetworkResponse', status, {});
  emitEvent('didCompleteNetworkResponse', null);

  expect(await response).toEqual({ status, body: '' });
});

test.each([
  ['Connection reset', false],
  ['timed out', true],
])('rejects when the system ends the reply with "%s"', async (message, isTimeout) => {
  const { response, emitEvent } = startRequest();
  emitEvent('didReceiveNetworkResponse', 200, {});
  emitEvent('didReceiveNetworkIncrementalData', '{"id":', -1, -1);
  emitEvent('didCompleteNetworkResponse', message, isTimeout);

  await expect(response).rejects.toThrow(message);
});

test('rejects and cancels the native request when the signal aborts', async () => {
  const { controller, response, nativeRequest } = startRequest();
  controller.abort();

  await expect(response).rejects.toThrow('aborted');
  expect(Networking.abortRequest).toHaveBeenCalledWith(nativeRequest.id);
});

test('starts no request when the signal is already aborted', async () => {
  const response = httpTransport.sendRequest(createRequest(AbortSignal.abort()));

  await expect(response).rejects.toThrow('aborted');
  expect(Networking.sendRequest).not.toHaveBeenCalled();
});
