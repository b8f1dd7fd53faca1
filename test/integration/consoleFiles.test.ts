import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestServer } from '../support/testServer';

let consoleDirectory;
let server;

beforeAll(async () => {
  consoleDirectory = await mkdtemp(join(tmpdir(), 'tallywalk-console-'));
  await mkdir(join(consoleDirectory, 'assets'));
  await writeFile(join(consoleDirectory, 'index.html'), '<meta nonce="__CSP_NONCE__">');
  await writeFile(join(consoleDirectory, 'assets', 'index-1a2b.js'), 'export {};\n'.repeat(5000));
  server = await createTestServer({ consoleDirectory });
});

afterAll(async () => {
  await server.close();
  await rm(consoleDirectory, { recursive: true });
});

const fetchPath = (path) => fetch(server.url + path, { redirect: 'manual' });

test.each(['/', '/console'])('redirects %s to the console', async (path) => {
  expect((await fetchPath(path)).headers.get('location')).toBe('/console/');
});

test('serves the document for any page, uncached and with a new style nonce', async () => {
  const nonces = new Set();
  for (const path of ['/console/', '/console/work-orders/1?status=all']) {
    const response = await fetchPath(path);
    const [, nonce] = (await response.text()).match(/nonce="(.+)"/);
    const policy = response.headers.get('content-security-policy');

    expect(response.headers.get('cache-control')).toBe('no-store');
    expect(policy).toContain(`script-src 'self'; style-src 'self' 'nonce-${nonce}';`);
    expect(policy).not.toMatch(/unsafe-|https?:|\*/);
    nonces.add(nonce);
  }
  expect(nonces.size).toBe(2);
});

test('serves an asset compressed and cached for a year', async () => {
  const response = await fetchPath('/console/assets/index-1a2b.js');

  expect(await response.text()).toContain('export {};');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test.each([
  ['gzip, br', 'br'],
  ['gzip', 'gzip'],
])(
  'answers Accept-Encoding "%s" with %s where the build has a Brotli file',
  async (accepted, expected) => {
    const content = 'export const a = 1;\n'.repeat(5000);
    const filePath = join(consoleDirectory, 'assets', 'page-3c4d.js');
    await writeFile(filePath, content);
    await writeFile(`${filePath}.br`, brotliCompressSync(content));

    const response = await fetch(`${server.url}/console/assets/page-3c4d.js`, {
      headers: { 'accept-encoding': accepted },
    });

    expect(await response.text()).toBe(content);
    expect(response.headers.get('content-encoding')).toBe(expected);
    expect(response.headers.get('content-type')).toContain('javascript');
  },
);

test.each(['index-old.js', '..%2Findex.html', '%00', ''])(
  'refuses the asset name "%s" without caching the reply',
  async (fileName) => {
    const response = await fetchPath(`/console/assets/${fileName}`);

    expect(response.status).toBe(404);
    expect(response.headers.get('cache-control')).toBe('no-store');
  },
);
