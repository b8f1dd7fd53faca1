import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  type CoverageGrid,
  type CoverageQuery,
  type ExcusalBody,
  excusalBodySchema,
  listReportedSiteIds,
  type Schedule,
} from '@tallywalk/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import sumBy from 'lodash/sumBy.js';
import { useSetupData } from '../../api/bootstrap';
import { requestJson } from '../../api/client';
import { createCoverageGridQuery } from '../../api/coverage';
import { showSuccess } from '../../components/notifications';
import { SearchableSelect } from '../../components/SearchableSelect';
import { FormDialog } from '../../forms/FormDialog';
import { createSubmitHandler, showFormError } from '../../forms/formErrors';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n } from '../../hooks/useI18n';
import { useToday } from '../../hooks/useToday';
import { useRefreshSchedules } from '../schedules/scheduleWrites';

interface ExcuseDialogProps {
  schedule: Schedule;
  query: CoverageQuery;
  /** The periods of `query` that have a miss, oldest first. */
  missedPeriods: CoverageGrid['periods'];
  onClose: () => void;
}

export function ExcuseDialog({ schedule, query, missedPeriods, onClose }: ExcuseDialogProps) {
  const { t, formatDateRange } = useI18n();
  const today = useToday();
  const refreshSchedules = useRefreshSchedules();
  const siteIds = new Set(listReportedSiteIds(schedule, today));
  const sites = useSetupData().sites.filter(({ id }) => siteIds.has(id));
  const periodOptions = missedPeriods
    .map((period) => ({ value: period.to, label: formatDateRange(period) }))
    .reverse();
  const latestDay = periodOptions[0]?.value ?? '';
  const form = useForm<ExcusalBody>({
    initialValues: { from: latestDay, to: latestDay, siteId: query.siteId ?? null, reason: '' },
    validate: useSchemaValidator(excusalBodySchema),
  });
  const { from, to, siteId } = form.values;
  // An excusal without a site applies to every site, also those that `query` filters out.
  const gridQuery = useQuery(
    createCoverageGridQuery({
      from: query.from,
      to: query.to,
      scheduleId: schedule.id,
      siteId: siteId ?? undefined,
      limit: 1,
    }),
  );
  const missedCount =
    gridQuery.data && !gridQuery.isPlaceholderData
      ? sumBy(
          gridQuery.data.periods.filter((period) => from <= period.to && period.to <= to),
          'missedCount',
        )
      : null;
  const addExcusal = useMutation({
    mutationFn: (body: ExcusalBody) =>
      requestJson(`/schedules/${schedule.id}/excusals`, { method: 'POST', body }),
    onSuccess: async () => {
      await refreshSchedules();
      showSuccess(t('console.excusals.saved'));
      onClose();
    },
    onError: (error) => showFormError(form, error),
  });

  function submitExcusal(values: ExcusalBody) {
    if (missedCount === 0)
      form.setFieldError(
        siteId && sites.length > 1 ? 'siteId' : 'to',
        t('console.excusals.noMisses'),
      );
    else addExcusal.mutate(values);
  }

  return (
    <FormDialog
      title={t('console.excusals.dialogTitle', { name: schedule.name })}
      submitLabel={t('console.excusals.submit')}
      isSaving={addExcusal.isPending}
      isDirty={form.isDirty()}
      onSubmit={createSubmitHandler(form, submitExcusal)}
      onClose={onClose}
    >
      <Text>{t('console.excusals.introduction')}</Text>
      <SearchableSelect
        label={t('console.excusals.firstPeriod')}
        data={periodOptions}
        {...form.getInputProps('from')}
      />
      <SearchableSelect
        label={t('console.excusals.lastPeriod')}
        data={periodOptions}
        {...form.getInputProps('to')}
      />
      {sites.length > 1 && (
        <SearchableSelect
          label={t('console.fields.site')}
          placeholder={t('console.filters.allSites')}
          clearable
          data={sites.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.getInputProps('siteId')}
        />
      )}
      <TextInput
        label={t('console.excusals.reason')}
        description={t('console.excusals.reasonHint')}
        {...form.getInputProps('reason')}
      />
      <Text role="status" fw={600} mih="1lh">
        {missedCount !== null && t('console.excusals.summary', { count: missedCount })}
      </Text>
    </FormDialog>
  );
}
