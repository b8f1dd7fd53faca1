import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import moment from 'moment-timezone';
import { AREA_COUNT, getSiteIndex, listStates, SITE_COUNT } from './scheduleArbitraries';

// The schedule rules, counted one day at a time from the whole history. It uses nothing of core.

const DAY_MS = 86_400_000;
const parseDay = (date) => Date.parse(date) / DAY_MS;

function isPeriodStart({ startDate, periodUnit, periodLength }, day) {
  const offset = day - parseDay(startDate);
  if (periodUnit !== 'month')
    return offset % (periodLength * (periodUnit === 'week' ? 7 : 1)) === 0;
  const [start, date] = [new Date(startDate), new Date(day * DAY_MS)];
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth()];
  const monthCount = (year - start.getUTCFullYear()) * 12 + month - start.getUTCMonth();
  const monthLength = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  return (
    monthCount % periodLength === 0 &&
    date.getUTCDate() === Math.min(start.getUTCDate(), monthLength)
  );
}

/** Returns the days of the period that holds `day`, or none if it requires nothing. */
function listPeriodDays(schedule, day) {
  if (schedule.archived || day < parseDay(schedule.startDate)) return [];
  const days = [day];
  while (!isPeriodStart(schedule, days[0])) days.unshift(days[0] - 1);
  while (!isPeriodStart(schedule, days.at(-1) + 1)) days.push(days.at(-1) + 1);
  const isDayOff = (periodDay) =>
    schedule.pauses.some(
      ({ from, to }) => parseDay(from) <= periodDay && periodDay <= parseDay(to),
    ) ||
    (schedule.periodUnit === 'day' &&
      !schedule.weekdays.includes(new Date(periodDay * DAY_MS).getUTCDay() || 7));
  const isCutShort = schedule.endDate && parseDay(schedule.endDate) < days.at(-1);
  return isCutShort || days.every(isDayOff) ? [] : days;
}

function isScheduled({ schedule, sites, areas, templates }, areaIndex) {
  const [area, template] = [areas[areaIndex], templates[schedule.templateIndex]];
  const siteIndex = getSiteIndex(areaIndex);
  if (!area || area.archived || template.archived || sites[siteIndex].archived) return false;
  if (!schedule.siteIndexes.includes(siteIndex)) return false;
  return schedule.areaIndexes.length > 0
    ? schedule.areaIndexes.includes(areaIndex)
    : template.areaTypes.length === 0 || template.areaTypes.includes(area.typeName);
}

/** Whether an area counts in the period that starts on `firstDay`, given the states up to its end. */
function isCounted(states, areaIndex, firstDay) {
  const entryIndex = states.findLastIndex((state) => !isScheduled(state, areaIndex)) + 1;
  const entry = states[entryIndex];
  if (!entry) return false;
  if (entry.kind === 'schedule' || entry.day < firstDay) return true;
  // It entered during the period, which counts only as a return to the period that it had left.
  const [entryPeriodStart] = listPeriodDays(entry.schedule, entry.day);
  return range(1, entryIndex, 1).some(
    (index) =>
      states[index].day >= entryPeriodStart &&
      !isScheduled(states[index], areaIndex) &&
      isCounted(states.slice(0, index), areaIndex, entryPeriodStart),
  );
}

/** Returns the counts of each site, by its index. */
export function countCoverageByBruteForce(history, reportRange = history.range) {
  const getDay = (timeMs) => parseDay(moment.tz(timeMs, history.timeZone).format('YYYY-MM-DD'));
  const addDay = (entry) => ({ ...entry, day: getDay(entry.timeMs) });
  const [allStates, inspections] = [
    listStates(history).map(addDay),
    history.inspections.map(addDay),
  ];
  const today = getDay(history.nowMs);

  return range(SITE_COUNT).map((siteIndex) => {
    const counts = { completedCount: 0, runningCompletedCount: 0, missedCount: 0, dueCount: 0 };
    for (
      let day = parseDay(reportRange.from);
      day <= Math.min(parseDay(reportRange.to), today);
      day++
    ) {
      const states = allStates.filter((state, index) => index === 0 || state.day <= day);
      const { schedule } = states.at(-1);
      const days = listPeriodDays(schedule, day);
      if (days.length === 0 || (day !== days.at(-1) && day !== today)) continue;

      const inspectionCounts = range(AREA_COUNT)
        .filter((index) => getSiteIndex(index) === siteIndex && isCounted(states, index, days[0]))
        .map((index) =>
          sumBy(inspections, (inspection) =>
            Number(
              inspection.areaIndex === index &&
                inspection.templateIndex === schedule.templateIndex &&
                days.includes(inspection.day),
            ),
          ),
        );
      // One entry for each required inspection, which is `true` if it was done.
      const outcomes = schedule.sampleSize
        ? inspectionCounts.map(Boolean).sort().reverse().slice(0, schedule.sampleSize)
        : inspectionCounts.flatMap((count) =>
            range(schedule.inspectionsPerArea).map((index) => index < count),
          );
      for (const isDone of outcomes) {
        if (isDone) counts.completedCount++;
        if (day === today) counts[isDone ? 'runningCompletedCount' : 'dueCount']++;
        else if (!isDone) counts.missedCount++;
      }
    }
    return counts;
  });
}

/** Puts the `sites` of a coverage reply into the form of `countCoverageByBruteForce`. */
export function getSiteCounts({ sites }, siteIds) {
  return siteIds.map((id) => {
    const site = sites.find(({ siteId }) => siteId === id);
    const {
      completedCount = 0,
      runningCompletedCount = 0,
      missedCount = 0,
      dueCount = 0,
    } = site ?? {};
    return { completedCount, runningCompletedCount, missedCount, dueCount };
  });
}
