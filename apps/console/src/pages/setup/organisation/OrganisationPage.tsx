import { Button, Stack, TextInput } from '@mantine/core';
import { type Organisation, organisationBodySchema } from '@tallywalk/core';
import { useRefreshSetupData, useSetupData } from '../../../api/bootstrap';
import { requestJson } from '../../../api/client';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { MergeNotice } from '../common/MergeNotice';
import { NextStepNotice } from '../common/NextStepNotice';
import { useUnsavedChanges } from '../../../forms/useUnsavedChanges';
import { useSetupForm } from '../common/useSetupForm';
import { TimeZoneSelect } from './TimeZoneSelect';

export function OrganisationPage() {
  const { organisation } = useSetupData();
  const refreshSetupData = useRefreshSetupData();
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: organisation,
    createValues: ({ name, timeZone }: Organisation = organisation) => ({ name, timeZone }),
    bodySchema: organisationBodySchema,
    buildBody: (values) => values,
    saveRecord: (_id, body) =>
      requestJson<Organisation>('/admin/organisation', { method: 'PUT', body }),
    onSaved: refreshSetupData,
  });
  useUnsavedChanges(form.isDirty);

  return (
    <>
      <PageHeader title="Organisation" />
      <NextStepNotice />
      <SectionCard>
        <form onSubmit={handleSubmit} noValidate>
          <Stack maw="30rem">
            <MergeNotice conflicts={conflicts} />
            <TextInput
              label="Name"
              description="Shown in the phone app, and on e-mails and PDFs"
              {...form.getInputProps('name')}
            />
            <TimeZoneSelect
              value={form.values.timeZone}
              error={form.errors.timeZone}
              onChange={(timeZone) => form.setFieldValue('timeZone', timeZone)}
            />
            <Button type="submit" loading={isSaving} mr="auto">
              Save
            </Button>
          </Stack>
        </form>
      </SectionCard>
    </>
  );
}
