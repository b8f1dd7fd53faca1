import assert from 'node:assert/strict';
import { hasSite } from '@tallywalk/core';
import { readDiskText } from '../support/memoryStorage';
import { putRecord } from './adminRequests';
import { countFault, injectDeviceFault } from './faults';
import { selectRows } from './queries';

async function setSiteAccess(simulation, user, access) {
  const { id, name, email, role } = user;
  await putRecord(simulation, `/admin/users/${id}`, { name, email, role, active: true, ...access });
  Object.assign(user, access);
}

/** Takes a phone offline, and gives its user other sites. */
export async function changeSites(simulation) {
  const { random, actors, areas, backup, inactiveUser } = simulation;
  const actor = random.pickElement(actors);
  if (backup || actor.user === inactiveUser) return;
  countFault(simulation, 'changeSites');
  await injectDeviceFault(simulation, actor, 'enableAirplaneMode');
  await simulation.clock.waitUntilIdle();
  const siteIds = areas.map((area) => area.siteId).filter(() => random.getBoolean(0.5));
  await setSiteAccess(simulation, actor.user, { hasAllSites: false, siteIds });
}

/** For the time from a backup to its restore: a phone cannot send again what it had to delete. */
export async function grantAllSites(simulation) {
  for (const { user } of simulation.actors) {
    await setSiteAccess(simulation, user, { hasAllSites: true, siteIds: [] });
  }
}

/** A phone offers its user's sites and those of their orders, and stores no other site's inspection. */
export async function checkPhoneSites(simulation) {
  const rows = await selectRows(simulation, 'id, site_id', 'inspections');
  for (const { phone, user } of simulation.actors) {
    const orderSiteIds = phone
      .getWorkOrders()
      .getOrderList('allWorkOrders')
      .map((order) => order.siteId);
    const expectedIds = simulation.areas
      .map((area) => area.siteId)
      .filter((siteId) => hasSite(user, siteId) || orderSiteIds.includes(siteId));
    const sites = phone.getSetup().searchWorkOrderSites('');
    assert.deepEqual(sites.map((site) => site.id).sort(), expectedIds.sort());

    const storedIds = new Set(readDiskText(phone.disk).match(/[\da-f]{8}-[\da-f-]{27}/g));
    for (const { id, site_id: siteId } of rows) {
      assert.equal(storedIds.has(id), hasSite(user, siteId), `inspection ${id} on a phone`);
    }
  }
}
