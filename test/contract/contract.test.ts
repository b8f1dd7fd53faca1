import { afterAll, beforeAll, beforeEach, describe } from 'vitest';
import { defineInspectionTests } from './inspectionContract';
import { defineSessionTests } from './sessionContract';
import { defineSyncTests } from './syncContract';
import { CONTRACT_TARGETS } from './targets';
import { defineWorkOrderTests } from './workOrderContract';

describe.each(CONTRACT_TARGETS)('$name', ({ startTarget }) => {
  let target;
  beforeAll(async () => {
    target = await startTarget();
  });
  afterAll(() => target.close());
  beforeEach(async (context) => {
    context.organisation = await target.createOrganisation();
  });

  describe('sessions', defineSessionTests);
  describe('inspections and photos', defineInspectionTests);
  describe('work orders', defineWorkOrderTests);
  describe('bootstrap and changes', defineSyncTests);
});
