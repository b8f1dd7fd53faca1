import { expect, it } from 'vitest';
import { parseSetting, parseSettings } from './settings';

const environment = {
  DATABASE_URL: 'postgres://tallywalk@db.example.org/tallywalk',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Harbour Services <inspections@example.org>',
  PUBLIC_URL: ' HTTPS://Tallywalk.example.org/ ',
};

it('applies the defaults to empty variables, and normalises PUBLIC_URL', () => {
  expect(parseSettings({ ...environment, PORT: '', TRUST_PROXY: ' ' })).toMatchObject({
    publicUrl: 'https://tallywalk.example.org',
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
});

it('accepts a Unix socket and a list of proxies', () => {
  const DATABASE_URL = 'postgresql://tallywalk@/tallywalk?host=/run/postgresql';
  expect(
    parseSettings({ ...environment, DATABASE_URL, TRUST_PROXY: '::1, 10.0.0.0/8' }),
  ).toMatchObject({
    databaseUrl: DATABASE_URL,
    trustedProxies: ['::1', '10.0.0.0/8'],
  });
});

it('names every missing variable', () => {
  expect(() => parseSettings({})).toThrow(
    /^DATABASE_URL is required.*\nSMTP_URL .*\nMAIL_FROM .*\nPUBLIC_URL .*$/,
  );
  expect(() => parseSetting({}, 'PUBLIC_URL')).toThrow(/^PUBLIC_URL is required.*$/);
});

it.each([
  ['DATABASE_URL', 'mysql://db.example.org/tallywalk'],
  ['SMTP_URL', 'mail.example.org:25'],
  ['SMTP_URL', 'smtp://mail.example.org?maxConnections=0'],
  ['MAIL_FROM', 'Harbour Services'],
  ['PUBLIC_URL', 'localhost:3000'],
  ['PUBLIC_URL', 'https://example.org/tallywalk'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('refuses %s=%s without repeating the value', (name, value) => {
  const parseEnvironment = () => parseSettings({ ...environment, [name]: value });
  expect(parseEnvironment).toThrow(new RegExp(`^${name} must be .*$`));
  expect(parseEnvironment).not.toThrow(value);
});
