import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import { createEmail, createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { sendDueEmails } from '../support/outbox';
import { createSignedInPhone, createSkewedClock } from '../support/phoneFixtures';
import { createTestServer } from '../support/testServer';
import { actOnOutdatedPage, reactivateUser, runScheduledActions } from './adminActions';
import {
  countFault,
  createFaultyNetwork,
  injectDeviceFault,
  pickClockErrorMs,
  scheduleKill,
} from './faults';
import { checkDraftAfterRestart, runInspection } from './inspectionActions';
import { checkInvariants } from './invariants';
import { createSeededRandom } from './seededRandom';
import { changeSites } from './siteAccess';
import { writeWorkOrder } from './workOrderActions';
import { checkInactiveAssignees, createStatusLog } from './workOrderChecks';

/** Longer than airplane mode lasts, plus a sign-in and one periodic run. */
const IDLE_MINUTE_COUNT = 8;
/** After a restore, each write that waits for another phone's can add one backoff. */
const MAX_RECOVERY_MINUTE_COUNT = 120;
const INSPECTION_PROBABILITY_BY_ROLE = { inspector: 0.8, supervisor: 0.5, assignee: 0 };

async function createActor(simulation, user) {
  const { server, random } = simulation;
  const clock = createSkewedClock(simulation.clock, pickClockErrorMs(random));
  const options = { clock, serverUrl: server.url, getRandomBytes: random.getBytes };
  const phone = await createSignedInPhone(options, user);
  phone.interceptRequest = createFaultyNetwork(simulation);
  return { user, clock, phone, draft: null, hasRestarted: false };
}

/**
 * Does the two things that the app cannot do alone: starting it again, and signing in again.
 * Resolves to whether the app accepts new work.
 */
async function resumeActor(simulation, actor) {
  const { phone, user } = actor;
  if (!phone.isAlive()) {
    countFault(simulation, 'killApp');
    await phone.launchApp();
    await simulation.clock.waitUntilIdle();
    actor.hasRestarted = true;
  }
  const { phase, needsSignIn, isDeactivated, signIn } = phone.getSession();
  const isSignedOut = phase === 'signed_out';
  if ((needsSignIn || isSignedOut) && user !== simulation.inactiveUser) void signIn(user);
  if (isSignedOut) return false;
  if (actor.hasRestarted) {
    // The navigator does this when it mounts.
    await phone.getPhotos().recoverCapture();
    checkDraftAfterRestart(simulation, actor);
  }
  actor.hasRestarted = false;
  return !isDeactivated;
}

async function runUserAction(simulation, actor) {
  const { random, clock } = simulation;
  if (random.getBoolean(0.15)) await injectDeviceFault(simulation, actor);
  await clock.waitUntilIdle();
  if (!actor.phone.isAlive()) return;
  if (random.getBoolean(0.15)) scheduleKill(simulation, actor);
  const isInspection = random.getBoolean(INSPECTION_PROBABILITY_BY_ROLE[actor.user.role]);
  await (isInspection ? runInspection : writeWorkOrder)(simulation, actor);
}

/** All phones write at one instant, so none has seen what the others did. */
async function writeConcurrently(simulation) {
  countFault(simulation, 'writeConcurrently');
  for (const actor of simulation.actors) {
    if (await resumeActor(simulation, actor)) await writeWorkOrder(simulation, actor);
    await simulation.clock.waitUntilIdle();
  }
}

async function runStep(simulation) {
  const { random, clock, actors } = simulation;
  const actor = random.pickElement(actors);
  if (await resumeActor(simulation, actor)) await runUserAction(simulation, actor);
  await clock.advanceTime(random.getInteger(random.pickElement([1000, 20_000])));
  if (random.getBoolean(0.05)) await writeConcurrently(simulation);
  if (random.getBoolean(0.08)) await changeSites(simulation);
  if (random.getBoolean(0.08)) await actOnOutdatedPage(simulation);
  if (random.getBoolean(0.1)) {
    await sendDueEmails(simulation.server);
    if (simulation.inactiveUser) await checkInactiveAssignees(simulation);
  }
}

/** Nobody taps "Sync now" or "Retry": the queues must drain by themselves. */
async function waitForRecovery(simulation) {
  const { actors, clock, server } = simulation;
  for (const { phone } of actors) phone.scheduleKill(Infinity);
  let idleMinuteCount = 0;
  for (let minuteIndex = 0; minuteIndex < MAX_RECOVERY_MINUTE_COUNT; minuteIndex++) {
    let pendingCount = 0;
    for (const actor of actors) {
      const isReady = await resumeActor(simulation, actor);
      pendingCount += isReady ? actor.phone.getSync().pendingCount : Infinity;
    }
    idleMinuteCount = pendingCount > 0 ? 0 : idleMinuteCount + 1;
    if (idleMinuteCount > IDLE_MINUTE_COUNT) return;
    await clock.waitUntilIdle();
    await sendDueEmails(server);
    await clock.advanceTime(MINUTE_MS);
  }
}

/** Starts the real server on virtual time. Each seed runs five phones in an organisation of its own. */
export async function createSimulator() {
  const clock = createFakeClock();
  const server = await createTestServer({ clock });
  await createStatusLog(server);

  async function runSeed(seed: number, inspectionCount: number) {
    const random = createSeededRandom(seed);
    // Some runs then cross midnight.
    await clock.advanceTime(random.getInteger(DAY_MS));
    const recipientEmails = [createEmail('manager'), createEmail('client')];
    const organisation = await createTestOrganisation(server, { recipientEmails, itemCount: 5 });
    const areas = [organisation.area];
    for (const name of ['Second site', 'Third site']) {
      const site = await organisation.createSite({ name, recipientEmails });
      areas.push(await organisation.createArea({ siteId: site.id }));
    }
    const simulation = {
      server,
      clock,
      organisation,
      /** One at each site. */
      areas,
      random,
      actors: [],
      hasFaults: false,
      expectedInspections: new Map(),
      expectedWrites: [],
      scheduleIndex: 0,
      consoleOrder: null,
      inactiveUser: null,
      deactivatedUserIds: new Set(),
      backup: null,
      revertedInspectionCount: 0,
      countByFault: {} as Record<string, number>,
    };
    try {
      const { inspector, supervisor, assignee } = organisation;
      const users = [inspector, supervisor, assignee, await organisation.createUser()];
      // One user has two devices.
      for (const user of [...users, simulation.random.pickElement(users)]) {
        simulation.actors.push(await createActor(simulation, user));
      }
      simulation.hasFaults = true;
      while (simulation.expectedInspections.size < inspectionCount) {
        await runStep(simulation);
        await runScheduledActions(
          simulation,
          simulation.expectedInspections.size / inspectionCount,
        );
      }
      await reactivateUser(simulation);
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
