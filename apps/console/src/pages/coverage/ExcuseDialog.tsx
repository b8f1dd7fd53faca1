import { Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  type CoverageQuery,
  type ExcusalBody,
  excusalBodySchema,
  listEndedPeriods,
  listReportedSiteIds,
  type Schedule,
} from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { requestJson } from '../../api/client';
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
  /** The report whose periods are offered. */
  query: CoverageQuery;
  onClose: () => void;
}

export function ExcuseDialog({ schedule, query, onClose }: ExcuseDialogProps) {
  const { t, formatDateRange } = useI18n();
  const today = useToday();
  const refreshSchedules = useRefreshSchedules();
  const siteIds = new Set(listReportedSiteIds(schedule, today));
  const sites = useSetupData().sites.filter(({ id }) => siteIds.has(id));
  const periodOptions = useMemo(
    () =>
      listEndedPeriods(schedule, today, query)
        .reverse()
        .map((period) => ({ value: period.to, label: formatDateRange(period) })),
    [schedule, today, query, formatDateRange],
  );
  const latestDay = periodOptions[0]?.value ?? '';
  const form = useForm<ExcusalBody>({
    initialValues: { from: latestDay, to: latestDay, siteId: query.siteId ?? null, reason: '' },
    validate: useSchemaValidator(excusalBodySchema),
  });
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

  return (
    <FormDialog
      title={t('console.excusals.dialogTitle', { name: schedule.name })}
      submitLabel={t('console.excusals.submit')}
      isSaving={addExcusal.isPending}
      isDirty={form.isDirty()}
      onSubmit={createSubmitHandler(form, (values) => addExcusal.mutate(values))}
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
    </FormDialog>
  );
}
