import assert from 'node:assert/strict';
import { checkInspections } from './inspectionChecks';
import { selectRows } from './queries';
import { checkPhoneSites } from './siteAccess';
import { checkWorkOrders } from './workOrderChecks';

function checkQueues({ actors }) {
  for (const { phone, user } of actors) {
    const { getPendingRecords, lastError } = phone.getSync();
    assert.deepEqual(getPendingRecords(), []);
    assert.equal(lastError, null, `the ${user.role}'s last run failed`);
  }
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
