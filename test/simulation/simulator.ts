import { MINUTE_MS } from '@tallywalk/core';
import { createEmail, createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { sendDueEmails } from '../support/outbox';
import { createSignedInPhone, createSkewedClock } from '../support/phoneFixtures';
import { createTestServer } from '../support/testServer';
import { countFault, createFaultyNetwork, injectDeviceFault } from './faults';
import { checkDraftAfterRestart, runInspection } from './inspectionActions';
import { checkInvariants } from './invariants';
import { createSeededRandom } from './seededRandom';
import { writeWorkOrder } from './workOrderActions';

/** Longer than the longest backoff plus one periodic run. */
const RECOVERY_MINUTE_COUNT = 12;

async function createActor(simulation, user) {
  const { server, random } = simulation;
  const clock = createSkewedClock(simulation.clock);
  const options = { clock, serverUrl: server.url, getRandomBytes: random.getBytes };
  const phone = await createSignedInPhone(options, user);
  phone.interceptRequest = createFaultyNetwork(simulation);
  return { user, clock, phone, draft: null };
}

/** Does the two things that the app cannot do alone: starting it again, and signing in again. */
async function resumeActor(simulation, actor) {
  if (!actor.phone.isAlive()) {
    countFault(simulation, 'kill');
    await actor.phone.launchApp();
    await simulation.clock.waitUntilIdle();
    checkDraftAfterRestart(simulation, actor);
  }
  const { needsSignIn, signIn } = actor.phone.getSession();
  if (needsSignIn) void signIn(actor.user);
}

async function runStep(simulation) {
  const { random, clock, actors } = simulation;
  const actor = random.pickElement(actors);
  await resumeActor(simulation, actor);
  if (random.getBoolean(0.15)) await injectDeviceFault(simulation, actor);
  await clock.waitUntilIdle();
  if (actor.phone.isAlive()) {
    if (random.getBoolean(0.15)) actor.phone.scheduleKill(random.getInteger(30));
    const isInspection = actor.user.role !== 'assignee' && random.getBoolean(0.8);
    await (isInspection ? runInspection : writeWorkOrder)(simulation, actor);
  }
  await clock.advanceTime(random.getInteger(random.pickElement([1000, 20_000])));
  if (random.getBoolean(0.1)) await sendDueEmails(simulation.server);
}

/** Nobody taps "Sync now": the queues must drain by themselves. */
async function waitForRecovery(simulation) {
  for (const { phone } of simulation.actors) phone.scheduleKill(Infinity);
  for (let minuteIndex = 0; minuteIndex < RECOVERY_MINUTE_COUNT; minuteIndex++) {
    for (const actor of simulation.actors) await resumeActor(simulation, actor);
    await simulation.clock.waitUntilIdle();
    await sendDueEmails(simulation.server);
    await simulation.clock.advanceTime(MINUTE_MS);
  }
}

/** Starts the real server on virtual time. Each seed runs four phones in an organisation of its own. */
export async function createSimulator() {
  const clock = createFakeClock();
  const server = await createTestServer({ clock });

  async function runSeed(seed: number, inspectionCount: number) {
    const recipientEmails = [createEmail('manager'), createEmail('client')];
    const organisation = await createTestOrganisation(server, { recipientEmails, itemCount: 5 });
    const simulation = {
      server,
      clock,
      organisation,
      random: createSeededRandom(seed),
      actors: [],
      hasFaults: false,
      expectedInspections: new Map(),
      expectedWrites: [],
      countByFault: {} as Record<string, number>,
    };
    try {
      const { inspector, supervisor, assignee } = organisation;
      for (const user of [inspector, supervisor, assignee, await organisation.createUser()]) {
        simulation.actors.push(await createActor(simulation, user));
      }
      simulation.hasFaults = true;
      while (simulation.expectedInspections.size < inspectionCount) await runStep(simulation);
      simulation.hasFaults = false;
      await waitForRecovery(simulation);
      return {
        ...(await checkInvariants(simulation)),
        inspectionCount: simulation.expectedInspections.size,
        workOrderWriteCount: simulation.expectedWrites.filter((write) => write.isSaved).length,
        countByFault: simulation.countByFault,
      };
    } catch (cause) {
      const command = `npm run test:simulation -- --seed ${seed} --inspections ${inspectionCount}`;
      throw new Error(`Seed ${seed} failed. Replay it with: ${command}`, { cause });
    } finally {
      for (const { phone } of simulation.actors) phone.killApp();
    }
  }

  return { runSeed, close: server.close };
}
