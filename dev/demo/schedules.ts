import { randomUUID } from 'node:crypto';
import { addDays, getCalendarDay, type ScheduleWrite } from '@tallywalk/core';
import type { AppContext } from '../../apps/server/src/context';
import { saveSchedule } from '../../apps/server/src/features/schedules/scheduleWrites';
import type { DemoSetup } from './loadSetup';
import { DEMO_TEMPLATES, type TemplateKey } from './templates';
import type { UserKey } from './users';

interface DemoSchedule extends Pick<
  ScheduleWrite,
  'name' | 'periodUnit' | 'periodLength' | 'sampleSize'
> {
  template: TemplateKey;
  siteNames: string[];
  inspector: UserKey;
  startDaysAgo: number;
}

const DEMO_SCHEDULES: DemoSchedule[] = [
  {
    name: 'Daily office round',
    template: 'general',
    siteNames: ['Harbour Office'],
    inspector: 'inspector',
    periodUnit: 'day',
    startDaysAgo: 0,
  },
  {
    name: 'Weekly cleaning audit',
    template: 'general',
    siteNames: ['Elm Street Clinic', 'Westfield Road Depot'],
    inspector: 'inspector',
    periodUnit: 'week',
    startDaysAgo: 56,
  },
  {
    name: 'Classroom sample',
    template: 'general',
    siteNames: ['Northgate School'],
    inspector: 'secondInspector',
    periodUnit: 'week',
    sampleSize: 2,
    startDaysAgo: 57,
  },
  {
    name: 'Washroom checks',
    template: 'washroom',
    siteNames: ['Harbour Office', 'Northgate School', 'Riverside Library'],
    inspector: 'secondInspector',
    periodUnit: 'day',
    periodLength: 5,
    startDaysAgo: 61,
  },
];

export async function loadSchedules(context: AppContext, setup: DemoSetup): Promise<void> {
  const today = getCalendarDay(context.clock.getTimeMs(), setup.timeZone);
  for (const { template, siteNames, inspector, startDaysAgo, ...fields } of DEMO_SCHEDULES) {
    const locations = setup.locations.filter(
      (location) =>
        siteNames.includes(location.site.name) &&
        location.template.name === DEMO_TEMPLATES[template].name,
    );
    if (!locations[0])
      throw new Error(`No area of ${siteNames.join()} has the template ${template}`);
    await saveSchedule(context, setup.users.admin, {
      ...fields,
      id: randomUUID(),
      templateId: locations[0].template.id,
      siteIds: [...new Set(locations.map(({ siteId }) => siteId))],
      areaIds: locations.map(({ areaId }) => areaId),
      inspectorId: setup.users[inspector].id,
      startDate: addDays(today, -startDaysAgo),
    });
  }
}
