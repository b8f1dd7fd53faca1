import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible, restartPhone, takePhoto, test } from '../support';
import { selectOption } from '../support/fieldActions';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
} from '../support/inspectionActions';

const getField = (phone, name) => phone.getByRole('textbox', { name });
const getDraftRow = (phone) => getButton(phone, /Draft, not sent/);

async function addPhoto(phone) {
  await takePhoto(getButton(phone, 'Add photo'));
  await getButton(phone, /Photo 1 of 1/).waitFor();
}

test('a new work order keeps its text and photo over a kill, and is sent once', async ({
  openPhone,
  organisation,
  server,
}) => {
  const { inspector, assignee, admin, area, template } = organisation;
  const phone = await openPhone(inspector);
  await startInspection(phone, organisation);
  await rateItems(phone, [1]);
  await getButton(phone, 'Create work order for Item 1').tap();
  await getField(phone, 'Title').fill('x'.repeat(121));
  await expect(getVisibleText(phone, '1 character too long. The limit is 120.')).toBeVisible();
  await getField(phone, 'Title').fill('Leak');
  await selectOption(phone, 'Assignee', assignee.name);
  await addPhoto(phone);
  await getField(phone, 'Description').fill('Under the left basin');

  await restartPhone(phone);
  await expect(getDraftRow(phone)).toContainText(/Leak.*New work order · 1 photo/);
  await getButton(phone, /^Continue/).tap();
  await getButton(phone, 'Create work order for Item 1').tap();
  await expect(getField(phone, 'Description')).toHaveValue('Under the left basin');
  await getButton(phone, 'Back').tap();
  await getDialogButton(phone, 'Keep as draft').waitFor();
  await expectAccessible(phone);
  await getDialogButton(phone, 'Keep as draft').tap();
  await getButton(phone, 'Dismiss').tap();
  await getButton(phone, 'Delete draft').tap();
  await getDialogButton(phone, 'Delete').waitFor();
  await expectAccessible(phone);
  await getDialogButton(phone, 'Delete').tap();

  await getDraftRow(phone).waitFor();
  await expectAccessible(phone);
  await getDraftRow(phone).tap();
  await getButton(phone, 'Save').tap();
  await expect
    .poll(async () => (await server.request('GET', '/workorders', { user: admin })).body.workOrders)
    .toMatchObject([
      {
        title: 'Leak',
        description: 'Under the left basin',
        areaId: area.id,
        itemId: template.items[0].id,
        assigneeId: assignee.id,
        photoIds: [expect.any(String)],
      },
    ]);
  await getButton(phone, 'New inspection').waitFor();
  await expect(getDraftRow(phone)).toHaveCount(0);
});

test('a completion note and its photo survive a kill', async ({ openPhone, server }) => {
  const scenario = await createWorkOrderScenario(server);
  const workOrder = await scenario.createOrder();
  const phone = await openPhone(scenario.assignee);
  await getRow(phone, workOrder.title).tap();
  await getButton(phone, 'Start').tap();
  await getButton(phone, 'Complete').tap();
  await addPhoto(phone);
  await getField(phone, 'What was done').fill('Closer arm replaced');

  await restartPhone(phone);
  await getDraftRow(phone).tap();
  await expect(getField(phone, 'What was done')).toHaveValue('Closer arm replaced');
  await getDialogButton(phone, 'Complete').tap();
  await expect
    .poll(() => scenario.getOrder(workOrder))
    .toMatchObject({
      status: 'completed',
      completionNote: 'Closer arm replaced',
      photoIds: [expect.any(String)],
    });
  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Reports').waitFor();
  await expect(getDraftRow(phone)).toHaveCount(0);
});

test("a restored edit keeps a colleague's later change, and Discard deletes a draft", async ({
  openPhone,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server);
  const workOrder = await scenario.createOrder();
  const phone = await openPhone(scenario.creator);
  await getButton(phone, 'Work orders').tap();
  await getRow(phone, workOrder.title).tap();
  await getButton(phone, 'Edit work order').tap();
  await getField(phone, 'Description').fill('Bring a ladder');
  await expectAccessible(phone);
  await scenario.editOrder(scenario.supervisor, workOrder, { priority: 'urgent' });

  await restartPhone(phone);
  await getDraftRow(phone).tap();
  await getButton(phone, 'Save').tap();
  await expect
    .poll(() => scenario.getOrder(workOrder))
    .toMatchObject({ description: 'Bring a ladder', priority: 'urgent' });

  await getButton(phone, 'Work orders').tap();
  await getButton(phone, 'New work order').tap();
  await getField(phone, 'Title').fill('Leak');
  await restartPhone(phone);
  await getButton(phone, 'Work orders').tap();
  await getDraftRow(phone).tap();
  await getButton(phone, 'Back').tap();
  await getDialogButton(phone, 'Discard').tap();
  await getButton(phone, 'New work order').waitFor();
  await expect(getDraftRow(phone)).toHaveCount(0);
});
