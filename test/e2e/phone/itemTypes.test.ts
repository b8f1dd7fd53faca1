import { createItemTypeFixture, STAFF_NOTE } from '../../support/itemTypeFixtures';
import { expect, expectAccessible, setSwitches, takePhoto, test } from '../support';
import { listUnusableControls } from '../support/accessibility';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  signItem,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

/** Tall enough that the list mounts every card. */
const TALL_VIEWPORT = { width: 390, height: 1900 };

const getControl = (phone, role, name) => phone.getByRole(role, { name, exact: true });

test('answers every type offline, without moving a card, and says critical', async ({
  openPhone,
  server,
}) => {
  const { organisation, template } = await createItemTypeFixture(server);
  const phone = await openPhone(organisation.inspector, { viewport: TALL_VIEWPORT });
  await startInspection(phone, {
    ...organisation,
    template: { name: `${template.items.length} items · Pass mark 80` },
  });
  await setSwitches(phone, { airplaneMode: true });
  const lastLabel = getVisibleText(phone, '7. Site contact');
  await lastLabel.tap({ trial: true });
  const expectedBox = await lastLabel.boundingBox();

  await getButton(phone, 'All N/A in Basins').tap();
  await getButton(phone, 'Undo N/A in Basins').tap();
  await getControl(phone, 'radio', 'Mirrors, Poor').tap();
  await getControl(phone, 'checkbox', 'Mirrors, Streaks').tap();
  await getControl(phone, 'textbox', 'Hot water').pressSequentially('41,5');
  await getControl(phone, 'textbox', 'Freezer').fill('12');
  await getButton(phone, 'Switch plus or minus for Freezer').tap();
  await getControl(phone, 'radio', 'Extinguisher is charged, No').tap();
  for (const option of ['Towels', 'Soap'])
    await getControl(phone, 'checkbox', `Restocked, ${option}`).tap();
  await getControl(phone, 'textbox', 'Remarks').fill('Quiet day');
  for (const text of ['In range', 'Too high', 'Critical fail', '6 of 7 answered']) {
    await expect(getVisibleText(phone, text)).toBeVisible();
  }
  expect(await lastLabel.boundingBox()).toEqual(expectedBox);
  await expectAccessible(phone);

  await getButton(phone, 'Add a note for Mirrors').tap();
  await getButton(phone, 'Add a staff note for Mirrors').tap();
  await getControl(phone, 'textbox', 'Staff note for Mirrors').fill(STAFF_NOTE);
  await getButton(phone, 'Submit').tap();
  await expect(getVisibleText(phone, 'Take a photo for item 3.')).toBeVisible();
  await expect(getVisibleText(phone, /^(Photo|Answer) missing$/)).toHaveCount(2);
  await takePhoto(getButton(phone, 'Take a photo of Extinguisher is charged'));
  await signItem(phone, 'Site contact', 'Ana Reis');
  await getButton(phone, 'Submit').tap();
  await expect(phone.getByRole('dialog')).toContainText(
    'A critical item failed: Extinguisher is charged',
  );
  await getDialogButton(phone, 'Submit').tap();

  await getButton(phone, 'Next area here').waitFor();
  for (const text of [
    'Fail (critical)',
    'Streaks',
    '41.5 °C',
    '-12 °C',
    'Soap, Towels',
    'Ana Reis',
    STAFF_NOTE,
  ]) {
    await expect(getVisibleText(phone, text)).toBeVisible();
  }
  await expectAccessible(phone);
  await getButton(phone, 'Home').tap();
  await expect(getRow(phone, '25.0 Fail')).toContainText('Critical');
});

test('five long rating labels and their reasons are usable at 320 pt and 200% text', async ({
  openPhone,
  organisation,
}) => {
  const ratingLabels = [
    '5 Unkempt neglect',
    '4 Moderate dinginess',
    '3 Casual inattention',
    '2 Ordinary tidiness',
    '1 Orderly spotlessness',
  ];
  const failureReasons = ['Dust in corners', 'Scuff marks along the walls', 'Standing water'];
  const template = await organisation.createTemplate({
    name: 'Levels',
    items: [
      {
        label: 'Floors',
        section: 'Surfaces',
        guidance: 'Look behind the door.',
        maxRating: 4,
        ratingLabels,
        failureReasons,
      },
    ],
  });
  const phone = await openPhone(organisation.inspector, {
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
  });
  await setSwitches(phone, { largeText: true });
  await startInspection(phone, { ...organisation, template });
  const getCardHeight = async () =>
    (await getVisibleText(phone, '1. Floors').locator('..').boundingBox()).height;
  await getButton(phone, 'Guidance for Floors').tap();
  await expect(phone.getByRole('dialog')).toContainText('Look behind the door.');
  await expectAccessible(phone);
  await getDialogButton(phone, 'Close').tap();
  const expectedHeight = await getCardHeight();

  for (const label of ratingLabels.toReversed()) {
    const rating = getControl(phone, 'radio', `Floors, ${label}`);
    await rating.tap();
    await expect(rating).toBeChecked();
    await expect(rating).toBeInViewport({ ratio: 0.5 });
    expect(await rating.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
    expect(await getCardHeight()).toBe(expectedHeight);
  }
  expect(await listUnusableControls(phone)).toEqual([]);

  await getButton(phone, 'All reasons for Floors').tap();
  await getControl(phone.getByRole('dialog'), 'checkbox', 'Floors, Standing water').tap();
  await expectAccessible(phone);
  await getDialogButton(phone, 'Done').tap();
  await getButton(phone, 'Create work order for Floors').tap();
  await expect(getControl(phone, 'textbox', 'Title')).toHaveValue('Floors: standing water');
});

test('walks a site by floor, with the template for each type of area', async ({
  openPhone,
  organisation,
}) => {
  const site = await organisation.createSite({ name: 'Clinic' });
  for (const [groupName, code, typeName] of [
    ['Floor 10', 'C1', 'Office'],
    ['Floor 2', 'B2', 'Washroom'],
    ['Floor 2', 'B1', 'Office'],
    ['Floor 1', 'A1', 'Office'],
  ]) {
    await organisation.createArea({ siteId: site.id, name: typeName, groupName, code, typeName });
  }
  const template = await organisation.createTemplate({
    name: 'Office check',
    areaTypes: ['Office'],
  });
  await organisation.createTemplate({
    name: 'Washroom check',
    areaTypes: ['Washroom'],
    itemCount: 3,
  });
  await organisation.createTemplate({ name: 'Desk audit', areaTypes: ['Office'] });
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, { site, area: { name: 'Office (B1)' }, template });
  await getButton(phone, 'Full marks for 2 left').tap();
  await submitInspection(phone);

  await getButton(phone, 'Next area here').tap();
  await expect(phone.getByRole('heading', { level: 2 })).toHaveText([
    'Up next',
    'Floor 1 · 0 of 1 done',
    'Floor 10 · 0 of 1 done',
    'Done today',
  ]);
  await getRow(phone, 'Washroom (B2)').tap();
  await getButton(phone, 'Full marks for 3 left').tap();
  await submitInspection(phone);

  await getButton(phone, 'Next area here').tap();
  await getRow(phone, 'Office (C1)').tap();
  await expect(getVisibleText(phone, 'Office check · Clinic')).toBeVisible();

  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Reports').tap();
  await expect(getRow(phone, 'Floor 2')).toContainText('2 inspections');
  await getRow(phone, 'Floor 2').tap();
  await expect(getRow(phone, 'Floor 2').locator('..')).toContainText(
    /Office \(B1\).*Washroom \(B2\)/,
  );
});
