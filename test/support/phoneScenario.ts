import { onTestFinished } from 'vitest';
import { createSignedInPhone, getTarget } from './phoneFixtures';
import { createWorkOrderScenario } from './workOrderScenario';

/** `createWorkOrderScenario`, with phones on the same real server and clock. */
export async function createPhoneScenario(server) {
  const scenario = await createWorkOrderScenario(server);

  async function openPhone(user) {
    const phone = await createSignedInPhone({ clock: server.clock, serverUrl: server.url }, user);
    onTestFinished(phone.killApp);
    return phone;
  }

  /** Reconnects, and waits for the sync and for the downloads that follow it. */
  async function syncPhone(phone) {
    phone.setAirplaneMode(false);
    await phone.getSync().syncNow();
    await server.clock.waitUntilIdle();
  }

  const target = getTarget({ ...scenario.org, area: scenario.area });
  return { ...scenario, target, openPhone, syncPhone };
}
