import { expect, test } from 'vitest';
import { getAppLinkPath, getAppSchemeUrl, parseAppLink } from './appLinks';

const SERVER_URL = 'https://tallywalk.example.org:8443';

test.each([{ route: 'signIn' }, { route: 'workOrder', id: crypto.randomUUID() }])(
  'reads the $route link in both of its forms',
  (target) => {
    const path = getAppLinkPath(target);
    const urls = [
      SERVER_URL + path,
      `${SERVER_URL}${path}/?utm_source=mail&server=https://other.example.org#top`,
      getAppSchemeUrl(SERVER_URL, path),
    ];
    for (const url of urls)
      expect(parseAppLink(url)).toEqual({ serverAddress: SERVER_URL, target });
  },
);

test.each([
  [`${SERVER_URL}/app/later-feature`, { serverAddress: SERVER_URL, target: null }],
  ['tallywalk://open/app/sync?server=%E0%A4%A', { serverAddress: '', target: { route: 'sync' } }],
  [`${SERVER_URL}/console/`, null],
  ['exp+tallywalk://expo-development-client/?url=x', null],
  ['', null],
])('reads %j as %j', (url, expectedLink) => {
  expect(parseAppLink(url)).toEqual(expectedLink);
});
