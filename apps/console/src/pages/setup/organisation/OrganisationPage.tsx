import { Button, Stack, TextInput } from '@mantine/core';
import { listTimeZones, type Organisation, organisationBodySchema } from '@tallywalk/core';
import { useRefreshSetupData, useSetupData } from '../../../api/bootstrap';
import { requestJson } from '../../../api/client';
import { PageHeader } from '../../../components/PageHeader';
import { SearchableSelect } from '../../../components/SearchableSelect';
import { SectionCard } from '../../../components/SectionCard';
import { MergeNotice } from '../common/MergeNotice';
import { NextStepNotice } from '../common/NextStepNotice';
import { UnsavedChangesGuard } from '../../../forms/UnsavedChangesGuard';
import { useSetupForm } from '../common/useSetupForm';

const TIME_ZONE_OPTIONS = listTimeZones().map((name) => ({
  value: name,
  label: name.replaceAll('_', ' '),
}));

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
            <SearchableSelect
              label="Time zone"
              description="Decides which day an inspection counts for. Type a large city near you"
              data={TIME_ZONE_OPTIONS}
              {...form.getInputProps('timeZone')}
            />
            <Button type="submit" loading={isSaving} mr="auto">
              Save
            </Button>
          </Stack>
        </form>
      </SectionCard>
      <UnsavedChangesGuard isDirty={form.isDirty} />
    </>
  );
}
