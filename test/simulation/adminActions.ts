import { buildTransitionWrite, getWorkOrderTransitions } from '@tallywalk/core';
import { resetSyncEpochs } from '../../apps/server/src/features/sync/resetSyncEpochs';
import { createBackup } from '../support/databaseBackup';
import { createWriteContext } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { putRecord, sendAdminRequest } from './adminRequests';
import { countFault } from './faults';
import { runQuery, selectRows } from './queries';
import { changeSites, grantAllSites } from './siteAccess';
import { checkInactiveAssignees } from './workOrderChecks';

async function editTemplate(simulation) {
  const { random, organisation } = simulation;
  const { template } = organisation;
  const items = template.items.map((item) => ({ ...item, weight: 1 + random.getInteger(9) }));
  const body = { ...template, items, passThreshold: 40 + random.getInteger(50) };
  await putRecord(simulation, `/admin/templates/${template.id}`, body);
}

function saveUser(simulation, { id, name, email, role }, active: boolean, query = '') {
  return putRecord(simulation, `/admin/users/${id}${query}`, { name, email, role, active });
}

/** Deactivates a user, and sometimes hands their orders to another. */
async function deactivateUser(simulation) {
  const { random, actors, expectedWrites } = simulation;
  const { user } = random.pickElement(actors);
  let query = '';
  if (random.getBoolean(0.3)) {
    const successor = random.pickElement(actors.filter((actor) => actor.user !== user)).user;
    query = `?reassignToId=${successor.id}`;
    const rows = await runQuery(
      simulation,
      `select id from work_orders
       where org_id = $1 and assignee_id = $2 and status in ('open', 'in_progress')`,
      user.id,
    );
    for (const { id } of rows) expectedWrites.push({ orderId: id, action: 'edit', isSaved: true });
  }
  await saveUser(simulation, user, false, query);
  simulation.inactiveUser = user;
  simulation.deactivatedUserIds.add(user.id);
}

export async function reactivateUser(simulation) {
  await checkInactiveAssignees(simulation);
  await saveUser(simulation, simulation.inactiveUser, true);
  simulation.inactiveUser = null;
}

const countInspections = async (simulation) =>
  (await selectRows(simulation, 'id', 'inspections')).length;

async function backUpDatabase(simulation) {
  await grantAllSites(simulation);
  await sendDueEmails(simulation.server);
  const inspectionCount = await countInspections(simulation);
  simulation.backup = { restoreBackup: await createBackup(simulation.server), inspectionCount };
}

/** Follows the documented procedure. */
async function restoreDatabase(simulation) {
  const { server, backup } = simulation;
  simulation.revertedInspectionCount =
    (await countInspections(simulation)) - backup.inspectionCount;
  await backup.restoreBackup();
  await resetSyncEpochs(server);
  await server.restartApp();
  simulation.backup = null;
  simulation.consoleOrder = null;
}

/** Each action, with the share of the run's inspections after which it happens. */
const SCHEDULE = [
  [0.1, editTemplate],
  [0.2, deactivateUser],
  [0.3, reactivateUser],
  [0.4, backUpDatabase],
  [0.55, editTemplate],
  [0.6, restoreDatabase],
  [0.6, editTemplate],
  [0.7, changeSites],
  [0.8, deactivateUser],
] as const;

export async function runScheduledActions(simulation, progress: number) {
  for (const [startProgress, runAction] of SCHEDULE.slice(simulation.scheduleIndex)) {
    if (startProgress > progress) return;
    await runAction(simulation);
    simulation.scheduleIndex++;
  }
}

/** Acts on the order that the console has shown since the last call, and opens the latest one. */
export async function actOnOutdatedPage(simulation) {
  const { random, organisation, server, expectedWrites, consoleOrder: order } = simulation;
  // A restore loses what was done in the console after the backup.
  if (simulation.backup || expectedWrites.length === 0) return;
  const transition =
    order && random.pickElement(getWorkOrderTransitions(organisation.admin, order));
  if (transition) {
    countFault(simulation, 'actOnOutdatedPage');
    const eventText = `Write ${expectedWrites.length}`;
    const input = { transition, note: eventText };
    const body = buildTransitionWrite(order, input, createWriteContext(server));
    await putRecord(simulation, `/workorders/${order.id}`, body);
    expectedWrites.push({ orderId: order.id, action: transition, eventText, isSaved: true });
  }
  const { orderId } = random.pickElement(expectedWrites.slice(-5));
  const reply = await sendAdminRequest(simulation, 'GET', `/workorders/${orderId}`);
  simulation.consoleOrder = reply.status === 200 ? reply.body : null;
}
