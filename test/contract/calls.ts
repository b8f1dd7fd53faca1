import { randomUUID } from 'node:crypto';
import { buildCreateWrite, changesReplySchema, HOUR_MS } from '@tallywalk/core';

export function putInspection(
  { request, clock, inspector, site, area, template },
  { id = randomUUID(), user = inspector, ratings = [5, 3], photoIds = [], ...overrides } = {},
) {
  const body = {
    siteId: site.id,
    areaId: area.id,
    templateId: template.id,
    templateVersion: template.version,
    startedAt: clock.getTimestamp(),
    submittedAt: clock.getTimestamp(),
    results: ratings.map((rating, index) => ({
      itemId: template.items[index].id,
      rating,
      photoIds: index === 0 ? photoIds : [],
    })),
    ...overrides,
  };
  return request('PUT', `/inspections/${id}`, { user, body });
}

export function createWriteContext({ clock }) {
  clock.advanceTime(1000);
  return { nowMs: clock.getTimeMs(), createId: randomUUID };
}

/** Creates an order of the inspector's for the assignee, and returns the stored record. */
export async function createWorkOrder(organisation) {
  const { request, clock, inspector, assignee, site } = organisation;
  const fields = {
    title: 'Fix the tap',
    siteId: site.id,
    priority: 'high',
    assigneeId: assignee.id,
    dueAt: clock.getTimestamp(HOUR_MS),
  };
  const body = buildCreateWrite(fields, createWriteContext(organisation));
  return (await request('PUT', `/workorders/${randomUUID()}`, { user: inspector, body })).body;
}

/** Follows the feed to its end, from `since` or else from bootstrap's cursor. */
export async function pullChanges({ request }, user, since = undefined) {
  const pages = [];
  let cursor = since ?? (await request('GET', '/sync/bootstrap', { user })).body.cursor;
  do {
    const reply = await request('GET', `/sync/changes?since=${cursor}`, { user });
    pages.push(changesReplySchema.parse(reply.body));
    cursor = reply.body.cursor;
  } while (pages.at(-1).hasMore);
  return { cursor, getRecords: (collectionName) => pages.flatMap((page) => page[collectionName]) };
}
