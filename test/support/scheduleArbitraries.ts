import { addDays, getDayStartMs, HOUR_MS } from '@tallywalk/core';
import fc from 'fast-check';

// A history names its sites, areas and templates by index, so that it can be replayed anywhere.

export const SITE_COUNT = 2;
export const AREA_COUNT = 6;
export const TEMPLATE_COUNT = 2;
/** The other areas exist once an event has written them. */
const INITIAL_AREA_COUNT = 4;
export const getSiteIndex = (areaIndex) => areaIndex % SITE_COUNT;

/** Month ends, a leap day, and days near the clock changes of `TIME_ZONES`. */
const BASE_DATES = [
  '2027-01-31',
  '2027-12-30',
  '2028-01-31',
  '2028-02-29',
  '2027-08-31',
  '2027-10-01',
];
const TIME_ZONES = [
  'UTC',
  'America/Toronto',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

const createIndexArbitrary = (count) => fc.nat(count - 1);
const createSubsetArbitrary = (values) => fc.subarray(values, { minLength: 1 });
const createUniformArbitrary = (min, max) => fc.noBias(fc.integer({ min, max }));
const rareFlagArbitrary = fc.constantFrom(false, false, false, true);

function createBodyShape(baseDate) {
  const createDateArbitrary = (min, max) =>
    createUniformArbitrary(min, max).map((offset) => addDays(baseDate, offset));
  const pauseArbitrary = fc
    .tuple(createDateArbitrary(-5, 80), createUniformArbitrary(0, 35))
    .map(([from, dayCount]) => ({ from, to: addDays(from, dayCount) }));
  return {
    templateIndex: createIndexArbitrary(TEMPLATE_COUNT),
    siteIndexes: createSubsetArbitrary([0, 1]),
    areaIndexes: fc.oneof(fc.constant([]), createSubsetArbitrary([0, 1, 2, 3])),
    periodUnit: fc.constantFrom('day', 'week', 'month'),
    periodLength: fc.constantFrom(1, 1, 2, 3),
    weekdays: fc.oneof(
      fc.constant([1, 2, 3, 4, 5, 6, 7]),
      createSubsetArbitrary([1, 2, 3, 4, 5, 6, 7]),
    ),
    startDate: fc.oneof(fc.constant(baseDate), createDateArbitrary(-10, 50)),
    endDate: fc.oneof(fc.constant(null), createDateArbitrary(50, 110)),
    inspectionsPerArea: fc.constantFrom(1, 1, 2),
    sampleSize: fc.constantFrom(null, null, 1, 2, 5),
    pauses: fc.array(pauseArbitrary, { maxLength: 2 }),
    archived: rareFlagArbitrary,
  };
}

/** A schedule's creation, later edits to it and to its set-up, inspections, and a report to check. */
export const scheduleHistoryArbitrary = fc
  .tuple(fc.constantFrom(...BASE_DATES), fc.constantFrom(...TIME_ZONES))
  .chain(([baseDate, timeZone]) => {
    const bodyShape = createBodyShape(baseDate);
    const archived = rareFlagArbitrary;
    const createTimeArbitrary = (minOffset, maxOffset) =>
      fc
        .tuple(createUniformArbitrary(minOffset, maxOffset), fc.constantFrom(0, -1, 12 * HOUR_MS))
        .map(([offset, offsetMs]) => getDayStartMs(addDays(baseDate, offset), timeZone) + offsetMs);
    const createEventArbitrary = (kind, count, fields) =>
      fc.record({
        kind: fc.constant(kind),
        index: createIndexArbitrary(count),
        timeMs: createTimeArbitrary(31, 90),
        fields,
      });
    const areaFields = fc.record({ typeName: fc.constantFrom('Ward', 'Office'), archived });
    const eventArbitrary = fc.oneof(
      {
        weight: 3,
        arbitrary: createEventArbitrary('schedule', 1, fc.record(bodyShape, { requiredKeys: [] })),
      },
      { weight: 5, arbitrary: createEventArbitrary('areas', AREA_COUNT, areaFields) },
      createEventArbitrary('sites', SITE_COUNT, fc.record({ archived })),
      createEventArbitrary(
        'templates',
        TEMPLATE_COUNT,
        fc.record({ areaTypes: fc.subarray(['Ward', 'Office']), archived }),
      ),
    );
    const inspectionArbitrary = fc.record({
      areaIndex: createIndexArbitrary(AREA_COUNT),
      templateIndex: createIndexArbitrary(TEMPLATE_COUNT),
      timeMs: createTimeArbitrary(-10, 91),
    });
    return fc.record({
      timeZone: fc.constant(timeZone),
      creation: fc.record({
        kind: fc.constant('schedule'),
        timeMs: createTimeArbitrary(0, 30),
        fields: fc.record({ ...bodyShape, archived: fc.constant(false) }),
      }),
      events: fc
        .array(eventArbitrary, { maxLength: 10, size: 'max' })
        .map((events) => events.toSorted((left, right) => left.timeMs - right.timeMs)),
      inspections: fc.array(inspectionArbitrary, { minLength: 1, maxLength: 150, size: 'max' }),
      nowMs: createTimeArbitrary(92, 96),
      range: fc
        .tuple(createUniformArbitrary(-15, 60), createUniformArbitrary(60, 130))
        .map(([from, to]) => ({ from: addDays(baseDate, from), to: addDays(baseDate, to) })),
    });
  });

export function createInitialSetup() {
  return {
    sites: Array(SITE_COUNT).fill({ archived: false }),
    areas: Array(INITIAL_AREA_COUNT).fill({ typeName: 'Ward', archived: false }),
    templates: Array(TEMPLATE_COUNT).fill({ areaTypes: [], archived: false }),
  };
}

/** Returns each event with the whole state after it. `areas` has gaps for those not yet written. */
export function listStates({ creation, events }) {
  let state = { ...createInitialSetup(), schedule: {} };
  return [creation, ...events].map((event) => {
    const { kind, index, fields } = event;
    if (kind === 'schedule') {
      const schedule = { ...state.schedule, ...fields };
      const isAtSite = (areaIndex) => schedule.siteIndexes.includes(getSiteIndex(areaIndex));
      state = {
        ...state,
        schedule: { ...schedule, areaIndexes: schedule.areaIndexes.filter(isAtSite) },
      };
    } else {
      state = { ...state, [kind]: Object.assign(state[kind].slice(), { [index]: fields }) };
    }
    return { ...event, ...state };
  });
}

/** `ids` has the id of each index, for `sites`, `areas` and `templates`. */
export function createScheduleWrite({ templateIndex, siteIndexes, areaIndexes, ...fields }, ids) {
  return {
    ...fields,
    name: 'Test schedule',
    templateId: ids.templates[templateIndex],
    siteIds: siteIndexes.map((index) => ids.sites[index]),
    areaIds: areaIndexes.map((index) => ids.areas[index]),
  };
}

export function listInspections({ inspections }, ids) {
  return inspections.map(({ areaIndex, templateIndex, timeMs }) => ({
    siteId: ids.sites[getSiteIndex(areaIndex)],
    areaId: ids.areas[areaIndex],
    templateId: ids.templates[templateIndex],
    submittedAt: new Date(timeMs).toISOString(),
  }));
}
