import { areaSchema, hasSite, type SiteAccess, siteSchema } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import type { Databases } from '../../database/partition';

// Unsent work can name a site that its user has lost. Its site and area then stay in the cache as
// archived records with a name alone, which screens can show and pickers do not offer.

function listUnsentLocations({
  work,
}: Databases): { siteId?: string | null; areaId?: string | null }[] {
  const { drafts, formDrafts, queue } = work;
  return [
    ...drafts.getDrafts(),
    ...formDrafts
      .getRecords()
      .map((draft) => ('workOrder' in draft ? draft.workOrder : draft.values)),
    ...queue.getPendingItems().map((item) => queue.getPayload(item.id).body),
  ];
}

/** Copies the names that unsent work needs to its own store. Call it before the cache loses any. */
export function saveWorkLocations(databases: Databases): void {
  const { work, cache } = databases;
  const saved = work.locations.getValue();
  const locations = listUnsentLocations(databases);
  const sites = uniq(compact(locations.map(({ siteId }) => siteId))).flatMap((id) => {
    const site = cache.sites.getRecord(id) ?? saved.sites.find((entry) => entry.id === id);
    const emptyFields = { recipientEmails: [], escalationRuleId: null, archived: true };
    return site ? siteSchema.parse({ ...pick(site, 'id', 'orgId', 'name'), ...emptyFields }) : [];
  });
  const areas = uniq(compact(locations.map(({ areaId }) => areaId))).flatMap((id) => {
    const area = cache.areas.getRecord(id) ?? saved.areas.find((entry) => entry.id === id);
    return area
      ? areaSchema.parse({ ...pick(area, 'id', 'siteId', 'name', 'code'), archived: true })
      : [];
  });
  if (!isEqual({ sites, areas }, saved)) work.locations.setValue({ sites, areas });
}

/** Puts the saved names outside the user's sites into the cache, where it has no record of them. */
export function restoreWorkLocations({ work, cache }: Databases, user: SiteAccess): void {
  const { sites, areas } = work.locations.getValue();
  for (const site of sites) {
    if (!hasSite(user, site.id) && !cache.sites.getRecord(site.id))
      cache.sites.putRecord(site.id, site);
  }
  for (const area of areas) {
    if (!hasSite(user, area.siteId) && !cache.areas.getRecord(area.id))
      cache.areas.putRecord(area.id, area);
  }
}
