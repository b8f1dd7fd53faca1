import { Button, NativeSelect, Stack, TextInput } from '@mantine/core';
import { type Locale, LOCALES, type Organisation, organisationBodySchema } from '@tallywalk/core';
import { useRefreshSetupData, useSetupData } from '../../../api/bootstrap';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';
import { createValueMerger } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { NextStepNotice } from '../common/NextStepNotice';
import { useUnsavedChanges } from '../../../forms/useUnsavedChanges';
import { saveOrganisation } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { LogoCard } from './LogoCard';
import { TimeZoneSelect } from './TimeZoneSelect';

export function OrganisationPage() {
  const { t } = useI18n();
  const { organisation } = useSetupData();
  const refreshSetupData = useRefreshSetupData();
  const getRegionName = (locale: Locale) => t(`console.organisation.regions.${locale}.name`);
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: organisation,
    createValues: ({ name, timeZone, locale }: Organisation = organisation) => ({
      name,
      timeZone,
      locale,
    }),
    bodySchema: organisationBodySchema,
    buildBody: (values) => values,
    fieldMergers: {
      name: createValueMerger(t, t('console.fields.name')),
      timeZone: createValueMerger(t, t('console.organisation.timeZone.label')),
      locale: createValueMerger(t, t('console.organisation.region'), getRegionName),
    },
    saveRecord: saveOrganisation,
    onSaved: refreshSetupData,
  });
  useUnsavedChanges(form.isDirty);

  return (
    <>
      <PageHeader title={t('console.navigation.organisation')} />
      <NextStepNotice />
      <SectionCard>
        <form onSubmit={handleSubmit} noValidate>
          <Stack maw="30rem">
            <MergeNotice conflicts={conflicts} />
            <TextInput
              label={t('console.fields.name')}
              description={t('console.organisation.nameHint')}
              {...form.getInputProps('name')}
            />
            <TimeZoneSelect
              value={form.values.timeZone}
              error={form.errors.timeZone}
              onChange={(timeZone) => form.setFieldValue('timeZone', timeZone)}
            />
            <NativeSelect
              label={t('console.organisation.region')}
              description={t(`console.organisation.regions.${form.values.locale}.description`)}
              inputWrapperOrder={['label', 'input', 'error', 'description']}
              data={LOCALES.map((value) => ({ value, label: getRegionName(value) }))}
              {...form.getInputProps('locale')}
            />
            <Button type="submit" loading={isSaving} mr="auto">
              {t('console.actions.save')}
            </Button>
          </Stack>
        </form>
      </SectionCard>
      <LogoCard />
    </>
  );
}
