import assert from 'node:assert/strict';
import { checkInspections, partitionInspectionIds } from './inspectionChecks';
import { selectRows } from './queries';
import { checkPhoneSites } from './siteAccess';
import { checkWorkOrders } from './workOrderChecks';

/** Only an inspection whose template version was lost stays on its phone. */
function checkQueues(simulation) {
  const [expectedIds] = partitionInspectionIds(simulation);
  const records = simulation.actors.flatMap(({ phone, user }) => {
    const { getPendingRecords, pendingCount, lastError } = phone.getSync();
    if (pendingCount === 0) assert.equal(lastError, null, `the ${user.role}'s last run failed`);
    return getPendingRecords();
  });
  assert.deepEqual(
    records.filter(({ id }) => !expectedIds.includes(id)),
    [],
  );
  assert.equal(records.length, expectedIds.length, 'a lost template version was accepted');
}

/** Throws unless the server and every phone hold what the users did and saw. */
export async function checkInvariants(simulation) {
  const photoRows = await selectRows(simulation, 'id, sha256', 'photos');
  const hashByPhotoId = new Map(photoRows.map((row) => [row.id, row.sha256]));
  checkQueues(simulation);
  await checkInspections(simulation, hashByPhotoId);
  const outdatedActionCount = await checkWorkOrders(simulation, hashByPhotoId);
  await checkPhoneSites(simulation);
  return { photoCount: photoRows.length, outdatedActionCount };
}
