import Papa from 'papaparse';
import { STAFF_NOTE } from '../../support/itemTypeFixtures';
import { readPdf } from '../../support/reportFixtures';
import { downloadFile, getBodyRows, selectOption } from '../console/consoleFixtures';
import {
  clickButton,
  clickLink,
  expectUsablePage,
  fillFields,
  getField,
  submitDialog,
} from '../console/setup/setupActions';
import { expect, setSwitches, takePhoto, test } from '../support';
import {
  getButton,
  signItem,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

/** Tall enough that the list mounts every card. */
const TALL_VIEWPORT = { width: 390, height: 1600 };

const EXPECTED_TEXTS = [
  '(critical)',
  'A critical item failed: Hot water',
  'Basins',
  'Fair',
  'Streaks',
  '48.5 °C',
  'Soap, Towels',
  'Boiler serviced today',
  'Ana Reis',
];

function expectWholeInspection(text: string) {
  for (const expectedText of EXPECTED_TEXTS)
    expect(text.replace(/\s+/g, ' ')).toContain(expectedText);
}

test('takes every type of item from the editor, through a phone offline, to each report', async ({
  organisation,
  openConsole,
  openPhone,
  waitForEmail,
}) => {
  const site = await organisation.createSite({
    name: 'Clinic',
    recipientEmails: ['client@example.org'],
  });
  const page = await openConsole(organisation.admin, `/sites/${site.id}`);

  await test.step('the admin adds a washroom, and writes its template', async () => {
    await clickButton(page, 'Add area');
    await submitDialog(page, {
      Name: 'Staff toilet',
      'Floor or group (optional)': 'Floor 2',
      'Type (optional)': 'Washroom',
    });
    await clickLink(page, 'Templates');
    await clickButton(page, 'Add template');
    await selectOption(page, 'Area types', 'Washroom');
    await fillFields(page, { Name: 'Washroom check' });
    await clickButton(page, 'Add section');
    await page.keyboard.type('Basins\nMirrors\nHot water');
    await clickButton(page, 'Add section');
    await page.keyboard.type('Sign-off\nRestocked\nRemarks\nSite contact');

    await getField(page, 'Answer of item 1').selectOption('Good / Fair / Poor');
    await clickButton(page, 'Options of item 1');
    await fillFields(page, {
      'Reasons for failing': 'Streaks\nDust',
      Guidance: 'Look from the side.',
    });
    await getField(page, 'Photo').selectOption('Needs a photo if it fails');
    await getField(page, 'Answer of item 2').selectOption('Number');
    await fillFields(page, { 'Lowest allowed': '38', 'Highest allowed': '43,0', Unit: '°C' });
    await getField(page, 'Critical').check();
    await getField(page, 'Answer of item 3').selectOption('Choice');
    await fillFields(page, { Choices: 'Soap\nTowels\nBags' });
    await getField(page, 'Allow more than one').check();
    await getField(page, 'Answer of item 4').selectOption('Text');
    await getField(page, 'Answer of item 5').selectOption('Signature');
    await clickButton(page, 'Save template');
    await expect(page.getByRole('row', { name: /^Washroom check Washroom 5/ })).toBeVisible();
  });

  await test.step('the inspector answers with no signal, which then returns', async () => {
    const phone = await openPhone(organisation.inspector, { viewport: TALL_VIEWPORT });
    const getControl = (role, name) => phone.getByRole(role, { name, exact: true });
    await startInspection(phone, {
      site,
      area: { name: 'Staff toilet' },
      template: { name: 'Washroom check' },
    });
    await setSwitches(phone, { airplaneMode: true });
    await getControl('radio', 'Mirrors, Fair').tap();
    await getControl('checkbox', 'Mirrors, Streaks').tap();
    await takePhoto(getButton(phone, 'Take a photo of Mirrors'));
    await getButton(phone, 'Add a note for Mirrors').tap();
    await getButton(phone, 'Add a staff note for Mirrors').tap();
    await getControl('textbox', 'Staff note for Mirrors').fill(STAFF_NOTE);
    await getControl('textbox', 'Hot water').fill('48,5');
    for (const option of ['Towels', 'Soap'])
      await getControl('checkbox', `Restocked, ${option}`).tap();
    await getControl('textbox', 'Remarks').fill('Boiler serviced today');
    await signItem(phone, 'Site contact', 'Ana Reis');
    await submitInspection(phone);
    await setSwitches(phone, { airplaneMode: false });
  });

  await test.step('the recipient reads the e-mail, its page and its PDF', async () => {
    const email = await waitForEmail('client@example.org');
    expect(email.subject).toBe('Fail 25.0 (critical): Staff toilet, Clinic');
    const reportPage = await page.context().newPage();
    await reportPage.goto(/http\S+/.exec(email.text)[0]);
    const pdf = await downloadFile(reportPage.getByRole('link', { name: 'Download PDF' }));
    for (const text of [
      email.text,
      await reportPage.getByRole('main').innerText(),
      (await readPdf(pdf)).text,
    ]) {
      expectWholeInspection(text);
      expect(text).not.toContain(STAFF_NOTE);
    }
    await reportPage.close();
  });

  await test.step('the console reports it, exports it and charts its reading', async () => {
    await clickLink(page, 'Reports');
    await expect(
      getBodyRows(page, 'Items that fail most').filter({ hasText: 'Mirrors' }),
    ).toContainText('Streaks (1)');
    await clickButton(page, 'Clinic');
    await expect(getBodyRows(page, 'By site and area')).toContainText([
      /Floor 2.*25\.0/,
      /Staff toilet/,
    ]);
    await clickButton(page, 'Export');
    const csv = await downloadFile(page.getByRole('menuitem', { name: /CSV: a row per item/ }));
    expect(Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data).toMatchObject([
      { Answer: 'Fair', Reasons: 'Streaks', 'Staff note': STAFF_NOTE, 'Area group': 'Floor 2' },
      { Answer: '48.5', Maximum: '43', Critical: 'Yes' },
      { Answer: 'Soap; Towels', Section: 'Sign-off' },
      { Answer: 'Boiler serviced today' },
      { Answer: 'Ana Reis' },
    ]);

    await clickLink(page, 'Inspections');
    await expect(getBodyRows(page, 'Inspections')).toContainText(['Fail (critical)']);
    await clickLink(page, 'Staff toilet');
    await expect(page.getByRole('img', { name: 'Signature of Ana Reis' })).toBeVisible();
    await expect(page.getByText(STAFF_NOTE)).toBeVisible();
    expectWholeInspection(await page.getByRole('main').innerText());
    await expectUsablePage(page);
    await clickLink(page, 'Readings over time');
    await expect(page.getByText('1 reading · 1 outside the limits')).toBeVisible();
    await expect(page.getByRole('application').getByText('Max 43 °C')).toBeVisible();
    await expectUsablePage(page);
  });

  await test.step('a client reads it in the console, without the staff note', async () => {
    const client = await organisation.createUser({ role: 'client', siteIds: [site.id] });
    await openConsole(client, '/inspections');
    await clickLink(page, 'Staff toilet');
    await expect(page.getByText('Streaks')).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText(STAFF_NOTE);
  });
});
