import mapValues from 'lodash/mapValues.js';
import { z } from 'zod';
import { convertToAsciiAddress } from './emailAddresses';

const MAX_PORT = 65_535;
const PORT_MESSAGE = `must be an integer from 0 to ${MAX_PORT}`;
const SHA256_PATTERN = /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/;

/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}

// Messages never repeat a value, because a URL can hold a password.
function createRequiredSchema(isValid: (value: string) => boolean, expectation: string) {
  return z
    .string(`is required: set it to ${expectation}`)
    .refine(isValid, `must be ${expectation}`);
}

function isUrlWithHost(value: string, protocols: string[]): boolean {
  const url = URL.canParse(value) ? new URL(value) : null;
  return url !== null && protocols.includes(url.protocol) && url.hostname !== '';
}

function isOrigin(value: string): boolean {
  if (!isUrlWithHost(value, ['http:', 'https:'])) return false;
  const { href, origin } = new URL(value);
  return href === `${origin}/`;
}

function hasValidConnectionCount(smtpUrl: string): boolean {
  const count = URL.canParse(smtpUrl) ? new URL(smtpUrl).searchParams.get('maxConnections') : null;
  return count === null || /^[1-9]\d*$/.test(count);
}

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z.object({
  DATABASE_URL: createRequiredSchema(
    // A Unix socket address has no host, which the URL parser requires after a user name.
    (value) => /^postgres(ql)?:\/\//.test(value) && URL.canParse(value.replace('@/', '@socket/')),
    'a URL like postgres://user:password@127.0.0.1:5432/tallywalk',
  ),
  SMTP_URL: createRequiredSchema(
    (value) => isUrlWithHost(value, ['smtp:', 'smtps:']),
    'a URL like smtp://127.0.0.1:2525',
  ).refine(hasValidConnectionCount, 'must be a URL whose maxConnections is a positive integer'),
  MAIL_FROM: createRequiredSchema(
    (value) =>
      z.regexes.html5Email.test(
        convertToAsciiAddress(/^[^<>\r\n]*<(.*)>$/.exec(value)?.[1] ?? value),
      ),
    'an e-mail address like Tallywalk <tallywalk@example.org>',
  ),
  PUBLIC_URL: createRequiredSchema(
    isOrigin,
    'a URL with no path, like https://example.org',
  ).transform((url) => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .refine((port) => Number.isInteger(port) && port >= 0 && port <= MAX_PORT, PORT_MESSAGE)
    .default(3000),
  TRUST_PROXY: z
    .string()
    .transform((value) => value.split(/[\s,]+/))
    .refine(
      (addresses) => addresses.every((address) => proxyAddressSchema.safeParse(address).success),
      'must be IP addresses or CIDR ranges, separated by commas',
    )
    .default([]),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z0-9]{10}\.[\w.-]+$/,
      'must be a team id and a bundle identifier, like ABCDE12345.org.example.tallywalk',
    )
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name, like org.example.tallywalk')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((value) => value.toUpperCase().split(/[\s,]+/))
    .refine(
      (fingerprints) => fingerprints.every((fingerprint) => SHA256_PATTERN.test(fingerprint)),
      'must be SHA-256 fingerprints like 14:6D:…:E5, separated by commas',
    )
    .optional(),
});

export interface Settings {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  trustedProxies: string[];
  iosAppId?: string;
  androidApp?: { id: string; fingerprints: string[] };
}

type Environment = Record<string, string | undefined>;

/** Treats an empty variable as unset. Throws a `ConfigurationError` that names each bad one. */
function parseVariables<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(mapValues(environment, (value) => value?.trim() || undefined));
  if (result.success) return result.data;
  throw new ConfigurationError(
    result.error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join('\n'),
  );
}

/** Reads one variable, for a command that needs no other. */
export function parseSetting(
  environment: Environment,
  name: 'DATABASE_URL' | 'PUBLIC_URL',
): string {
  const schema = z.record(z.literal(name), environmentSchema.shape[name]);
  return parseVariables(schema, { [name]: environment[name] })[name];
}

export function parseSettings(environment: Environment): Settings {
  const variables = parseVariables(environmentSchema, environment);
  const { ANDROID_APP_ID: id, ANDROID_CERT_FINGERPRINTS: fingerprints } = variables;
  if (!id !== !fingerprints) {
    throw new ConfigurationError(
      'ANDROID_APP_ID and ANDROID_CERT_FINGERPRINTS must be set together',
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUST_PROXY,
    iosAppId: variables.IOS_APP_ID,
    androidApp: id && fingerprints ? { id, fingerprints } : undefined,
  };
}
