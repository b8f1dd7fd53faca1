import {
  ApiError,
  createIssueText,
  createMessage,
  type Site,
  type SiteBody,
} from '@tallywalk/core';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { createStaffScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { Change } from '../../db/changeLog';
import type { Transaction } from '../../db/database';
import { sites, users } from '../../db/schema';
import { createFieldIssue } from '../../fieldIssues';
import { createValidationError } from '../../http/errorHandler';

type RequestSettings = Pick<Site, 'acceptsRequests' | 'defaultAssigneeId'>;

async function assertActiveStaff(transaction: Transaction, orgId: string, userId: string) {
  const condition = and(
    matchRecords(users, createStaffScope(orgId), [userId]),
    ne(users.role, 'client'),
    isNull(users.deactivatedAt),
  );
  if ((await transaction.$count(users, condition)) > 0) return;
  throw new ApiError(
    'unknown_reference',
    `defaultAssigneeId must name an active staff user, got ${userId}`,
    [createFieldIssue('defaultAssigneeId', createMessage('common.validation.unknownReference'))],
  );
}

/** Validates the request settings of a site's write. One that `input` leaves out is kept. */
export async function resolveRequestSettings(
  transaction: Transaction,
  input: SiteBody & Pick<Site, 'orgId'>,
  stored: RequestSettings = { acceptsRequests: false, defaultAssigneeId: null },
): Promise<RequestSettings> {
  const { acceptsRequests = stored.acceptsRequests, defaultAssigneeId = stored.defaultAssigneeId } =
    input;
  if (acceptsRequests && defaultAssigneeId === null) {
    const message = createIssueText('common.requests.assigneeRequired');
    throw createValidationError([{ path: 'defaultAssigneeId', message }]);
  }
  if (defaultAssigneeId !== null && defaultAssigneeId !== stored.defaultAssigneeId) {
    await assertActiveStaff(transaction, input.orgId, defaultAssigneeId);
  }
  return { acceptsRequests: acceptsRequests ?? false, defaultAssigneeId };
}

/** Call it within `runSetupTransaction`, and record its changes. */
export async function replaceDefaultAssignee(
  transaction: Transaction,
  previous: { orgId: string; id: string },
  defaultAssigneeId: string,
): Promise<Change[]> {
  const changedSites = await transaction
    .update(sites)
    .set({ defaultAssigneeId })
    .where(and(eq(sites.orgId, previous.orgId), eq(sites.defaultAssigneeId, previous.id)))
    .returning({ id: sites.id });
  return changedSites.map(({ id }) => ({ entity: 'site', entityId: id }));
}
