import { expect, expectAccessible, openLink, setSwitches, test } from '../support';
import { getButton, getRating, getVisibleText } from '../support/inspectionActions';
import { expectHeading, scheduleRooms, submitCleanArea } from '../support/roundActions';
import { createTapCounter } from '../support/tapCounter';

const scanLabel = (phone, server, { labelToken }) =>
  openLink(phone, `${server.url}/a/${labelToken}`);

test('opens a label offline with its due template, above an open draft', async ({
  openPhone,
  organisation,
  server,
}) => {
  await organisation.createTemplate({ name: 'Another template' });
  const rooms = await scheduleRooms(server, organisation, 2);
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await scanLabel(phone, server, rooms[0]);
  await getRating(phone, 1, 2).tap();
  const countTaps = await createTapCounter(phone);

  const tapCount = await countTaps(async () => {
    await scanLabel(phone, server, rooms[1]);
    await expectHeading(phone, 'Room 2');
    await expect(getVisibleText(phone, 'Test template · Test site')).toBeVisible();
    await submitCleanArea(phone, 'Submit');
    await getButton(phone, 'Next area here').waitFor();
  });

  expect(tapCount).toBe(3);
  await scanLabel(phone, server, rooms[0]);
  await expectHeading(phone, 'Room 1');
  await expect(getRating(phone, 1, 2)).toBeChecked();
  await scanLabel(phone, server, organisation.area);
  await expect(getVisibleText(phone, 'Step 3 of 3: choose a template')).toBeVisible();
});

test('says why a label opens nothing, and opens a new one once it has synced', async ({
  openPhone,
  organisation,
  server,
}) => {
  const siteId = organisation.site.id;
  const archivedArea = await organisation.createArea({ siteId, name: 'Annex', archived: true });
  const phone = await openPhone(organisation.inspector);
  await scanLabel(phone, server, { labelToken: 'replaced' });
  await expect(getVisibleText(phone, /^This label is unknown, or has been replaced/)).toBeVisible();
  await expectAccessible(phone);
  await scanLabel(phone, server, archivedArea);
  await expect(getVisibleText(phone, 'Annex is no longer in use.')).toBeVisible();
  await expectAccessible(phone);

  await setSwitches(phone, { airplaneMode: true });
  await scanLabel(phone, server, await organisation.createArea({ siteId, name: 'New wing' }));
  await expect(getVisibleText(phone, /^This phone doesn’t know this label/)).toBeVisible();
  await setSwitches(phone, { airplaneMode: false });
  await expectHeading(phone, 'New wing');
});

test("gives an assignee the area's fault form, with the site's default assignee", async ({
  openPhone,
  organisation,
  server,
}) => {
  const plumber = await organisation.createUser({ role: 'assignee', name: 'Pat', siteIds: [] });
  const site = await organisation.createSite({ name: 'Depot', defaultAssigneeId: plumber.id });
  const area = await organisation.createArea({ siteId: site.id, name: 'Yard' });
  const phone = await openPhone(
    await organisation.createUser({ role: 'assignee', siteIds: [site.id] }),
  );

  await scanLabel(phone, server, area);
  for (const name of ['Site, Depot', 'Area, Yard', 'Assignee, Pat']) {
    await expect(getButton(phone, name)).toBeVisible();
  }
  await getButton(phone, 'Assignee, Pat').tap();
  await expect(phone.getByRole('radio').first()).toHaveAccessibleName('Pat');
  await getButton(phone, 'Close').tap();
  await scanLabel(phone, server, organisation.area);
  await expect(
    getVisibleText(phone, /^This label is for a site that you don’t have/),
  ).toBeVisible();
  await expect(getButton(phone, 'Report a problem online')).toBeVisible();
  await expectAccessible(phone);
});
