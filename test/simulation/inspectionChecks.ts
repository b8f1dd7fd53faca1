import assert from 'node:assert/strict';
import { hasSite } from '@tallywalk/core';
import { selectRows } from './queries';
import { checkRecordedTime } from './timeChecks';

const ALL_DAYS = { from: '2000-01-01', to: '2100-01-01', templateId: null };

function checkStoredInspection(simulation, row, hashByPhotoId) {
  const { submittedAtMs, ...expectedInspection } = simulation.expectedInspections.get(row.id);
  const content = row.results.map(({ rating, note, photoIds }) => ({
    rating,
    note,
    photoHashes: photoIds.map((photoId) => hashByPhotoId.get(photoId)),
  }));
  assert.deepEqual(
    {
      inspectorId: row.inspector_id,
      content,
      templateVersion: row.template_version,
      scorePercent: row.score_tenths / 10,
      passed: row.passed,
    },
    expectedInspection,
  );
  checkRecordedTime(`inspection ${row.id}`, row.submitted_at, submittedAtMs);
  const mayBeWithheld = simulation.deactivatedUserIds.has(row.inspector_id);
  assert(mayBeWithheld || !row.is_score_withheld, `the score of inspection ${row.id} is withheld`);
}

/** Every phone shows the inspections of its user's sites, each with the score that its inspector saw. */
function checkPhoneInspections({ actors, expectedInspections }, rows) {
  const summariseRow = (row) => {
    const emailStatus = row.is_score_withheld ? 'pending' : 'sent';
    return [row.id, new Date(row.submitted_at).toISOString(), emailStatus].join();
  };
  for (const { phone, user } of actors) {
    const expectedSummaries = rows.filter((row) => hasSite(user, row.site_id)).map(summariseRow);
    const { inspections } = phone.getReports().getReport(ALL_DAYS);
    for (const { id, scorePercent, passed } of inspections) {
      const expected = expectedInspections.get(id);
      assert.deepEqual([scorePercent, passed], [expected.scorePercent, expected.passed]);
    }
    const summaries = inspections
      .filter(({ status }) => status === 'synced')
      .map(({ id, submittedAt, emailStatus }) => [id, submittedAt, emailStatus].join());
    assert.deepEqual(summaries.sort(), expectedSummaries.sort());
  }
}

/** Each recipient gets a score once, and again only if the restore reverted its inspection. */
async function checkDeliveries(simulation, expectedIds) {
  const { organisation, server, revertedInspectionCount } = simulation;
  const rows = await selectRows(simulation, 'inspection_id, recipient_email', 'email_deliveries');
  for (const email of organisation.site.recipientEmails) {
    const ids = rows.filter((row) => row.recipient_email === email).map((row) => row.inspection_id);
    assert.deepEqual(ids.sort(), expectedIds.sort());
    const extraCount = server.mailer.getMessagesTo(email).length - ids.length;
    assert(extraCount >= 0, `${email} lacks ${-extraCount} e-mails`);
    assert(extraCount <= revertedInspectionCount, `${email} got ${extraCount} extra e-mails`);
  }
}

export async function checkInspections(simulation, hashByPhotoId) {
  const rows = await selectRows(simulation, '*', 'inspections');
  for (const row of rows) checkStoredInspection(simulation, row, hashByPhotoId);
  const expectedIds = [...simulation.expectedInspections.keys()];
  assert.deepEqual(rows.map((row) => row.id).sort(), expectedIds.sort());
  checkPhoneInspections(simulation, rows);
  const emailedIds = rows.filter((row) => !row.is_score_withheld).map((row) => row.id);
  await checkDeliveries(simulation, emailedIds);
}
