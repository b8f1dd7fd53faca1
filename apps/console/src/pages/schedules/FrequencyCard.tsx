import { Group, Radio, Select, Stack, TextInput } from '@mantine/core';
import { parseDecimal, PERIOD_UNITS } from '@tallywalk/core';
import { SectionCard } from '../../components/SectionCard';
import { WeekdaysInput } from '../../forms/WeekdaysInput';
import { useI18n } from '../../hooks/useI18n';
import type { ScheduleForm } from './scheduleValues';

export function FrequencyCard({ form }: { form: ScheduleForm }) {
  const { t } = useI18n();
  const { periodUnit, periodLength, isSample } = form.values;
  const count = parseDecimal(periodLength) || 1;
  const countField = isSample ? 'sampleSize' : 'inspectionsPerArea';
  return (
    <SectionCard title={t('console.scheduleForm.frequencyTitle')}>
      <Stack>
        <Group align="flex-start">
          <TextInput
            label={t('console.scheduleForm.periodLength')}
            inputMode="numeric"
            flex="1 1 6rem"
            {...form.getInputProps('periodLength')}
          />
          <Select
            label={t('console.scheduleForm.unit')}
            flex="1 1 7rem"
            allowDeselect={false}
            data={PERIOD_UNITS.map((unit) => ({
              value: unit,
              label: t(`console.scheduleForm.units.${unit}`, { count }),
            }))}
            {...form.getInputProps('periodUnit')}
          />
          <TextInput
            type="date"
            label={t('console.scheduleForm.startDate')}
            flex="2 1 14rem"
            {...form.getInputProps('startDate')}
          />
        </Group>
        {periodUnit === 'day' && (
          <WeekdaysInput
            label={t('console.scheduleForm.weekdays')}
            {...form.getInputProps('weekdays')}
          />
        )}
        <Group align="flex-start">
          <Radio.Group
            label={t('console.scheduleForm.requirement')}
            flex="1 1 14rem"
            value={isSample ? 'sample' : 'each'}
            onChange={(value) => form.setFieldValue('isSample', value === 'sample')}
          >
            <Group gap="0 1.5rem">
              <Radio value="each" label={t('console.scheduleForm.eachArea')} py="sm" />
              <Radio value="sample" label={t('console.scheduleForm.sample')} py="sm" />
            </Group>
          </Radio.Group>
          <TextInput
            label={
              isSample
                ? t('console.scheduleForm.sampleSize')
                : t('console.scheduleForm.inspectionsPerArea')
            }
            inputMode="numeric"
            flex="1 1 14rem"
            {...form.getInputProps(countField)}
          />
        </Group>
      </Stack>
    </SectionCard>
  );
}
