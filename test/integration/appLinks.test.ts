import { expect, onTestFinished, test } from 'vitest';
import { parseSettings } from '../../apps/server/src/settings';
import { createTestServer } from '../support/testServer';

const FINGERPRINT = Array(32).fill('1A').join(':');
const ENVIRONMENT = {
  DATABASE_URL: 'postgres://db.example.org/tallywalk',
  SMTP_URL: 'smtp://mail.example.org',
  MAIL_FROM: 'tallywalk@example.org',
  PUBLIC_URL: 'https://tallywalk.example.org',
  IOS_APP_ID: 'ABCDE12345.org.example.tallywalk',
  ANDROID_APP_ID: 'org.example.tallywalk',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
};

test('serves both association files as JSON, and sends a browser to the fallback page', async () => {
  const { iosAppId, androidApp } = parseSettings(ENVIRONMENT);
  const server = await createTestServer({ settings: { iosAppId, androidApp } });
  onTestFinished(server.close);
  const getJson = async (name) => (await server.request('GET', `/.well-known/${name}`)).body;

  expect((await getJson('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: [ENVIRONMENT.IOS_APP_ID], components: [{ '/': '/app/*' }, { '/': '/a/*' }] },
  ]);
  expect(await getJson('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.tallywalk',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
  const { headers } = await server.request('GET', '/app/sign-in');
  expect(headers.get('location')).toBe('/console/app/sign-in');
});

test.each([
  ['IOS_APP_ID', 'org.example.tallywalk'],
  ['ANDROID_CERT_FINGERPRINTS', '1A:2B'],
  ['ANDROID_CERT_FINGERPRINTS', ''],
])('refuses to start with %s=%s', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});
