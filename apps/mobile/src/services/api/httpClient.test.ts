import { expect, test } from 'vitest';
import { z } from 'zod';
import { createFakeClock } from '../../../../../test/support/fakeClock';
import { createHttpClient } from './httpClient';

/** Starts a JSON call on a transport that never settles. */
function startCall(body) {
  const clock = createFakeClock();
  const call = { clock, request: null, failureKind: null };
  const sendRequest = (request) => new Promise(() => (call.request = request));
  createHttpClient({ httpTransport: { sendRequest }, clock }, 'https://server.invalid')
    .sendJson({ method: body ? 'PUT' : 'GET', path: '/records', body }, z.unknown())
    .catch((error) => (call.failureKind = error.failure.kind));
  return call;
}

/** Returns a body whose JSON has `byteCount` bytes in UTF-8, and about half as many characters. */
function createBody(byteCount) {
  return ['é'.repeat((byteCount - '[""]'.length) / 2)];
}

async function expectTimeoutAfter(call, expectedMs) {
  await call.clock.advanceTime(expectedMs - 1);
  expect([call.failureKind, call.request.signal.aborted]).toEqual([null, false]);
  await call.clock.advanceTime(1);
  expect([call.failureKind, call.request.signal.aborted]).toEqual(['timeout', true]);
}

test.each([
  ['no body', 15_000, undefined],
  ['a body of 20 kB', 15_000, createBody(20_000)],
  ['a body of 400 kB', 115_000, createBody(400_000)],
])('times out a silent call with %s after %i ms', async (_, expectedMs, body) => {
  await expectTimeoutAfter(startCall(body), expectedMs);
});

test('restarts the timeout while the request body makes progress', async () => {
  const call = startCall(createBody(400_000));
  await call.clock.advanceTime(100_000);
  call.request.onProgress(400_000);
  await expectTimeoutAfter(call, 115_000);
});

test.each([
  ['no body', undefined],
  ['a large body', createBody(400_000)],
])('times out 15 seconds after the reply to a call with %s stalls', async (_, body) => {
  const call = startCall(body);
  for (let chunkIndex = 0; chunkIndex < 5; chunkIndex++) {
    await call.clock.advanceTime(10_000);
    call.request.onProgress();
  }
  await expectTimeoutAfter(call, 15_000);
});
