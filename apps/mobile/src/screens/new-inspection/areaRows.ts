import { groupAreas, type Area, type Translate } from '@tallywalk/core';
import { createSection, joinSections, splitByIds, type PickerRow } from './pickerRows';

/** Returns the area after `lastAreaId` that is not done, unless it is at the top of the list anyway. */
function findNextAreaIds(
  areas: readonly Area[],
  doneIds: ReadonlySet<string>,
  lastAreaId = '',
): string[] {
  if (!doneIds.has(lastAreaId)) return [];
  const isRemaining = (area: Area) => !doneIds.has(area.id);
  const nextArea = areas.slice(areas.findIndex(({ id }) => id === lastAreaId)).find(isRemaining);
  return nextArea && nextArea !== areas.find(isRemaining) ? [nextArea.id] : [];
}

/**
 * Lists `areas`, which are in walking order, under their groups. The recent ones come first. On a
 * round, which `doneIds` marks, the next one comes first and those that are done come last.
 */
export function createAreaRows(
  t: Translate<'phone'>,
  areas: readonly Area[],
  recentIds: readonly string[],
  doneIds?: ReadonlySet<string>,
): PickerRow<Area>[] {
  const isDone = (area: Area) => doneIds?.has(area.id) === true;
  const firstIds = doneIds ? findNextAreaIds(areas, doneIds, recentIds[0]) : recentIds;
  const firstHeading = doneIds ? t('phone.newInspection.upNext') : t('phone.newInspection.recent');
  const otherHeading = t('phone.newInspection.pickers.area.others');
  const remaining = splitByIds(
    areas.filter((area) => !isDone(area)),
    firstIds,
  );
  const doneRows = createSection(t('phone.newInspection.doneToday'), areas.filter(isDone));
  if (!areas.some(({ groupName }) => groupName)) {
    return [...joinSections(remaining, firstHeading, otherHeading), ...doneRows];
  }

  const groupRows = groupAreas(areas).flatMap((group) => {
    const groupName = group.groupName ?? otherHeading;
    const counts = { doneCount: group.areas.filter(isDone).length, areaCount: group.areas.length };
    return createSection(
      doneIds ? t('phone.newInspection.groupProgress', { groupName, ...counts }) : groupName,
      group.areas.filter((area) => !isDone(area) && !firstIds.includes(area.id)),
    );
  });
  return [...createSection(firstHeading, remaining[0]), ...groupRows, ...doneRows];
}
