import {
  ApiError,
  createMessage,
  findSignInIssue,
  hasPermission,
  isStaff,
  resolveSiteAccess,
  type User,
  type UserBody,
} from '@tallywalk/core';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { recordSiteRevocations } from '../../access/siteRevocations';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import type { Transaction } from '../../db/database';
import { isUniqueViolation } from '../../db/errors';
import { sites, users } from '../../db/schema';
import { matchEmailAddress } from '../../emailAddresses';
import { createFieldIssue } from '../../fieldIssues';
import { createValidationError } from '../../http/errorHandler';
import { revokeUserSessions } from '../auth/sessions';
import { skipObsoleteFailures } from '../email/userDeliveries';
import { assertNoLostUpdate, type Precondition } from '../setup/preconditions';
import { runSetupTransaction } from '../setup/setupQueries';
import { assertReferencesExist } from '../setup/setupWrites';
import { reportRemainingWorkOrders } from '../work-orders/handOverWorkOrders';
import { applyDeactivation, type DeactivationOptions } from './deactivation';
import { enqueueAccountEmail } from './invitations';
import { revokePasswordTokens } from './passwordTokens';
import { resolvePassword } from './userPassword';
import {
  ACTIVE_ADMIN_CONDITION,
  convertToUser,
  matchUser,
  type UserKey,
  type UserRow,
} from '../users/userQueries';

const CONFLICT_MESSAGES = {
  email: createMessage('common.validation.emailInUse'),
  username: createMessage('common.accounts.usernameInUse'),
};

function createSignInNameConflict(field: 'email' | 'username', value: string): ApiError {
  return new ApiError('conflict', `${field} ${value} belongs to another account`, [
    createFieldIssue(field, CONFLICT_MESSAGES[field]),
  ]);
}

/** The unique index does not equate the Unicode and Punycode encodings of a domain. */
async function assertAddressIsUnique(transaction: Transaction, { email }: UserRow): Promise<void> {
  if (email === null) return;
  const userCount = await transaction.$count(users, matchEmailAddress(users.email, email));
  if (userCount > 1) throw createSignInNameConflict('email', email);
}

function isActiveAdmin(row: UserRow | undefined): boolean {
  return row?.role === 'admin' && row.deactivatedAt === null;
}

async function assertOtherAdminExists(transaction: Transaction, row: UserRow): Promise<void> {
  const otherAdminCount = await transaction.$count(
    users,
    and(
      eq(users.orgId, row.orgId),
      ne(users.id, row.id),
      ACTIVE_ADMIN_CONDITION,
      // An invitation can have gone to a mistyped address, which would leave nobody to sign in.
      isNotNull(users.passwordHash),
    ),
  );
  if (otherAdminCount > 0) return;
  throw new ApiError('conflict', `User ${row.id} is the last active admin of the organisation`, [
    createFieldIssue(
      row.role === 'admin' ? 'active' : 'role',
      createMessage('common.validation.onlyAdmin'),
    ),
  ]);
}

