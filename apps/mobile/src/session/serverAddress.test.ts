import { expect, test } from 'vitest';
import { parseServerAddress } from './serverAddress';

test.each([
  ['tallywalk.example.org', 'https://tallywalk.example.org'],
  ['  HTTPS://Tallywalk.Example.org:443/ \n', 'https://tallywalk.example.org'],
  ['https://example.org/console/set-password#token=abc', 'https://example.org'],
  ['https://example.org/r/abc', 'https://example.org'],
  ['https://console.example.org/?from=mail', 'https://console.example.org'],
  ['example.org:8443/tallywalk/', 'https://example.org:8443/tallywalk'],
])('normalises %j', (text, serverUrl) => {
  expect(parseServerAddress(text, false)).toEqual({ ok: true, serverUrl });
});

test.each(['', 'two words', 'name@example.org', 'ftp://example.org', 'a'.repeat(200)])(
  'refuses %j',
  (text) => {
    expect(parseServerAddress(text, true)).toEqual({ ok: false, errorCode: 'invalid_server_url' });
  },
);

test('accepts http only where cleartext is allowed', () => {
  expect(parseServerAddress('http://example.org', true).ok).toBe(true);
  expect(parseServerAddress('http://example.org', false)).toMatchObject({
    errorCode: 'insecure_server_url',
  });
});

test("takes the server's address from a pasted app link", () => {
  expect(parseServerAddress('https://example.org/app/work-orders/1', false)).toEqual({
    ok: true,
    serverUrl: 'https://example.org',
  });
});
