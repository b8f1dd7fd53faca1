import { createInterface } from 'node:readline';
import {
  emailSchema,
  localeSchema,
  nameSchema,
  passwordSchema,
  timeZoneSchema,
} from '@tallywalk/core';
import { z } from 'zod';
import { createPasswordLink } from '../features/accounts/passwordTokens';
import { createOrganisation } from '../features/auth/createOrganisation';
import { parseFieldIssue } from '../fieldIssues';
import { ConfigurationError, parseSetting } from '../settings';
import { parseOptions, type Command } from './command';

const inputSchema = z.object({
  name: nameSchema,
  'time-zone': z.string('Enter a time zone like Europe/London').pipe(timeZoneSchema),
  locale: localeSchema.optional(),
  'admin-name': nameSchema,
  'admin-email': emailSchema,
  'password-stdin': passwordSchema.nullable(),
});

async function readStdinLine(): Promise<string> {
  try {
    for await (const line of createInterface({ input: process.stdin })) return line;
    return '';
  } finally {
    process.stdin.destroy();
  }
}

export const prepareCreateOrganisation: Command = async (args) => {
  const options = parseOptions(args, {
    name: { type: 'string' },
    'time-zone': { type: 'string' },
    locale: { type: 'string' },
    'admin-name': { type: 'string' },
    'admin-email': { type: 'string' },
    'password-stdin': { type: 'boolean' },
  });
  const password = options['password-stdin'] ? await readStdinLine() : null;
  const { data: input, error } = inputSchema.safeParse({ ...options, 'password-stdin': password });
  if (error) {
    const issues = error.issues.map(({ path, message }) =>
      parseFieldIssue(path.join('.'), message),
    );
    throw new ConfigurationError(
      issues.map(({ path, message }) => `--${path}: ${message}`).join('\n'),
    );
  }
  const publicUrl = password === null ? parseSetting(process.env, 'PUBLIC_URL') : null;

  return ({ db, clock }) =>
    db.transaction(async (transaction) => {
      const { organisation, admin } = await createOrganisation(transaction, {
        name: input.name,
        timeZone: input['time-zone'],
        locale: input.locale,
        adminName: input['admin-name'],
        adminEmail: input['admin-email'],
        adminPassword: password,
      });
      const summary = `Created ${organisation.name} (${organisation.id}) with the admin ${admin.email}.`;
      if (publicUrl === null) return summary;

      const linkContext = { db: transaction, clock, settings: { publicUrl } };
      const link = await createPasswordLink(linkContext, admin, 'invitation');
      return `${summary}\nOpen this link to set the password. It works once.\n${link}`;
    });
};
