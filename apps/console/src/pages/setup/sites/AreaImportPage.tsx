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
import { formatNumber } from '../../../components/formatNumber';
import { showSuccess } from '../../../components/notifications';
import { PagedTable } from '../../../components/PagedTable';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { useSchemaValidator } from '../../../forms/useSchemaValidator';
import { useUnsavedChanges } from '../../../forms/useUnsavedChanges';
import { AreaImportPreview, describeImport } from './AreaImportPreview';
import { PastedRowsInput } from './PastedRowsInput';

const MESSAGE_BY_CODE = {
  invalid_rows: 'Nothing was added. Correct the rows listed below, then preview again.',
  payload_too_large: `Paste at most ${formatNumber(LIMITS.importRowCount)} rows or ${LIMITS.jsonBodyByteCount / 1024 ** 2} MB at a time.`,
};

const ISSUE_COLUMNS: Column<RowIssue>[] = [
  { header: 'Row', width: 72, renderCell: (issue) => issue.row },
  { header: 'Problem', renderCell: (issue) => issue.message },
];

function requestImport(text: string, dryRun: boolean) {
  const body = { text, dryRun };
  return requestJson<AreaImportReply>('/admin/imports/areas', { method: 'POST', body });
}

export function AreaImportPage() {
  const navigate = useNavigate();
  const refreshSetupData = useRefreshSetupData();
  const preview = useMutation({ mutationFn: (text: string) => requestImport(text, true) });
  const commit = useMutation({
    mutationFn: (text: string) => requestImport(text, false),
    onSuccess: async (reply) => {
      await refreshSetupData();
      showSuccess(`Imported: ${describeImport(reply)}`);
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

  return (
    <>
      <PageHeader
        title="Paste from a spreadsheet"
        backLink={{ to: '/sites', label: 'All sites' }}
      />
      <SectionCard>
        <form onSubmit={handlePreview} noValidate>
          <Stack>
            <PastedRowsInput
              value={form.values.text}
              error={error ? getErrorMessage(error, MESSAGE_BY_CODE) : form.errors.text}
              onChange={(text) => form.setFieldValue('text', text)}
            />
            <Button
              type="submit"
              variant={preview.data ? 'outline' : 'filled'}
              loading={preview.isPending}
              mr="auto"
            >
              Preview
            </Button>
          </Stack>
        </form>
      </SectionCard>
      {issues && (
        <SectionCard
          title="Rows to correct"
          description="Counted from the first row that you pasted"
        >
          <PagedTable
            label="Rows to correct"
            columns={ISSUE_COLUMNS}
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