/** Stores the row that `buildRow` returns, with the effects that follow from what changed. */
async function writeUser(
  { db, clock }: AppContext,
  key: UserKey,
  buildRow: (stored: UserRow | undefined) => Promise<UserRow>,
  options?: DeactivationOptions,
): Promise<User> {
  const savedRow = await runSetupTransaction(db, key.orgId, async (transaction) => {
    const [stored] = await transaction
      .select()
      .from(users)
      .where(matchUser(key))
      .for('no key update');
    const row = await buildRow(stored);
    if (isActiveAdmin(stored) && !isActiveAdmin(row))
      await assertOtherAdminExists(transaction, row);
    await transaction
      .insert(users)
      .values(row)
      .onConflictDoUpdate({ target: [users.orgId, users.id], set: row });
    await assertAddressIsUnique(transaction, row);
    await assertReferencesExist(transaction, sites, { ...key, ids: row.siteIds, path: 'siteIds' });
    if (stored && isStaff(stored.role))
      await recordSiteRevocations(transaction, clock, stored, row);

    const hasNewPassword = row.passwordHash !== stored?.passwordHash;
    const hasNewAddressOrState =
      row.email !== stored?.email || row.deactivatedAt !== stored.deactivatedAt;
    if (stored && hasNewPassword) await revokeUserSessions(transaction, key.orgId, key.id);
    if (stored && (hasNewPassword || hasNewAddressOrState)) {
      await revokePasswordTokens(transaction, key);
    }
    const isInvited = hasNewAddressOrState && row.passwordHash === null && !row.deactivatedAt;
    if (isInvited) await enqueueAccountEmail(transaction, clock, row, 'invitation');
    if (stored && row.staffRoleEndedAt !== stored.staffRoleEndedAt && !row.deactivatedAt) {
      await reportRemainingWorkOrders(transaction, clock, row);
    }
    const changes =
      stored && row.deactivatedAt
        ? await applyDeactivation(transaction, clock, { stored, row }, options)
        : [];
    const emailChanges = await skipObsoleteFailures(transaction, row);
    await recordChanges(transaction, key.orgId, [
      { entity: 'user', entityId: key.id },
      ...changes,
      ...emailChanges,
    ]);
    return row;
  });
  return convertToUser(savedRow);
}

/** Invites a user who has no password. Activating a removed user restores their membership. */
export async function saveUser(
  context: AppContext,
  key: UserKey,
  body: UserBody & Precondition,
  options?: DeactivationOptions,
): Promise<User> {
  const { name, role, active, expected } = body;
  // An admin who mistypes their own address must still be able to sign in.
  const keepsPassword = options?.sender.id === key.id || body.keepsPassword;

  async function buildRow(stored: UserRow | undefined): Promise<UserRow> {
    const { locale = stored?.locale ?? null } = body;
    const { email = stored?.email ?? null, username = stored?.username ?? null } = body;
    const profile = { name, email, username, role, locale, ...resolveSiteAccess(stored, body) };
    const input = { ...profile, email: email ?? '', active };
    assertNoLostUpdate(stored && convertToUser(stored), input, expected);
    const password = await resolvePassword(stored, { ...body, email, keepsPassword });
    const issue = findSignInIssue({ ...profile, hasPassword: password.passwordHash !== null });
    if (issue) throw createValidationError([issue]);
    const now = getTimestamp(context.clock);
    const endsInspectorRole =
      stored &&
      hasPermission(stored.role, 'runInspections') &&
      !hasPermission(role, 'runInspections');
    const endsStaffRole = stored && isStaff(stored.role) && !isStaff(role);
    return {
      ...key,
      ...profile,
      ...password,
      receivesMorningEmail: stored?.receivesMorningEmail ?? true,
      inspectorRoleEndedAt: endsInspectorRole ? now : (stored?.inspectorRoleEndedAt ?? null),
      staffRoleEndedAt: endsStaffRole ? now : (stored?.staffRoleEndedAt ?? null),
      deactivatedAt: active ? null : (stored?.deactivatedAt ?? now),
      removed: !active && stored?.removed === true,
    };
  }

  try {
    return await writeUser(context, key, buildRow, options);
  } catch (error) {
    for (const field of ['email', 'username'] as const) {
      const isConflict = isUniqueViolation(error, `users_${field}_unique`);
      if (isConflict) throw createSignInNameConflict(field, body[field] ?? '');
    }
    throw error;
  }
}

/** Keeps the sessions by default, so that the user's phone can upload its queue. */
export function removeUser(
  context: AppContext,
  key: UserKey,
  options?: DeactivationOptions,
): Promise<User> {
  async function buildRow(stored: UserRow | undefined): Promise<UserRow> {
    if (!stored) throw new ApiError('not_found', `No user has the id ${key.id}`);
    const deactivatedAt = stored.deactivatedAt ?? getTimestamp(context.clock);
    return { ...stored, deactivatedAt, removed: true };
  }
  return writeUser(context, key, buildRow, options);
}
