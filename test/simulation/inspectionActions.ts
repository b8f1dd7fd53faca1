import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { hashBytes, readDocument } from '../support/memoryStorage';
import { getTarget } from '../support/phoneFixtures';

// The model of a draft is one `{ rating, note, photoHashes }` for each template item. It is built
// from what the user entered, never from what the phone reports.

function readDraftContent({ phone }, draft) {
  const hashPhoto = (photoId) =>
    hashBytes(readDocument(phone.disk, phone.getPhotos().getPhotoUri(photoId, 'full')));
  return draft.results.map(({ rating, note, photoIds }) => ({
    rating,
    note,
    photoHashes: photoIds.map(hashPhoto),
  }));
}

function recordSubmission({ expectedInspections }, actor) {
  const { id, content, submission } = actor.draft;
  expectedInspections.set(id, { inspectorId: actor.user.id, content, ...submission });
  actor.draft = null;
}

/** After a kill, the draft holds all that was shown as saved, and at most the interrupted change. */
export function checkDraftAfterRestart(simulation, actor) {
  if (!actor.draft) return;
  const { id, content, interruptedContent, submission } = actor.draft;
  const draft = actor.phone.getDrafts().draftById.get(id);
  if (draft) {
    const storedContent = readDraftContent(actor, draft);
    if (!isDeepStrictEqual(storedContent, interruptedContent)) {
      assert.deepEqual(storedContent, content, `draft ${id} changed over a restart`);
    }
    actor.draft = { id, content: storedContent };
  } else if (submission) {
    recordSubmission(simulation, actor);
  } else {
    assert(
      content.every((entry) => entry.rating === null),
      `draft ${id} was lost`,
    );
    actor.draft = null;
  }
}

async function editDraft({ random, organisation }, actor, editKind) {
  const { id, content } = actor.draft;
  const drafts = actor.phone.getDrafts();
  const itemIndex = random.getInteger(content.length);
  const itemId = organisation.template.items[itemIndex].id;
  const entry = { ...content[itemIndex] };
  if (editKind === 'rating') {
    entry.rating = random.getInteger(6);
    drafts.setRating(id, itemId, entry.rating);
  } else if (editKind === 'note') {
    entry.note = `Café note ${random.getInteger(1e6)}`;
    drafts.setNote(id, itemId, entry.note);
  } else if (entry.photoHashes.length < 3) {
    await drafts.addPhoto(id, itemId);
    const { lastImageBytes } = actor.phone.camera;
    if (lastImageBytes) entry.photoHashes = [...entry.photoHashes, hashBytes(lastImageBytes)];
  }
  actor.draft[actor.phone.isAlive() ? 'content' : 'interruptedContent'] = content.with(
    itemIndex,
    entry,
  );
}

function listOfferedAreas(phone) {
  const { searchSites, searchAreas } = phone.getSetup();
  return searchSites('').flatMap((site) => searchAreas(site.id, ''));
}

/** Returns the area of the open draft, even at a lost site, or else one that the phone offers. */
function pickArea({ random, areas }, { phone, draft }) {
  return draft
    ? areas.find(({ id }) => id === phone.getDrafts().draftById.get(draft.id).areaId)
    : random.pickElement(listOfferedAreas(phone));
}

/** Starts or continues a draft, and usually submits it. */
export async function runInspection(simulation, actor) {
  const { random, organisation } = simulation;
  const { phone } = actor;
  const area = pickArea(simulation, actor);
  if (!area) return;
  const started = phone.getDrafts().startDraft(getTarget({ ...organisation, area }));
  if (!phone.isAlive()) return;
  // Screens follow a running pull with a short delay, which the refused tap ends.
  if (!started.ok && !listOfferedAreas(phone).some(({ id }) => id === area.id)) return;
  assert(started.ok, `an offered area cannot be inspected: ${JSON.stringify(started)}`);
  actor.draft ??= {
    id: started.draftId,
    content: organisation.template.items.map(() => ({ rating: null, note: '', photoHashes: [] })),
  };
  assert.equal(started.draftId, actor.draft.id);

  const editKinds = Array.from({ length: random.getInteger(6) }, () =>
    random.pickElement(['rating', 'rating', 'rating', 'rating', 'note', 'photo']),
  );
  for (const editKind of ['rating', ...editKinds]) {
    await editDraft(simulation, actor, editKind);
    if (!phone.isAlive()) return;
  }
  if (random.getBoolean(0.1)) return;

  const { template, progress } = phone.getDrafts().draftById.get(actor.draft.id);
  // The score is the one on the screen, and the time is the true one.
  actor.draft.submission = {
    templateVersion: template.version,
    scorePercent: progress.score.scorePercent,
    passed: progress.score.passed,
    submittedAtMs: simulation.clock.getTimeMs(),
  };
  const result = phone.getDrafts().submitDraft(actor.draft.id);
  if (!phone.isAlive()) return;
  assert(result.ok);
  recordSubmission(simulation, actor);
}
