import compact from 'lodash/compact.js';
import union from 'lodash/union.js';
import uniq from 'lodash/uniq.js';
import type { User } from '../../accounts';
import { createMessage, type Message } from '../../common';
import { getMatchKey } from '../../setup';
import { groupEntries } from '../plans';
import type { SourceRecord } from '../sheets/records';
import type { UserValues } from './userValues';

/** One person, who can have a row for each of their sites. */
export interface UserMatch {
  records: [SourceRecord, ...SourceRecord[]];
  values: UserValues;
  stored: User | undefined;
}

const SINGLE_VALUE_FIELDS = ['email', 'username', 'role', 'language'] as const;

const listSignInNames = ({ email, username }: UserValues | User) => compact([email, username]);

function mergeValues(first: UserValues, second: UserValues): UserValues | undefined {
  const hasConflict = SINGLE_VALUE_FIELDS.some(
    (field) => second[field] && second[field] !== first[field],
  );
  if (hasConflict || getMatchKey(first.name) !== getMatchKey(second.name)) return undefined;
  if (first.sites === 'all' || second.sites === 'all') return { ...first, sites: 'all' };
  const siteLists = [first.sites, second.sites].filter((sites) => Array.isArray(sites));
  return {
    ...first,
    sites: siteLists.length > 0 ? union(...siteLists) : (first.sites ?? second.sites),
  };
}

/** Returns a function that tells whether one of `records`, which may be invalid, names a user. */
export function createMentionDetector(records: SourceRecord[]) {
  const keys = new Set(
    records.flatMap(({ values: { name, lastName, email, username } }) =>
      compact([email, username, compact([name, lastName]).join(' ')]).map(getMatchKey),
    ),
  );
  return (user: User): boolean =>
    [user.name, ...listSignInNames(user)].some((text) => keys.has(getMatchKey(text)));
}

/** Matches a row by its e-mail address or username, or where it has neither by its name. */
export function createUserMatcher(users: User[]) {
  const userBySignInName = new Map(
    users.flatMap((user) => listSignInNames(user).map((name) => [name, user])),
  );
  const usersByName = groupEntries(users, ({ name }) => getMatchKey(name));
  const matchByKey = new Map<string, UserMatch>();
  const matches: UserMatch[] = [];

  /** Returns the row's problem, in which case it has added nothing. */
  function addRecord(record: SourceRecord, values: UserValues): Message | undefined {
    const signInNames = listSignInNames(values);
    const [stored, otherUser] =
      signInNames.length > 0
        ? uniq(compact(signInNames.map((name) => userBySignInName.get(name))))
        : (usersByName.get(getMatchKey(values.name)) ?? []);
    if (otherUser) return createMessage('console.userImport.ambiguousUser');
    for (const field of ['email', 'username'] as const) {
      const storedValue = stored?.[field];
      if (storedValue && values[field] && storedValue !== values[field]) {
        return createMessage('console.userImport.differentSignInName', {
          name: stored.name,
          value: storedValue,
        });
      }
    }

    const keys = compact([
      ...signInNames.map((name) => `signIn:${name}`),
      stored && `id:${stored.id}`,
      signInNames.length === 0 && `name:${getMatchKey(values.name)}`,
    ]);
    const [earlier] = compact(keys.map((key) => matchByKey.get(key)));
    if (!earlier) {
      const match: UserMatch = { records: [record], values, stored };
      for (const key of keys) matchByKey.set(key, match);
      matches.push(match);
      return undefined;
    }
    const { row } = earlier.records[0];
    // Two people can have one name, so only a sign-in name joins rows.
    if (signInNames.length === 0) return createMessage('console.userImport.repeatedName', { row });
    const mergedValues = mergeValues(earlier.values, values);
    if (!mergedValues) return createMessage('console.userImport.repeatedSignInName', { row });
    earlier.values = mergedValues;
    earlier.records.push(record);
    return undefined;
  }

  return {
    matches,
    addRecord,
    hasStoredName: (name: string) => usersByName.has(getMatchKey(name)),
  };
}
