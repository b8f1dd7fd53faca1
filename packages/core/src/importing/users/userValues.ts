import sortBy from 'lodash/sortBy.js';
import { usernameSchema, isUsername, type Role } from '../../accounts';
import {
  createMessage,
  emailSchema,
  LIMITS,
  parseIssueText,
  truncateText,
  type Language,
  type Message,
} from '../../common';
import { getMatchKey, parseRecipientList, type Site } from '../../setup';
import { groupEntries } from '../plans';
import { createWordParser, quoteCell } from '../sheets/cellText';
import type { FieldValues } from '../sheets/layout';
import { parseRole } from './roleNames';

const parseLanguage = createWordParser<Language>({
  en: 'en, eng, en-GB, en-US, English, inglés',
  es: 'es, spa, esp, es-ES, es-MX, es-US, es-419, Spanish, español, castellano',
});

const parseSiteKeyword = createWordParser({
  all: '*, all, all sites, every site, todos, todas, todos los sitios',
  none: 'none, no sites, ninguno, ninguna, sin sitios',
  unspecified: '-, --, –, —, n/a, na, n/d, not applicable, no aplica',
});

const MAX_SITE_NAME_PART_COUNT = 6;

/** A field is absent where its cell is blank. */
export interface UserValues {
  name: string;
  email?: string;
  username?: string;
  role?: Role;
  language?: Language;
  /** `unspecified` keeps a stored user's sites, and unlike a blank gives a new user none. */
  sites?: 'all' | 'unspecified' | string[];
}

type SitesByKey = Map<string, Pick<Site, 'id' | 'name' | 'archived'>[]>;
type Parsed<Value> = Value | { problem: Message };

function parseSites(text: string, sitesByKey: SitesByKey): Parsed<Pick<UserValues, 'sites'>> {
  const keyword = sitesByKey.has(getMatchKey(text)) ? undefined : parseSiteKeyword(text);
  if (keyword) return { sites: keyword === 'none' ? [] : keyword };
  // A site's name can contain a separator, so the longest run of parts that names a site wins.
  const parts = text.split(/(?=[,;|/\n])/);
  const joinParts = (startIndex: number, count: number) =>
    parts
      .slice(startIndex, startIndex + count)
      .join('')
      .replace(/^[,;|/\n]/, '');
  const siteIds = new Set<string>();
  for (let index = 0; index < parts.length;) {
    let count = Math.min(MAX_SITE_NAME_PART_COUNT, parts.length - index);
    while (count > 1 && !sitesByKey.has(getMatchKey(joinParts(index, count)))) count--;
    const name = joinParts(index, count);
    const [site, duplicateSite] = sitesByKey.get(getMatchKey(name)) ?? [];
    if (site && duplicateSite?.archived === site.archived) {
      return { problem: createMessage('common.importing.ambiguousSite', { name: site.name }) };
    }
    if (site) siteIds.add(site.id);
    else if (name.trim())
      return { problem: createMessage('console.userImport.unknownSite', quoteCell(name)) };
    index += count;
  }
  return { sites: siteIds.size > 0 ? [...siteIds] : 'unspecified' };
}

function parseSignInNames(values: FieldValues): Parsed<Pick<UserValues, 'email' | 'username'>> {
  const hasUsername = values.username !== undefined && isUsername(values.username);
  const emailText = values.email ?? (hasUsername ? undefined : values.username);
  const [address, otherAddress] = parseRecipientList(emailText ?? '');
  const email = otherAddress === undefined ? emailSchema.safeParse(address).data : undefined;
  if (emailText && !email)
    return { problem: createMessage('common.importing.invalidEmail', quoteCell(emailText)) };
  if (!hasUsername) return { email };
  const { data: username, error } = usernameSchema.safeParse(values.username);
  const problem = error && parseIssueText(error.issues[0]?.message ?? '');
  return problem ? { problem } : { email, username };
}

/** Returns a parser for the cells of one user. */
export function createUserParser(sites: Pick<Site, 'id' | 'name' | 'archived'>[]) {
  const sitesByKey = groupEntries(sortBy(sites, 'archived'), ({ name }) => getMatchKey(name));

  return (values: FieldValues): Parsed<UserValues> => {
    const { name = '', lastName = '' } = values;
    const role = parseRole(values.role ?? '');
    const language = parseLanguage(values.language ?? '');
    if (values.role && !role) {
      return { problem: createMessage('console.userImport.unknownRole', quoteCell(values.role)) };
    }
    if (values.language && !language) {
      return {
        problem: createMessage('console.userImport.unknownLanguage', quoteCell(values.language)),
      };
    }
    const isFullName = !lastName || getMatchKey(name).endsWith(` ${getMatchKey(lastName)}`);
    return {
      name: isFullName ? name : truncateText(`${name} ${lastName}`, LIMITS.nameLength),
      role,
      language,
      ...(values.sites ? parseSites(values.sites, sitesByKey) : {}),
      ...parseSignInNames(values),
    };
  };
}
