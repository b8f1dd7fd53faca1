import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';
import { findSignInIssue, resolveSiteAccess, type SiteAccess, type User } from '../../accounts';
import {
  createMessage,
  getLanguageLocale,
  LANGUAGE_NAMES,
  LOCALE_SETTINGS,
  parseIssueText,
  truncateText,
  type Message,
} from '../../common';
import { getMatchKey, type Site } from '../../setup';
import {
  createSkippedRow,
  findSkippedRow,
  isLeftOutByDefault,
  type FieldChange,
  type ImportPlan,
  type PlannedRow,
  type PreviewText,
} from '../plans';
import { isMajority, normaliseWords } from '../sheets/cellText';
import type { SourceRecord, SourceTable } from '../sheets/records';
import { createMentionDetector, createUserMatcher, type UserMatch } from './matchUsers';
import { createUserParser } from './userValues';

const MAX_USERNAME_STEM_LENGTH = 40;
const SHOWN_FIELDS = ['name', 'email', 'username', 'role', 'sites', 'language'] as const;

type Profile = Pick<
  User,
  'name' | 'email' | 'username' | 'role' | 'locale' | 'hasAllSites' | 'siteIds'
>;

export interface PlannedUser {
  row: number;
  id: string;
  profile: Profile;
  stored: User | undefined;
  /** The username was made from the name, so another may replace it where it is taken. */
  isUsernameGenerated: boolean;
}

export interface UserImportPlan extends ImportPlan {
  /** The new and the changed users. */
  users: PlannedUser[];
}

interface UserSetup {
  users: User[];
  sites: Pick<Site, 'id' | 'name' | 'archived'>[];
  currentUserId: string;
}

function createUsernameGenerator(takenUsernames: (string | null | undefined)[]) {
  const usernames = new Set(takenUsernames);
  return (name: string): string => {
    const stem =
      truncateText(normaliseWords(name), MAX_USERNAME_STEM_LENGTH).trim().replaceAll(' ', '.') ||
      'user';
    let username = stem;
    for (let suffix = 2; usernames.has(username); suffix++) username = `${stem}${suffix}`;
    usernames.add(username);
    return username;
  };
}

/**
 * Returns no field where the stored sites, or a new user's default, apply. With `hasSkippedSites`
 * the listed sites are incomplete, so they extend the stored ones.
 */
function getRequestedAccess(
  { values, stored }: UserMatch,
  hasSkippedSites: boolean,
): Partial<SiteAccess> {
  const { sites, role = stored?.role } = values;
  if (sites === 'all') return { hasAllSites: true };
  if (sites === 'unspecified') return stored ? {} : { siteIds: [] };
  if (!sites || !stored || !hasSkippedSites) return { siteIds: sites };
  // All sites are not carried into another role, so a former admin gets only those listed.
  return stored.hasAllSites && role === stored.role
    ? {}
    : { siteIds: union(stored.siteIds, sites) };
}

/** A blank cell keeps the stored value. */
function buildProfile(
  match: UserMatch,
  { hasLastNameColumn, hasSkippedSites }: Record<'hasLastNameColumn' | 'hasSkippedSites', boolean>,
): Profile {
  const { records, values, stored } = match;
  const { language } = values;
  const role = values.role ?? stored?.role ?? 'inspector';
  const access = getRequestedAccess(match, hasSkippedSites);
  const isLastNameBlank = hasLastNameColumn && !records[0].values.lastName;
  return {
    name:
      stored && (isLastNameBlank || getMatchKey(stored.name) === getMatchKey(values.name))
        ? stored.name
        : values.name,
    email: values.email ?? stored?.email ?? '',
    username: values.username ?? stored?.username ?? null,
    role,
    locale: language ? getLanguageLocale(language) : (stored?.locale ?? null),
    ...resolveSiteAccess(stored, { role, ...access }),
  };
}

function describeProfile(profile: Profile, siteNameById: Map<string, string>) {
  const siteNames = profile.siteIds
    .map((id) => siteNameById.get(id))
    .sort()
    .join(', ');
  return {
    name: profile.name,
    email: profile.email,
    username: profile.username ?? '',
    role: createMessage(`common.roles.${profile.role}`),
    sites:
      siteNames ||
      createMessage(
        profile.hasAllSites ? 'console.userImport.allSites' : 'console.userImport.noSites',
      ),
    language: profile.locale ? LANGUAGE_NAMES[LOCALE_SETTINGS[profile.locale].language] : '',
  } satisfies Record<string, PreviewText>;
}

