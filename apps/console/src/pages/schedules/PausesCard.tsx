import { ActionIcon, Button, Group, Stack, Text, TextInput } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import {
  type DateRange,
  getEnclosingRange,
  isPeriodPaused,
  listCalendarPeriods,
  SCHEDULE_LIMITS,
} from '@tallywalk/core';
import { useState } from 'react';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { useI18n } from '../../hooks/useI18n';
import { useToday } from '../../hooks/useToday';
import { AddButton } from '../setup/common/AddButton';
import { parseCalendarFields } from './scheduleDrafts';
import type { ScheduleForm } from './scheduleValues';

export function PausesCard({ form, isNew }: { form: ScheduleForm; isNew: boolean }) {
  const { t, formatDateRange } = useI18n();
  const today = useToday();
  const { pauses, endDate } = form.values;
  const [isEndDateShown, setIsEndDateShown] = useState(endDate !== '');
  const calendar = parseCalendarFields(form.values);

  function describePause(pause: DateRange): string | null {
    if (!calendar?.pauses.includes(pause)) return null;
    // An edit leaves ended periods as they were.
    const from = isNew || pause.from > today ? pause.from : today;
    if (from > pause.to) return t('console.scheduleForm.pauses.past');
    const periods = listCalendarPeriods(calendar, { ...pause, from }).filter(
      (period) =>
        isPeriodPaused(calendar, period) && !isPeriodPaused({ ...calendar, pauses: [] }, period),
    );
    const range = getEnclosingRange(periods);
    return range
      ? t('console.scheduleForm.pauses.covered', {
          count: periods.length,
          range: formatDateRange(range),
        })
      : t('console.scheduleForm.pauses.noneCovered');
  }

  function describeLastPeriod(): string | null {
    if (!calendar || !endDate) return null;
    const [period] = listCalendarPeriods(calendar, { from: endDate, to: endDate });
    return period && period.to > endDate
      ? t('console.scheduleForm.cutShort', { range: formatDateRange(period) })
      : null;
  }

  return (
    <SectionCard title={t('console.scheduleForm.pausesAndEnd')}>
      <Stack>
        {pauses.map((pause, index) => (
          <div
            key={index}
            role="group"
            aria-label={t('console.scheduleForm.pauses.label', { number: index + 1 })}
          >
            <Group align="flex-start" gap="xs">
              {(['from', 'to'] as const).map((field) => (
                <TextInput
                  key={field}
                  type="date"
                  label={t(`console.scheduleForm.pauses.days.${field}`)}
                  flex="1 1 9rem"
                  {...form.getInputProps(`pauses.${index}.${field}`)}
                />
              ))}
              <ActionIcon
                aria-label={t('console.scheduleForm.pauses.remove', { number: index + 1 })}
                color="red"
                mt={26}
                onClick={() => form.removeListItem('pauses', index)}
              >
                <Icon path={mdiTrashCanOutline} />
              </ActionIcon>
            </Group>
            <Text size="sm" c="dimmed" mt={4} aria-live="polite">
              {describePause(pause)}
            </Text>
          </div>
        ))}
        {(isEndDateShown || endDate) && (
          <TextInput
            type="date"
            label={t('console.scheduleForm.endDate')}
            description={describeLastPeriod() ?? t('console.scheduleForm.endDateHint')}
            inputWrapperOrder={['label', 'input', 'description', 'error']}
            {...form.getInputProps('endDate')}
          />
        )}
        <Group gap="xs">
          {pauses.length < SCHEDULE_LIMITS.pauseCount && (
            <AddButton
              variant="outline"
              onClick={() => form.insertListItem('pauses', { from: '', to: '' })}
            >
              {t('console.scheduleForm.pauses.add')}
            </AddButton>
          )}
          {!isEndDateShown && !endDate && (
            <Button variant="subtle" onClick={() => setIsEndDateShown(true)}>
              {t('console.scheduleForm.setEndDate')}
            </Button>
          )}
        </Group>
      </Stack>
    </SectionCard>
  );
}
