import { Group, Radio, Stack, TextInput } from '@mantine/core';
import { findResponsibleInspector, hasPermission } from '@tallywalk/core';
import { useAreas } from '../../api/areas';
import { useSetupData } from '../../api/bootstrap';
import { SearchableSelect } from '../../components/SearchableSelect';
import { SectionCard } from '../../components/SectionCard';
import { useI18n } from '../../hooks/useI18n';
import { SiteSelect } from '../setup/common/SiteSelect';
import { AreaSelect } from './AreaSelect';
import type { ScheduleForm } from './scheduleValues';

function InspectorSelect({ form }: { form: ScheduleForm }) {
  const { t } = useI18n();
  const { staff, userById } = useSetupData();
  const { inspectorId, siteIds } = form.values;
  const inspectors = staff.filter(
    ({ id, active, role }) =>
      id === inspectorId || (active && hasPermission(role, 'runInspections')),
  );
  const { length: count } = siteIds.filter(
    (siteId) => inspectorId && !findResponsibleInspector({ inspectorId }, siteId, userById),
  );
  return (
    <SearchableSelect
      label={t('console.schedules.inspector')}
      description={
        count > 0
          ? t('console.scheduleForm.inspectorLacksSites', { count })
          : t('console.scheduleForm.inspectorHint')
      }
      placeholder={t('console.schedules.anyInspector')}
      clearable
      data={inspectors.map(({ id, label }) => ({ value: id, label }))}
      {...form.getInputProps('inspectorId')}
    />
  );
}

export function ScopeCard({ form }: { form: ScheduleForm }) {
  const { t } = useI18n();
  const { templates } = useSetupData();
  const { areaById } = useAreas();
  const { templateId, siteIds, areaIds, hasChosenAreas } = form.values;

  function changeSites(nextSiteIds: string[]) {
    const siteIdSet = new Set(nextSiteIds);
    form.setFieldValue('siteIds', nextSiteIds);
    form.setFieldValue(
      'areaIds',
      areaIds.filter((areaId) => siteIdSet.has(areaById.get(areaId)?.siteId ?? '')),
    );
  }

  return (
    <SectionCard title={t('console.scheduleForm.scopeTitle')}>
      <Stack>
        <Group align="flex-start">
          <TextInput
            label={t('console.fields.name')}
            description={t('console.scheduleForm.nameHint')}
            flex="1 1 14rem"
            {...form.getInputProps('name')}
          />
          <SearchableSelect
            label={t('console.fields.template')}
            description={t('console.scheduleForm.templateHint')}
            flex="1 1 14rem"
            data={templates
              .filter(({ id, archived }) => !archived || id === templateId)
              .map(({ id, name }) => ({ value: id, label: name }))}
            {...form.getInputProps('templateId')}
          />
        </Group>
        <SiteSelect
          label={t('console.siteAccess.sites')}
          siteIds={siteIds}
          error={form.errors.siteIds}
          data-path="siteIds"
          onChange={changeSites}
        />
        <Radio.Group
          label={t('console.scheduleForm.areas')}
          value={hasChosenAreas ? 'some' : 'all'}
          onChange={(value) => form.setFieldValue('hasChosenAreas', value === 'some')}
        >
          <Group gap="0 1.5rem">
            <Radio value="all" label={t('console.scheduleForm.allAreas')} py={6} />
            <Radio value="some" label={t('console.scheduleForm.someAreas')} py={6} />
          </Group>
        </Radio.Group>
        {hasChosenAreas && <AreaSelect form={form} />}
        <InspectorSelect form={form} />
      </Stack>
    </SectionCard>
  );
}
