import { Checkbox, NativeSelect, Radio, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  DELIVERY_MODES,
  getLatestSummaryTimeMs,
  listRecipientSettings,
  localeSchema,
  type RecipientSetting,
  type Site,
} from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import pickBy from 'lodash/pickBy.js';
import { useSetupData } from '../../../api/bootstrap';
import { showError, showSuccess } from '../../../components/notifications';
import { FormDialog } from '../../../forms/FormDialog';
import {
  getLanguageOptionValue,
  getOptionLocale,
  listLanguageOptions,
} from '../../../forms/languageOptions';
import { useI18n } from '../../../hooks/useI18n';
import { useNowMs } from '../../../hooks/useNowMs';
import { formatNameSample } from '../common/formatNameSample';
import { saveChanges } from '../common/staleRecords';
import { useSaveRecord } from '../common/useSaveRecord';

const LISTED_SITE_COUNT = 5;

interface RecipientDialogProps {
  site: Site;
  setting: RecipientSetting;
  onClose: () => void;
}

export function RecipientDialog({ site, setting, onClose }: RecipientDialogProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { email, isUnsubscribed, declinesMonthlyReport } = setting;
  const saveSite = useSaveRecord('sites');
  const otherSites = useSetupData().sites.filter(
    ({ id, archived, recipientEmails }) =>
      id !== site.id && !archived && recipientEmails.includes(email),
  );
  const time = i18n.formatClockTime(getLatestSummaryTimeMs(useNowMs(), i18n.timeZone));
  const form = useForm({
    initialValues: {
      deliveryMode: setting.deliveryMode,
      receivesMonthlyReport: setting.receivesMonthlyReport,
      locale: getLanguageOptionValue(setting),
      includesOtherSites: false,
    },
  });

  async function saveSetting({ includesOtherSites, locale, ...values }: typeof form.values) {
    const fields = { ...values, locale: localeSchema.nullable().parse(getOptionLocale(locale)) };
    // The recipient may have changed another field since the site was loaded.
    const changes = includesOtherSites ? fields : pickBy(fields, (_, name) => form.isDirty(name));
    for (const target of includesOtherSites ? [site, ...otherSites] : [site]) {
      await saveChanges(saveSite, target, (stored) => ({
        recipientSettings: listRecipientSettings(stored).map((entry) =>
          entry.email === email ? { ...entry, ...changes } : entry,
        ),
      }));
    }
  }

  const save = useMutation({
    mutationFn: saveSetting,
    onSuccess: () => {
      showSuccess(t('console.setup.saved', { name: email }));
      onClose();
    },
    onError: (error) => showError(error),
  });

  return (
    <FormDialog
      title={t('console.recipientSettings.title')}
      isSaving={save.isPending}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit((values) => save.mutate(values))}
      onClose={onClose}
    >
      <Text fw={600}>{email}</Text>
      <Radio.Group
        label={t('console.recipientSettings.scores')}
        description={
          isUnsubscribed
            ? t('console.recipientSettings.unsubscribedHint')
            : t('console.recipientSettings.scoresHint')
        }
        {...form.getInputProps('deliveryMode')}
      >
        {DELIVERY_MODES.map((mode) => (
          <Radio
            key={mode}
            value={mode}
            label={t(`common.deliveryModes.${mode}.label`)}
            description={t(`common.deliveryModes.${mode}.hint`, { time })}
            disabled={isUnsubscribed}
            pt="xs"
          />
        ))}
      </Radio.Group>
      <Checkbox
        label={t('console.recipientSettings.review')}
        description={
          declinesMonthlyReport
            ? t('console.recipientSettings.reviewDeclined')
            : t('console.recipientSettings.reviewHint')
        }
        disabled={declinesMonthlyReport}
        {...form.getInputProps('receivesMonthlyReport', { type: 'checkbox' })}
      />
      <NativeSelect
        label={t('console.recipientSettings.language')}
        data={listLanguageOptions(t('console.recipientSettings.automaticLanguage'))}
        {...form.getInputProps('locale')}
      />
      {otherSites.length > 0 && (
        <Checkbox
          label={t('console.recipientSettings.applyToOthers', { count: otherSites.length })}
          description={formatNameSample(
            i18n,
            otherSites.map(({ name }) => name),
            LISTED_SITE_COUNT,
          )}
          {...form.getInputProps('includesOtherSites', { type: 'checkbox' })}
        />
      )}
    </FormDialog>
  );
}
