import { createHash } from 'node:crypto';
import {
  ApiError,
  canReadWorkOrder,
  combineEmailStatuses,
  evaluateSubmission,
  getFormerAssigneeIds,
  hasPermission,
  inspectionBodySchema,
  mergeWorkOrder,
  serialiseSubmissionContent,
  workOrderBodySchema,
} from '@tallywalk/core';

function hasJpegMarkers(bytes) {
  return (
    Buffer.from([...bytes.subarray(0, 2), ...bytes.subarray(-2)]).toString('hex') === 'ffd8ffd9'
  );
}

/** The fake server's signed-in calls, by route. */
export function createFakeCalls(records, clock, pageSize) {
  const { collections, getReference, putRecord } = records;

  function getRecord(collectionName, id) {
    const record = collections[collectionName].get(id);
    if (!record) throw new ApiError('not_found', `${collectionName} has no id ${id}`);
    return record;
  }

  function assertLocation({ siteId, areaId }) {
    getReference('sites', siteId);
    if (areaId && getReference('areas', areaId).siteId !== siteId) {
      throw new ApiError('unknown_reference', `areaId ${areaId} is not in site ${siteId}`);
    }
  }

  function assertPhotosExist(attachedPhotoIds) {
    const photoIds = attachedPhotoIds.filter((photoId) => !collections.photos.has(photoId));
    if (photoIds.length > 0)
      throw new ApiError('photo_missing', 'photos are not uploaded', { photoIds });
  }

  function postPhoto({ user, id, file }) {
    const sha256 = createHash('sha256').update(file).digest('hex');
    const storedPhoto = collections.photos.get(id);
    if (storedPhoto && storedPhoto.sha256 !== sha256)
      throw new ApiError('conflict', `photo ${id} has other bytes`);
    if (!hasJpegMarkers(file))
      throw new ApiError('unsupported_media_type', 'file is not a whole JPEG');
    collections.photos.set(id, storedPhoto ?? { id, sha256, bytes: file, uploaderId: user.id });
    return { id, remotePath: `/photos/${id}`, sha256 };
  }

  function putInspection({ user, id, body: uncheckedBody }) {
    if (!hasPermission(user.role, 'runInspections')) {
      throw new ApiError('forbidden', `role ${user.role} cannot run inspections`);
    }
    const body = inspectionBodySchema.parse(uncheckedBody);
    const stored = collections.inspections.get(id);
    if (stored) {
      const isResend =
        stored.inspectorId === user.id &&
        serialiseSubmissionContent(stored) === serialiseSubmissionContent(body);
      if (!isResend) throw new ApiError('conflict', `inspection ${id} has other content`);
      return stored;
    }

    assertLocation(body);
    const { items, passThreshold } = getReference(
      'templateVersions',
      `${body.templateId}:${body.templateVersion}`,
    );
    const { scorePercent, passed } = evaluateSubmission({ items, passThreshold }, body.results);
    assertPhotosExist(body.results.flatMap((result) => result.photoIds));
    const updatedAt = new Date(clock.getTimeMs()).toISOString();
    const recipients = getReference('sites', body.siteId).recipientEmails.map((email) => ({
      email,
      status: 'pending',
    }));
    return putRecord('inspections', {
      ...body,
      id,
      orgId: records.organisation.id,
      inspectorId: user.id,
      status: 'synced',
      startedAt: body.startedAt < updatedAt ? body.startedAt : updatedAt,
      submittedAt: body.submittedAt < updatedAt ? body.submittedAt : updatedAt,
      updatedAt,
      scorePercent,
      passed,
      items,
      passThreshold,
      recipients,
      emailStatus: combineEmailStatuses(recipients.map((recipient) => recipient.status)),
    });
  }

  function putWorkOrder({ user, id, body }) {
    const stored = collections.workOrders.get(id) ?? null;
    const sender = { ...user, orgId: records.organisation.id };
    const write = { workOrderId: id, sender, body: workOrderBodySchema.parse(body) };
    const { workOrder, addedPhotoIds } = mergeWorkOrder(stored, write, clock.getTimeMs());
    assertLocation(workOrder);
    getReference('users', workOrder.assigneeId);
    assertPhotosExist(addedPhotoIds);
    if (workOrder !== stored) putRecord('workOrders', workOrder);
    return canReadWorkOrder(user, workOrder) ? workOrder : { id };
  }

  function getWorkOrder({ user, id }) {
    const workOrder = getRecord('workOrders', id);
    if (!canReadWorkOrder(user, workOrder))
      throw new ApiError('forbidden', `work order ${id} belongs to other users`);
    return workOrder;
  }

  function getChanges({ user, searchParams }) {
    const page = records.getChanges(searchParams.get('since'), pageSize);
    const isRemoved = (workOrder) =>
      !canReadWorkOrder(user, workOrder) && getFormerAssigneeIds(workOrder).includes(user.id);
    return {
      ...page,
      workOrders: page.workOrders.filter((workOrder) => canReadWorkOrder(user, workOrder)),
      itemOrders: [],
      removedItemOrderIds: [],
      removedScheduleIds: [],
      removedWorkOrderIds: page.workOrders.filter(isRemoved).map((workOrder) => workOrder.id),
    };
  }

  function finishDeliveries(status) {
    for (const inspection of collections.inspections.values()) {
      if (inspection.emailStatus !== 'pending') continue;
      const recipients = inspection.recipients.map(({ email }) => ({ email, status }));
      putRecord('inspections', { ...inspection, recipients, emailStatus: status });
    }
  }

  const signedInRoutes = {
    'GET /sync/bootstrap': records.getBootstrap,
    'GET /sync/changes': getChanges,
    'POST /photos/:id': postPhoto,
    'GET /photos/:id': ({ id }) => getRecord('photos', id).bytes,
    'PUT /inspections/:id': putInspection,
    'GET /inspections/:id': ({ id }) => getRecord('inspections', id),
    'PUT /workorders/:id': putWorkOrder,
    'GET /workorders/:id': getWorkOrder,
  };
  return { signedInRoutes, finishDeliveries };
}
