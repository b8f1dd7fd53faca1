import { expect, it } from 'vitest';
import { runMorningEmailJob } from '../../apps/server/src/features/schedules/morningEmailJob';
import { sendDueEmails } from '../support/outbox';
import { registerScheduleScenario } from '../support/scheduleScenario';

const scenario = registerScheduleScenario();
const { sendRequest, putSchedule, uploadInspection } = scenario;

/** Runs the job twice at once, as two processes would. */
async function runJobAt(localTime) {
  const { clock, context } = scenario.server;
  clock.setTime(`${localTime}:00-05:00`);
  await Promise.all([runMorningEmailJob(context), runMorningEmailJob(context)]);
}

async function receiveEmailsAt(localTime, { email } = scenario.org.supervisor) {
  await runJobAt(localTime);
  return (await sendDueEmails(scenario.server)).filter(({ to }) => to === email);
}

it('reports what ends today and what was missed, once a day from 07:00, and nothing on other days', async () => {
  await putSchedule();
  await uploadInspection(scenario.lobby, '2027-01-19');

  expect(await receiveEmailsAt('2027-01-23T07:00')).toEqual([]);
  expect(await receiveEmailsAt('2027-01-24T06:45')).toEqual([]);
  expect(await receiveEmailsAt('2027-01-24T07:00')).toMatchObject([
    { subject: '1 inspection due today', text: expect.stringContaining('1 of 2 so far') },
  ]);
  expect(await receiveEmailsAt('2027-01-24T23:45')).toEqual([]);
  const [{ subject, text, html }] = await receiveEmailsAt('2027-01-25T07:00');
  expect(subject).toBe('1 inspection missed');
  expect(text).toContain('- Test site · Test schedule: 1\n  18 January to 24 January 2027\n  Ward');
  expect(html).toContain(`<a href="${scenario.server.url}/console/account"`);
  expect(await receiveEmailsAt('2027-01-26T07:00')).toEqual([]);
});

it('leaves out the periods before the schedule was made, and catches up after days of downtime', async () => {
  await putSchedule({ periodUnit: 'day' });
  expect(await receiveEmailsAt('2027-01-20T12:15')).toMatchObject([
    { subject: '2 inspections due today' },
  ]);
  expect(await receiveEmailsAt('2027-01-23T09:00')).toMatchObject([
    { subject: '6 inspections missed · 2 inspections due today' },
  ]);
});

it('tells each supervisor of their own sites, in their language, unless they turned it off', async () => {
  const { org, server } = scenario;
  const depot = await scenario.createOtherSite();
  const depotSupervisor = await org.createUser({ role: 'supervisor', siteIds: [depot.id] });
  const otherSupervisor = await org.createUser({ role: 'supervisor', siteIds: [] });
  await putSchedule({ siteIds: [org.site.id, depot.id] });
  await sendRequest('PUT', '/account/preferences', { locale: 'es' }, depotSupervisor);
  await sendRequest('PUT', '/account/preferences', { receivesMorningEmail: false }, org.supervisor);

  const [{ subject, text }] = await receiveEmailsAt('2027-01-25T07:00', depotSupervisor);

  expect(subject).toBe('1 inspección omitida');
  expect([text.includes('Depot'), text.includes('Test site')]).toEqual([true, false]);
  for (const { email } of [org.supervisor, otherSupervisor, org.inspector, org.admin]) {
    expect(server.mailer.getMessagesTo(email)).toEqual([]);
  }
});

it('sends nothing when a late upload clears the miss after the message was queued', async () => {
  await putSchedule({ areaIds: [scenario.ward.id] });
  await runJobAt('2027-01-25T07:00');
  await uploadInspection(scenario.ward, '2027-01-22');
  expect(await receiveEmailsAt('2027-01-25T07:15')).toEqual([]);
});
