import { expect, it } from 'vitest';
import { listDueWork, proposeAreas } from './dueWork';
import { listCalendarPeriods } from './periods';
import { applyScheduleWrite } from './scheduleHistory';
import { ALL_WEEKDAYS } from './scheduleSchemas';

const today = '2027-01-20';
const areas = ['Room 10', 'Room 3', 'Room 2', 'Room 1'].map((name) => ({
  id: name,
  name,
  siteId: 'site',
}));
const createIndex = (records) => new Map(records.map((record) => [record.id, record]));
const createUser = (id, fields = {}) => ({
  id,
  role: 'inspector',
  active: true,
  hasAllSites: true,
  siteIds: [],
  ...fields,
});

function createSchedule(id, fields = {}) {
  const body = {
    id,
    templateId: 'template',
    siteIds: ['site'],
    areaIds: [],
    periodUnit: 'week',
    periodLength: 1,
    weekdays: ALL_WEEKDAYS,
    startDate: '2027-01-04',
    inspectionsPerArea: 1,
    sampleSize: null,
    pauses: [],
    ...fields,
  };
  const setup = { areas, sites: [], templates: [{ id: 'template', areaTypes: [] }] };
  return applyScheduleWrite(undefined, body, setup, today);
}

it('starts monthly periods from 31 January on 28 February and 31 March', () => {
  const cadence = { startDate: '2027-01-31', periodUnit: 'month', periodLength: 1 };
  expect(listCalendarPeriods(cadence, { from: '2027-01-01', to: '2027-03-31' })).toEqual([
    { from: '2027-01-31', to: '2027-02-27' },
    { from: '2027-02-28', to: '2027-03-30' },
    { from: '2027-03-31', to: '2027-04-29' },
  ]);
});

it("lists the user's own work and that with no active inspector at the site, most pressing first", () => {
  const users = [
    createUser('own'),
    createUser('colleague'),
    createUser('inactive', { active: false }),
    createUser('elsewhere', { hasAllSites: false }),
    createUser('assignee', { role: 'assignee' }),
  ];
  const schedules = [
    ...users.map(({ id }) => createSchedule(id, { inspectorId: id })),
    createSchedule('unassigned', { periodUnit: 'day' }),
  ];
  const source = { schedules, today, timeZone: 'UTC', getInspectionTimes: () => [] };
  expect(
    listDueWork(source, users[0], createIndex(users)).map(({ schedule }) => schedule.id),
  ).toEqual(['unassigned', 'own', 'assignee', 'elsewhere', 'inactive']);
});

it('proposes for the rest of a sample the areas inspected longest ago, in walking order', () => {
  const timesByAreaId = {
    'Room 1': ['2027-01-19T09:00:00.000Z', '2027-01-18T09:00:00.000Z'],
    'Room 2': ['2026-01-01T09:00:00.000Z', '2027-01-12T09:00:00.000Z'],
    'Room 3': ['2026-12-01T09:00:00.000Z'],
  };
  const getInspectionTimes = (areaId) => timesByAreaId[areaId] ?? [];
  const schedules = [createSchedule('sample', { sampleSize: 3 })];
  const [work] = listDueWork(
    { schedules, today, timeZone: 'UTC', getInspectionTimes },
    createUser('own'),
    new Map(),
  );
  expect(work).toMatchObject({ completedCount: 1, dueCount: 2 });
  expect(proposeAreas(work, createIndex(areas), getInspectionTimes)).toMatchObject({
    proposedAreas: [{ name: 'Room 3' }, { name: 'Room 10' }],
    otherAreas: [{ name: 'Room 2' }],
  });
});
