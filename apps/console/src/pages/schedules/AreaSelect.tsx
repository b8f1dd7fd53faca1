import { getMatchKey } from '@tallywalk/core';
import groupBy from 'lodash/groupBy.js';
import { useMemo } from 'react';
import { type AreaData, useAreas } from '../../api/areas';
import { type SetupData, useSetupData } from '../../api/bootstrap';
import { SearchableMultiSelect } from '../../components/SearchableSelect';
import { type ConsoleTranslate, useI18n } from '../../hooks/useI18n';
import type { ScheduleForm } from './scheduleValues';

/** Returns an option for each type and each group, as a short cut to its areas, then for each area. */
function createOptions(
  t: ConsoleTranslate,
  { siteById }: SetupData,
  { areasBySiteId }: AreaData,
  siteIds: string[],
) {
  const areas = siteIds.flatMap((siteId) => areasBySiteId.get(siteId) ?? []);
  const shortcuts = (['typeName', 'groupName'] as const).flatMap((field) => {
    const namedAreas = areas.filter((area) => area[field] && !area.archived);
    const groups = groupBy(namedAreas, (area) => getMatchKey(area[field] ?? ''));
    return Object.entries(groups).map(([key, group]) => ({
      value: `${field}:${key}`,
      label: t('console.scheduleForm.areaGroup', {
        name: group[0]?.[field] ?? '',
        count: group.length,
      }),
      ids: group.map(({ id }) => id),
    }));
  });
  const areaOptions = areas.map(({ id, siteId, label, archived }) => {
    const name = siteIds.length > 1 ? `${siteById.get(siteId)?.name} · ${label}` : label;
    return { value: id, label: archived ? t('console.filters.archivedOption', { name }) : name };
  });
  return {
    options: [...shortcuts.map(({ value, label }) => ({ value, label })), ...areaOptions],
    idsByShortcut: new Map(shortcuts.map(({ value, ids }) => [value, ids])),
  };
}

export function AreaSelect({ form }: { form: ScheduleForm }) {
  const { t } = useI18n();
  const setupData = useSetupData();
  const areaData = useAreas();
  const { siteIds } = form.values;
  const { options, idsByShortcut } = useMemo(
    () => createOptions(t, setupData, areaData, siteIds),
    [t, setupData, areaData, siteIds],
  );
  return (
    <SearchableMultiSelect
      label={t('console.scheduleForm.chosenAreas')}
      placeholder={t('console.scheduleForm.areaSearch')}
      selectFirstOptionOnChange
      clearable
      styles={{
        pillsList: { maxHeight: '10rem', overflowY: 'auto' },
        inputField: { minWidth: '13rem' },
      }}
      data={options}
      {...form.getInputProps('areaIds')}
      onChange={(values) =>
        form.setFieldValue('areaIds', [
          ...new Set(values.flatMap((value) => idsByShortcut.get(value) ?? value)),
        ])
      }
    />
  );
}
