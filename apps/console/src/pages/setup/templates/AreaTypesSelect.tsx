import type { UseFormReturnType } from '@mantine/form';
import { getMatchKey } from '@tallywalk/core';
import uniqBy from 'lodash/uniqBy.js';
import { useMemo } from 'react';
import { useAreas } from '../../../api/areas';
import { SearchableMultiSelect } from '../../../components/SearchableSelect';
import { useI18n } from '../../../hooks/useI18n';
import { listDistinctNames } from '../common/listDistinctNames';
import type { TemplateValues } from './templateValues';

/** Shows once an area has a type. */
export function AreaTypesSelect({ form }: { form: UseFormReturnType<TemplateValues> }) {
  const { t } = useI18n();
  const { areas } = useAreas();
  const typeNames = useMemo(() => listDistinctNames(areas.map((area) => area.typeName)), [areas]);
  const { areaTypes } = form.values;
  const options = uniqBy(
    [...areaTypes, ...typeNames, ...form.getInitialValues().areaTypes],
    getMatchKey,
  );
  if (options.length === 0) return null;
  return (
    <SearchableMultiSelect
      label={t('console.templates.areaTypes')}
      placeholder={areaTypes.length === 0 ? t('console.templates.everyArea') : undefined}
      flex="1 1 16rem"
      miw={0}
      data={options}
      {...form.getInputProps('areaTypes')}
    />
  );
}
