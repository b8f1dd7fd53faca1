import { Alert, Box, Stack, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import {
  applyScheduleWrite,
  describeSchedule,
  listCalendarPeriods,
  listScheduledAreas,
  type Schedule,
  type ScheduleBody,
} from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAreas } from '../../api/areas';
import { useSetupData } from '../../api/bootstrap';
import { createSchedulePreviewQuery } from '../../api/coverage';
import { SectionCard } from '../../components/SectionCard';
import { useI18n } from '../../hooks/useI18n';
import { useToday } from '../../hooks/useToday';
import { describeWorkload } from './describeWorkload';
import { parseDraftBody } from './scheduleDrafts';
import type { ScheduleValues } from './scheduleValues';

const PREVIEW_DELAY_MS = 300;

/** Says how many misses a new schedule's past start date makes. */
function PastStartNotice({ body }: { body: ScheduleBody }) {
  const { t } = useI18n();
  const [debouncedBody] = useDebouncedValue(body, PREVIEW_DELAY_MS);
  const { data, isError } = useQuery(createSchedulePreviewQuery(debouncedBody));
  if (data?.missedCount) {
    return (
      <Alert color="orange" p="sm" role="note">
        {t('console.scheduleForm.summary.missed', { count: data.missedCount })}
      </Alert>
    );
  }
  if (data) return <Text>{t('console.scheduleForm.summary.noneMissed')}</Text>;
  return (
    <Text c="dimmed">
      {isError
        ? t('console.scheduleForm.summary.countFailed')
        : t('console.scheduleForm.summary.counting')}
    </Text>
  );
}

function ScheduleSummary({ body, stored }: { body: ScheduleBody; stored: Schedule | undefined }) {
  const i18n = useI18n();
  const { t, formatDateRange } = i18n;
  const setupData = { ...useSetupData(), ...useAreas() };
  const today = useToday();
  const schedule = applyScheduleWrite(undefined, { ...body, id: '', orgId: '' }, setupData, today);
  const areaCount = listScheduledAreas(body, setupData).length;
  const date = body.startDate > today ? body.startDate : today;
  const [period] = listCalendarPeriods(body, { from: date, to: date });
  const isFirstPeriod = period?.from === body.startDate;
  const hasEnded = body.archived || (body.endDate !== null && body.endDate < today);
  return (
    <>
      <Text fw={600} size="lg" lh={1.4}>
        {describeSchedule(i18n, schedule)}
      </Text>
      {areaCount > 0 ? (
        <Text>
          {t('console.scheduleForm.summary.areaCount', { count: areaCount })}
          {' · '}
          {describeWorkload(t, schedule)}
        </Text>
      ) : (
        <Alert color="orange" p="sm" role="note">
          {t('console.scheduleForm.summary.noAreas')}
        </Alert>
      )}
      {hasEnded && <Text>{t('console.scheduleForm.summary.ended')}</Text>}
      {period && !hasEnded && (
        <Text>
          {isFirstPeriod
            ? t('console.scheduleForm.summary.firstPeriod', { range: formatDateRange(period) })
            : t('console.scheduleForm.summary.currentPeriod', { range: formatDateRange(period) })}
        </Text>
      )}
      {!stored && !isFirstPeriod && areaCount > 0 && <PastStartNotice body={body} />}
    </>
  );
}

interface ScheduleSummaryCardProps {
  values: ScheduleValues;
  stored: Schedule | undefined;
}

export function ScheduleSummaryCard({ values, stored }: ScheduleSummaryCardProps) {
  const { t } = useI18n();
  const body = useMemo(() => parseDraftBody(values, stored), [values, stored]);
  return (
    <div>
      <Box pos="sticky" top={16}>
        <SectionCard title={t('console.scheduleForm.summary.title')}>
          <Stack gap="xs" aria-live="polite">
            {body ? (
              <ScheduleSummary body={body} stored={stored} />
            ) : (
              <Text c="dimmed">{t('console.scheduleForm.summary.incomplete')}</Text>
            )}
          </Stack>
        </SectionCard>
      </Box>
    </div>
  );
}
