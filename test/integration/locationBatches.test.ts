import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import { expect, it } from 'vitest';
import { expectError } from '../support/expectError';
import { createTestOrganisation } from '../support/factories';
import { registerSetupScenario } from '../support/setupScenario';

const { scenario, requestAsAdmin, putRecord, getBootstrap } = registerSetupScenario();

const saveBatch = (batch) =>
  requestAsAdmin('POST', '/admin/imports/locations', { sites: [], areas: [], ...batch });
const changeRecords = (listName, records, change) =>
  requestAsAdmin('POST', `/admin/changes/${listName}`, {
    ids: records.map(({ id }) => id),
    ...change,
  });

async function listStored(listName) {
  return (await getBootstrap())[listName].toSorted((first, second) =>
    first.name.localeCompare(second.name),
  );
}

it('stores a batch once, and refuses the same records under other ids', async () => {
  const site = { id: randomUUID(), name: 'Depot', recipientEmails: ['ana@example.org'] };
  const area = {
    id: randomUUID(),
    siteId: site.id,
    name: 'Yard',
    code: '007',
    groupName: 'Ground',
  };
  await saveBatch({ sites: [site], areas: [area] });
  expect((await saveBatch({ sites: [site], areas: [area] })).status).toBe(204);
  expectError(await saveBatch({ sites: [{ id: randomUUID(), name: 'DEPOT' }] }), 409, 'conflict');
  expectError(await saveBatch({ areas: [{ ...area, id: randomUUID() }] }), 409, 'conflict');
  const otherSite = await scenario.org.createSite({ name: 'Hall' });
  expectError(await saveBatch({ areas: [{ ...area, siteId: otherSite.id }] }), 409, 'conflict');

  await saveBatch({
    sites: [{ id: site.id, name: 'Depot', clientName: 'Acme' }],
    areas: [{ id: area.id, siteId: site.id, name: 'Yard', typeName: 'Outdoor' }],
  });
  expect(await listStored('sites')).toMatchObject([{ ...site, clientName: 'Acme' }, otherSite]);
  expect(await listStored('areas')).toMatchObject([{ ...area, typeName: 'Outdoor' }]);
});

it("refuses another organisation's sites, areas and rules", async () => {
  const other = await createTestOrganisation(scenario.server);
  const site = await scenario.org.createSite();
  const escalationRuleId = (await other.createEscalationRule()).id;
  for (const reply of [
    await saveBatch({ areas: [{ id: randomUUID(), siteId: other.site.id, name: 'Yard' }] }),
    await changeRecords('sites', [site, other.site], { clientName: 'Acme' }),
    await changeRecords('sites', [site], { escalationRuleId }),
    await changeRecords('areas', [other.area], { groupName: '1' }),
  ]) {
    expectError(reply, 422, 'unknown_reference');
  }
  expect(await listStored('sites')).toMatchObject([{ clientName: null, escalationRuleId: null }]);
});

it('changes one field of the chosen sites, and adds them to the feed', async () => {
  const { org } = scenario;
  const rule = await org.createEscalationRule();
  const chosen = [
    await org.createSite({ name: 'A', recipientEmails: ['ana@example.org', 'ben@example.org'] }),
    await org.createSite({ name: 'B', recipientEmails: ['cat@example.org'] }),
  ];
  await org.createSite({ name: 'C', recipientEmails: ['ana@example.org'] });
  const { cursor } = await getBootstrap();
  await changeRecords('sites', chosen, {
    recipients: { operation: 'add', emails: ['Cat@example.org'] },
  });
  await changeRecords('sites', chosen, {
    recipients: { operation: 'remove', emails: ['ana@example.org'] },
  });
  await changeRecords('sites', chosen, { escalationRuleId: rule.id });
  await changeRecords('sites', chosen, { clientName: 'Acme' });
  const emails = times(99, (index) => `${index}@example.org`);
  expectError(
    await changeRecords('sites', chosen, { recipients: { operation: 'add', emails } }),
    400,
    'validation_failed',
  );

  const changedFields = { clientName: 'Acme', escalationRuleId: rule.id };
  expect(await listStored('sites')).toMatchObject([
    { ...changedFields, recipientEmails: ['ben@example.org', 'cat@example.org'] },
    { ...changedFields, recipientEmails: ['cat@example.org'] },
    { clientName: null, escalationRuleId: null, recipientEmails: ['ana@example.org'] },
  ]);
  expect((await requestAsAdmin('GET', `/sync/changes?since=${cursor}`)).body.sites).toHaveLength(2);
});

it('sets and clears the group and the type of the chosen areas', async () => {
  const { org } = scenario;
  const siteId = (await org.createSite()).id;
  const areas = await Promise.all(['A', 'B'].map((name) => org.createArea({ siteId, name })));
  await changeRecords('areas', areas, { groupName: 'Ground', typeName: 'Office' });
  await changeRecords('areas', areas.slice(1), { groupName: null });
  expect(await listStored('areas')).toMatchObject([
    { groupName: 'Ground', typeName: 'Office' },
    { groupName: null, typeName: 'Office' },
  ]);
});

it("keeps one spelling of a client's name, which a change to all of its sites can correct", async () => {
  const listClientNames = async () =>
    (await listStored('sites')).map(({ clientName }) => clientName);
  await putRecord('sites', { name: 'A', clientName: 'Acme ltd', recipientEmails: [] });
  await putRecord('sites', { name: 'B', clientName: ' ACME  LTD', recipientEmails: [] });
  await saveBatch({ sites: [{ id: randomUUID(), name: 'C', clientName: 'acme Ltd' }] });
  const sites = await listStored('sites');
  await changeRecords('sites', sites.slice(1), { clientName: 'Acme Ltd' });
  expect(await listClientNames()).toEqual(Array(3).fill('Acme ltd'));
  await changeRecords('sites', sites, { clientName: 'Acme Ltd' });
  expect(await listClientNames()).toEqual(Array(3).fill('Acme Ltd'));
});