function findProfileProblem(
  { values, stored }: UserMatch,
  profile: Profile,
  currentUserId: string,
): Message | null {
  if (stored?.id === currentUserId && profile.role !== stored.role)
    return createMessage('console.userImport.ownRole');
  if (profile.role === 'client' && values.sites === 'all')
    return createMessage('console.userImport.clientSites');
  const issue = findSignInIssue({ ...profile, hasPassword: true });
  return issue && parseIssueText(issue.message);
}

/** In a table of full rows, a lone cell is a footnote or a team's name, and must get no account. */
function excludeRemarks(records: SourceRecord[]): SourceRecord[] {
  const countCells = ({ cells }: SourceRecord) => compact(cells).length;
  if (!isMajority(records, (record) => countCells(record) > 2)) return records;
  const exclusion = createMessage('console.userImport.remark');
  return records.map((record) =>
    countCells(record) > 1 || record.isForced || record.exclusion || record.problem
      ? record
      : { ...record, exclusion },
  );
}

/** It never changes a password or an existing sign-in name, and activates nobody. */
export function planUserImport(
  table: SourceTable,
  { users, sites, currentUserId }: UserSetup,
  createId: () => string,
): UserImportPlan {
  const rows: PlannedRow[] = [];
  const plannedUsers: PlannedUser[] = [];
  const parseUser = createUserParser(sites);
  const { matches, addRecord, hasStoredName } = createUserMatcher(users);
  for (const record of excludeRemarks(table.records)) {
    const skippedRow = findSkippedRow(table, record, ['name']);
    if (skippedRow) {
      rows.push(skippedRow);
      continue;
    }
    const values = parseUser(record.values);
    const problem = 'problem' in values ? values.problem : addRecord(record, values);
    if (problem) rows.push(createSkippedRow(record, 'problem', problem));
  }

  const skippedRowNumbers = new Set(rows.map(({ row }) => row));
  const isInSkippedRow = createMentionDetector(
    table.records.filter(
      (record) =>
        skippedRowNumbers.has(record.row) && record.values.sites && !isLeftOutByDefault(record),
    ),
  );
  const siteNameById = new Map(sites.map(({ id, name }) => [id, name]));
  const generateUsername = createUsernameGenerator(
    [...users, ...matches.map(({ values }) => values)].map(({ username }) => username),
  );
  const hasLastNameColumn = table.layout.columns.lastName !== undefined;
  for (const match of matches) {
    const { records, stored } = match;
    const isInactive = stored?.active === false;
    const hasSkippedSites = stored !== undefined && isInSkippedRow(stored);
    const profile = isInactive
      ? stored
      : buildProfile(match, { hasLastNameColumn, hasSkippedSites });
    const isUsernameGenerated = !profile.email && !profile.username;
    if (isUsernameGenerated) profile.username = generateUsername(profile.name);
    const problem = findProfileProblem(match, profile, currentUserId);
    if (problem) {
      for (const record of records) rows.push(createSkippedRow(record, 'problem', problem));
      continue;
    }

    const texts = describeProfile(profile, siteNameById);
    const storedTexts = stored ? describeProfile(stored, siteNameById) : texts;
    const changes = SHOWN_FIELDS.filter((field) => !isEqual(texts[field], storedTexts[field])).map(
      (field): FieldChange => ({ field, from: storedTexts[field], to: texts[field] }),
    );
    const [{ row }, ...repeatedRecords] = records;
    const details = compact(SHOWN_FIELDS.slice(1).map((field) => texts[field]));
    const plannedRow: PlannedRow = {
      row,
      outcome: 'unchanged',
      title: profile.name,
      details,
      changes,
    };
    if (isInactive) plannedRow.note = createMessage('console.userImport.inactive');
    if (!stored && hasStoredName(profile.name))
      plannedRow.note = createMessage('console.userImport.sameName');
    if (!stored || changes.length > 0) {
      plannedRow.outcome = stored ? 'updated' : 'created';
      plannedUsers.push({
        row,
        id: stored?.id ?? createId(),
        profile,
        stored,
        isUsernameGenerated,
      });
    }
    rows.push(plannedRow);
    const note = createMessage('console.userImport.repeatedUser', { row });
    for (const record of repeatedRecords) {
      rows.push({ ...plannedRow, row: record.row, outcome: 'repeated', changes: [], note });
    }
  }
  return { rows: sortBy(rows, 'row'), users: plannedUsers };
}
