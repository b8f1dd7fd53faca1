import { onTestFinished } from 'vitest';
import { createSignedInPhone, getTarget } from './phoneFixtures';
import { createWorkOrderScenario } from './workOrderScenario';

/** Signs `user` in to the real server on a new phone, which runs until the test ends. */
export async function openPhone(server, user, clock = server.clock) {
  const phone = await createSignedInPhone({ clock, serverUrl: server.url }, user);
  onTestFinished(phone.killApp);
  return phone;
}

/** `createWorkOrderScenario`, with phones on the same real server and clock. */
export async function createPhoneScenario(server) {
  const scenario = await createWorkOrderScenario(server);

  /** Reconnects, and waits for the sync and for the downloads that follow it. */
  async function syncPhone(phone) {
    phone.setAirplaneMode(false);
    await phone.getSync().syncNow();
    await server.clock.waitUntilIdle();
  }

  const target = getTarget({ ...scenario.org, area: scenario.area });
  return { ...scenario, target, syncPhone, openPhone: (user) => openPhone(server, user) };
}
