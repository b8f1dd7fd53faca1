import { randomUUID } from 'node:crypto';
import { ApiError, FEED_KIND_NAMES, SETUP_KIND_NAMES, templateSchema } from '@tallywalk/core';

/** The fake server's one organisation: its records and their change feed. */
export function createFakeRecords() {
  const organisation = { id: randomUUID(), name: 'Test Facilities', timeZone: 'UTC' };
  const orgId = organisation.id;
  const collections = Object.fromEntries(
    [...FEED_KIND_NAMES, 'photos', 'templateVersions', 'passwords'].map((name) => [
      name,
      new Map(),
    ]),
  );
  const changeLog = [];
  let epoch = randomUUID();

  function putRecord(collectionName, record) {
    collections[collectionName].set(record.id, record);
    changeLog.push({ collectionName, record });
    return record;
  }

  /** Creates a record from `defaults`, or updates the one with `fields.id`. */
  function mergeRecord(collectionName, defaults, fields) {
    const storedRecord = collections[collectionName].get(fields.id);
    return putRecord(collectionName, { id: randomUUID(), ...defaults, ...storedRecord, ...fields });
  }

  const setupWriters = {
    putUser({ password = undefined, ...fields } = {}) {
      const defaults = {
        orgId,
        name: 'Test User',
        email: `${randomUUID()}@example.org`,
        role: 'inspector',
        hasAllSites: true,
        siteIds: [],
        active: true,
      };
      const user = mergeRecord('users', defaults, fields);
      collections.passwords.set(
        user.id,
        password ?? collections.passwords.get(user.id) ?? randomUUID(),
      );
      return { ...user, password: collections.passwords.get(user.id) };
    },
    putSite: (fields = {}) =>
      mergeRecord(
        'sites',
        { orgId, name: 'Test Site', recipientEmails: [], escalationRuleId: null, archived: false },
        fields,
      ),
    putArea: (fields) =>
      mergeRecord('areas', { name: 'Test Area', code: null, archived: false }, fields),
    putEscalationRule: (fields = {}) =>
      mergeRecord('escalationRules', { orgId, name: 'Test Rule', levels: [] }, fields),
    putTemplate({ itemCount = 2, ...fields } = {}) {
      const items = Array.from({ length: itemCount }, (_, index) => ({
        id: randomUUID(),
        label: `Item ${index + 1}`,
        maxRating: 5,
        weight: 1,
        order: index,
      }));
      const storedVersion = collections.templates.get(fields.id)?.version ?? 0;
      const isNewVersion = storedVersion === 0 || 'items' in fields || 'passThreshold' in fields;
      const template = mergeRecord(
        'templates',
        { orgId, name: 'Test Template', passThreshold: 80, items, archived: false },
        { ...fields, version: storedVersion + Number(isNewVersion) },
      );
      Object.assign(template, templateSchema.parse(template));
      collections.templateVersions.set(`${template.id}:${template.version}`, template);
      return template;
    },
  };

  function getReference(collectionName, id) {
    const record = collections[collectionName].get(id);
    if (!record) throw new ApiError('unknown_reference', `${collectionName} has no id ${id}`);
    return record;
  }

  function getBootstrap() {
    const setup = SETUP_KIND_NAMES.map((name) => [name, [...collections[name].values()]]);
    return {
      organisation,
      ...Object.fromEntries(setup),
      epoch,
      cursor: `${epoch}.0.${changeLog.length}`,
    };
  }

  /** A cursor is `epoch.nextLogIndex.bootstrapLogLength`. */
  function getChanges(cursor, pageSize) {
    const [cursorEpoch, startIndex, bootstrapLength] = cursor.split('.');
    if (cursorEpoch !== epoch) throw new ApiError('cursor_expired', 'since is from another epoch');
    const page = Object.fromEntries(FEED_KIND_NAMES.map((name) => [name, []]));
    let logIndex = Number(startIndex);
    for (let recordCount = 0; logIndex < changeLog.length && recordCount < pageSize; logIndex++) {
      const { collectionName, record } = changeLog[logIndex];
      const isInBootstrap =
        logIndex < Number(bootstrapLength) && SETUP_KIND_NAMES.includes(collectionName);
      if (isInBootstrap || collections[collectionName].get(record.id) !== record) continue;
      page[collectionName].push(record);
      recordCount++;
    }
    return {
      organisation,
      ...page,
      epoch,
      cursor: `${epoch}.${logIndex}.${bootstrapLength}`,
      historyCompleteFrom: null,
      hasMore: logIndex < changeLog.length,
    };
  }

  function resetEpoch() {
    epoch = randomUUID();
  }

  return {
    organisation,
    collections,
    setupWriters,
    putRecord,
    getReference,
    getBootstrap,
    getChanges,
    resetEpoch,
  };
}
