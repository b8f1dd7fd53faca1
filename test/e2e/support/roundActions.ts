import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { getButton } from './inspectionActions';

/** Creates `Room 1` and so on, with a weekly schedule that has only those areas. */
export async function scheduleRooms(server, organisation, roomCount: number) {
  const rooms = [];
  for (let number = roomCount; number > 0; number--) {
    rooms.unshift(
      await organisation.createArea({ siteId: organisation.site.id, name: `Room ${number}` }),
    );
  }
  await server.request('PUT', `/schedules/${randomUUID()}`, {
    user: organisation.admin,
    body: organisation.createScheduleBody({
      periodUnit: 'week',
      areaIds: rooms.map(({ id }) => id),
    }),
  });
  return rooms;
}

export function expectHeading(phone: Page, name: string) {
  return expect(phone.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function submitCleanArea(phone: Page, buttonName: string | RegExp = /^Submit and/) {
  await getButton(phone, /^Full marks/).tap();
  await getButton(phone, 'Submit').tap();
  await phone.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).tap();
}
