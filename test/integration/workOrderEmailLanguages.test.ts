import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { organisations } from '../../apps/server/src/db/schema';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { getSubjectsByName, sendDueEmails } from '../support/outbox';
import { createTestClock } from '../support/testClock';
import { createTestServer } from '../support/testServer';
import { createWorkOrderScenario } from '../support/workOrderScenario';

let server, scenario;
beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock('2027-03-01T21:30:00Z') });
});
beforeEach(async () => {
  scenario = await createWorkOrderScenario(server, { timeZone: 'America/Chicago' });
  await server.db.update(organisations).set({ locale: 'en-US' });
  await scenario.updateUser(scenario.assignee, { locale: 'es' });
});
afterAll(() => server.close());

const collectSubjects = async () => getSubjectsByName(await sendDueEmails(server), scenario.users);

it("words a notification in its reader's language, not its author's", async () => {
  const order = await scenario.createOrder({ title: 'Leak' });
  expect(await collectSubjects()).toEqual({ Abel: 'Asignada a usted: Leak' });
  await scenario.applyTransitions(scenario.assignee, order, 'start', 'complete');
  expect(await collectSubjects()).toEqual({ Ines: 'Completed: Leak' });
});

it("words an escalation for each reader, with the organisation's clock and zone", async () => {
  await scenario.createOverdueOrder(25, { title: 'Leak' });
  await sendDueEmails(server);
  await runEscalations(server.context);
  const messages = await sendDueEmails(server);
  const getText = ({ email }) => messages.find(({ to }) => to === email).text;

  expect(getSubjectsByName(messages, scenario.users)).toEqual({
    Abel: 'Escalada al nivel 1: Leak',
    Ines: 'Escalated to level 1: Leak',
    Sara: 'Escalated to level 1: Leak',
  });
  expect(getText(scenario.creator)).toContain('Due: March 1, 2027, 3:05 PM (Chicago time)');
  expect(getText(scenario.assignee)).toContain(
    'Vence: 1 de marzo de 2027, 3:05 p. m. (hora de Chicago)',
  );
  expect(getText(scenario.assignee)).toContain(
    'lleva 25 minutos de retraso. Usted no la ha iniciado.',
  );
});

it("reports an inactive assignee's orders in the admin's language", async () => {
  await scenario.updateUser(scenario.admin, { locale: 'es' });
  await scenario.createOrder();
  await scenario.createOrder();
  await sendDueEmails(server);
  await scenario.updateUser(scenario.assignee, { active: false });
  expect(await collectSubjects()).toEqual({
    [scenario.admin.name]: 'Por reasignar: 2 órdenes de trabajo de Abel',
  });
});
