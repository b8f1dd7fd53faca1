import { Button, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  areaImportBodySchema,
  type AreaImportReply,
  LIMITS,
  type RowIssue,
  rowIssuesSchema,
} from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { useNavigate } from 'react-router';
import { useRefreshSetupData } from '../../../api/bootstrap';
import { RequestError, requestJson } from '../../../api/client';
import { getErrorMessage } from '../../../api/errorMessages';
import type { Column } from '../../../components/DataTable';
import { showSuccess } from '../../../components/notifications';
import { PagedTable } from '../../../components/PagedTable';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { useSchemaValidator } from '../../../forms/useSchemaValidator';
import { useUnsavedChanges } from '../../../forms/useUnsavedChanges';
import { useI18n } from '../../../hooks/useI18n';
import { AreaImportPreview, describeImport } from './AreaImportPreview';
import { PastedRowsInput } from './PastedRowsInput';

function requestImport(text: string, dryRun: boolean) {
  const body = { text, dryRun };
  return requestJson<AreaImportReply>('/admin/imports/areas', { method: 'POST', body });
}

export function AreaImportPage() {
  const { t, formatMessage } = useI18n();
  const navigate = useNavigate();
  const refreshSetupData = useRefreshSetupData();
  const preview = useMutation({ mutationFn: (text: string) => requestImport(text, true) });
  const commit = useMutation({
    mutationFn: (text: string) => requestImport(text, false),
    onSuccess: async (reply) => {
      await refreshSetupData();
      showSuccess(t('console.areaImport.imported', { summary: describeImport(t, reply) }));
    },
  });
  const form = useForm({
    initialValues: { text: '' },
    validate: useSchemaValidator(areaImportBodySchema),
    onValuesChange: () => {
      preview.reset();
      commit.reset();
    },
  });
  useUnsavedChanges(form.isDirty);
  const handlePreview = form.onSubmit(({ text }) => {
    commit.reset();
    preview.mutate(text);
  });

  function handleImport() {
    commit.mutate(form.values.text, {
      onSuccess: () => {
        form.resetDirty();
        void navigate('/sites');
      },
    });
  }

  const error = commit.error ?? preview.error;
  const issues = error instanceof RequestError && rowIssuesSchema.safeParse(error.details).data;
  const messageByCode = {
    invalid_rows: t('console.areaImport.invalidRows'),
    payload_too_large: t('console.areaImport.tooLarge', {
      rowCount: LIMITS.importRowCount,
      megabyteCount: LIMITS.jsonBodyByteCount / 1024 ** 2,
    }),
  };
  const issueColumns: Column<RowIssue>[] = [
    { header: t('console.areaImport.row'), width: 72, renderCell: (issue) => issue.row },
    { header: t('console.areaImport.issues.problem'), renderCell: (issue) => formatMessage(issue) },
  ];

  return (
    <>
      <PageHeader
        title={t('console.areaImport.title')}
        backLink={{ to: '/sites', label: t('console.sites.back') }}
      />
      <SectionCard>
        <form onSubmit={handlePreview} noValidate>
          <Stack>
            <PastedRowsInput
              value={form.values.text}
              error={error ? getErrorMessage(t, error, messageByCode) : form.errors.text}
              onChange={(text) => form.setFieldValue('text', text)}
            />
            <Button
              type="submit"
              variant={preview.data ? 'outline' : 'filled'}
              loading={preview.isPending}
              mr="auto"
            >
              {t('console.areaImport.preview')}
            </Button>
          </Stack>
        </form>
      </SectionCard>
      {issues && (
        <SectionCard
          title={t('console.areaImport.issues.title')}
          description={t('console.areaImport.issues.description')}
        >
          <PagedTable
            label={t('console.areaImport.issues.title')}
            columns={issueColumns}
            rows={issues}
            getRowKey={(issue) => String(issue.row)}
          />
        </SectionCard>
      )}
      {preview.data && !issues && (
        <AreaImportPreview
          reply={preview.data}
          isSaving={commit.isPending}
          onImport={handleImport}
        />
      )}
    </>
  );
}
