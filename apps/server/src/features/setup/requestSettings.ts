import { createIssueText, type Site, type SiteBody } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import type { Change } from '../../db/changeLog';
import type { Transaction } from '../../db/database';
import { sites } from '../../db/schema';
import { createValidationError } from '../../http/errorHandler';
import { assertActiveStaff } from '../users/userQueries';

type RequestSettings = Pick<Site, 'acceptsRequests' | 'defaultAssigneeId'>;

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
    await assertActiveStaff(
      transaction,
      { orgId: input.orgId, id: defaultAssigneeId },
      'defaultAssigneeId',
    );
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
