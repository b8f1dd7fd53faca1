import { Alert, Button, Progress, Stack, Text } from '@mantine/core';
import type { PlannedRow } from '@tallywalk/core/importing';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { useRef, useState } from 'react';
import { useNavigate } from 'react-router';
import { hasErrorCode } from '../../../api/client';
import { getErrorMessage } from '../../../api/errorMessages';
import type { Column } from '../../../components/DataTable';
import { PagedTable } from '../../../components/PagedTable';
import { SectionCard } from '../../../components/SectionCard';
import { FormDialog } from '../../../forms/FormDialog';
import { useUnsavedChanges } from '../../../forms/useUnsavedChanges';
import { useI18n } from '../../../hooks/useI18n';
import { NextStepNotice } from '../common/NextStepNotice';
import { PasswordSheet } from './PasswordSheet';
import { SummaryLines } from './PreviewCard';
import { RowDescription } from './PreviewTable';
import type { ImportRun } from './useImportRun';

interface RunReportProps {
  run: ImportRun;
  listPath: string;
  onResume: () => void;
  onBack: () => void;
}

type Exit = 'list' | 'preview';

/** Shows an import's progress, then what it saved, what it skipped and the passwords it made. */
export function RunReport({ run, listPath, onResume, onBack }: RunReportProps) {
  const { t } = useI18n();
  const navigate = useNavigate();
  const { status, tasks, results } = run;
  const refusedRows = results.flatMap(({ refusedRow }) => refusedRow ?? []);
  const skippedRows = sortBy([...run.problemRows, ...refusedRows], 'row');
  const passwords = results.flatMap(({ firstPassword }) => firstPassword ?? []);
  const total = sumBy(tasks, 'recordCount');
  const completedCount = sumBy(tasks.slice(0, results.length), 'recordCount');
  const progress = t('console.importing.run.progress', {
    savedCount: completedCount - refusedRows.length,
    total,
  });
  const hasConflict = hasErrorCode(run.error, 'conflict', 'stale_record');

  const [pendingExit, setPendingExit] = useState<Exit | null>(null);
  const isExitConfirmedRef = useRef(false);
  useUnsavedChanges(
    () => (status !== 'finished' || passwords.length > 0) && !isExitConfirmedRef.current,
  );

  function confirmExit(exit: Exit) {
    isExitConfirmedRef.current = true;
    if (exit === 'list') void navigate(listPath);
    else onBack();
  }
  const requestExit = passwords.length > 0 ? setPendingExit : confirmExit;

  const skippedColumns: Column<PlannedRow>[] = [
    { header: t('console.importing.preview.row'), width: 72, renderCell: ({ row }) => row },
    {
      header: t('console.importing.outcomes.problem'),
      renderCell: (row) => <RowDescription {...row} />,
    },
  ];
  const skippedTitle = t('console.importing.run.skipped', { count: skippedRows.length });
  const actions = status !== 'running' && (
    <>
      <Button variant="outline" onClick={() => requestExit('preview')}>
        {t('console.importing.run.back')}
      </Button>
      {status === 'finished' && (
        <Button onClick={() => requestExit('list')}>{t('console.importing.run.done')}</Button>
      )}
      {status === 'stopped' && !hasConflict && (
        <Button onClick={onResume}>{t('console.actions.retry')}</Button>
      )}
    </>
  );

  return (
    <>
      <Stack data-print={passwords.length > 0 ? 'hidden' : undefined}>
        <SectionCard
          title={t(`console.importing.run.titles.${status}`)}
          description={
            <SummaryLines
              lines={status === 'finished' && refusedRows.length === 0 ? run.summary : [progress]}
            />
          }
          actions={actions}
        >
          <Progress
            aria-label={progress}
            value={(100 * completedCount) / total}
            color={status === 'finished' ? 'green' : undefined}
            animated={status === 'running'}
          />
          {status === 'stopped' && (
            <Alert color="red" p="sm" mt="sm">
              {hasConflict ? t('console.importing.run.conflict') : getErrorMessage(t, run.error)}
            </Alert>
          )}
        </SectionCard>
        {status === 'finished' && passwords.length === 0 && <NextStepNotice />}
        {status !== 'running' && skippedRows.length > 0 && (
          <SectionCard title={skippedTitle}>
            <PagedTable
              label={skippedTitle}
              columns={skippedColumns}
              rows={skippedRows}
              pageSize={10}
              getRowKey={({ row }) => String(row)}
            />
          </SectionCard>
        )}
      </Stack>
      {status !== 'running' && passwords.length > 0 && <PasswordSheet passwords={passwords} />}
      {pendingExit && (
        <FormDialog
          title={t('console.userImport.passwords.leave')}
          submitLabel={t('console.userImport.passwords.leaveSubmit')}
          onSubmit={() => confirmExit(pendingExit)}
          onClose={() => setPendingExit(null)}
        >
          <Text>{t('console.userImport.passwords.leaveText')}</Text>
        </FormDialog>
      )}
    </>
  );
}
