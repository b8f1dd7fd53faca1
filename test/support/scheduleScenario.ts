import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach } from 'vitest';
import { createTestOrganisation } from './factories';
import { createTestServer } from './testServer';
import { requestAs } from './userRequests';

/**
 * Gives each test an organisation in Toronto on Wednesday 20 January 2027, with a lobby and a ward
 * at one site. `putSchedule` writes a weekly schedule from Monday 4 January.
 */
export function registerScheduleScenario() {
  const scenario = {
    sendRequest: (method, path, body?, user = scenario.org.admin) =>
      requestAs(scenario.server, user, method, path, body),
    putSchedule({ id = scenario.scheduleId, ...fields } = {}, user?) {
      const body = scenario.org.createScheduleBody({
        periodUnit: 'week',
        startDate: '2027-01-04',
        ...fields,
      });
      return scenario.sendRequest('PUT', `/schedules/${id}`, body, user);
    },
    uploadInspection(area, date) {
      const body = scenario.org.createInspectionBody({
        area,
        submittedAt: `${date}T06:00:00-05:00`,
      });
      return scenario.sendRequest('PUT', `/inspections/${randomUUID()}`, body);
    },
    async getCoverage(query = {}, user?, path = '/reports/coverage') {
      const search = new URLSearchParams({ from: '2027-01-01', to: '2027-01-31', ...query });
      return (await scenario.sendRequest('GET', `${path}?${search}`, undefined, user)).body;
    },
    async createOtherSite(fields = {}) {
      const site = await scenario.org.createSite({ name: 'Depot', ...fields });
      return { ...site, area: await scenario.org.createArea({ siteId: site.id, name: 'Yard' }) };
    },
  };
  beforeAll(async () => {
    scenario.server = await createTestServer();
    return scenario.server.close;
  });
  beforeEach(async () => {
    scenario.server.clock.setTime('2027-01-20T12:00:00-05:00');
    const org = await createTestOrganisation(scenario.server, { timeZone: 'America/Toronto' });
    const ward = await org.createArea({ siteId: org.site.id, name: 'Ward', typeName: 'Ward' });
    Object.assign(scenario, { org, lobby: org.area, ward, scheduleId: randomUUID() });
  });
  return scenario;
}
