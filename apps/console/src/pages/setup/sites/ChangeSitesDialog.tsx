import { Autocomplete, NativeSelect, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  applyRecipientOperation,
  LIMITS,
  parseRecipientList,
  RECIPIENT_OPERATIONS,
  type Site,
} from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { formatNameSample } from '../common/formatNameSample';
import { listDistinctNames } from '../common/listDistinctNames';
import type { BulkDialogProps } from '../common/useBulkSelection';
import { findRecipientError } from './findRecipientError';
import { useBulkChange } from './useBulkChange';
import { useNoRuleLabel } from './useNoRuleLabel';

const MAX_LISTED_NAME_COUNT = 6;
const SUGGESTION_COUNT = 5;

type Operation = (typeof RECIPIENT_OPERATIONS)[number] | 'rule' | 'client';

export function ChangeSitesDialog(props: BulkDialogProps<Site>) {
  const { rows, onClose } = props;
  const i18n = useI18n();
  const { t } = i18n;
  const { sites, escalationRules } = useSetupData();
  const noRuleLabel = useNoRuleLabel();
  const change = useBulkChange('sites', props);

  function validateRecipients(text: string, { operation }: { operation: Operation }) {
    if (operation === 'rule' || operation === 'client') return undefined;
    const emails = parseRecipientList(text.toLowerCase());
    const maxCount = LIMITS.siteRecipientCount;
    if (emails.length === 0) return t('common.validation.emailRequired');
    if (
      rows.some(
        (site) =>
          applyRecipientOperation(site.recipientEmails, { operation, emails }).length > maxCount,
      )
    ) {
      return t('common.validation.tooManyRecipients', { maxCount });
    }
    return findRecipientError(t, text);
  }

  const form = useForm({
    initialValues: { operation: 'add' as Operation, recipients: '', ruleId: '', clientName: '' },
    validate: { recipients: validateRecipients },
  });
  const { operation, recipients, ruleId, clientName } = form.values;

  function saveChange() {
    if (operation === 'rule') change.mutate({ escalationRuleId: ruleId || null });
    else if (operation === 'client') change.mutate({ clientName });
    else change.mutate({ recipients: { operation, emails: parseRecipientList(recipients) } });
  }

  return (
    <FormDialog
      title={t('console.bulkChange.sites.title', { count: rows.length })}
      isSaving={change.isPending}
      isDirty={recipients !== '' || clientName !== ''}
      onSubmit={form.onSubmit(saveChange)}
      onClose={onClose}
    >
      <Text c="dimmed">
        {formatNameSample(
          i18n,
          rows.map(({ name }) => name),
          MAX_LISTED_NAME_COUNT,
        )}
      </Text>
      <NativeSelect
        label={t('console.bulkChange.operation')}
        data={[
          ...RECIPIENT_OPERATIONS.map((value) => ({
            value,
            label: t(`console.bulkChange.operations.${value}`),
          })),
          { value: 'rule', label: t('console.sites.dialog.rule') },
          { value: 'client', label: t('console.importing.fields.client') },
        ]}
        data-autofocus
        {...form.getInputProps('operation')}
      />
      {operation === 'rule' && (
        <NativeSelect
          label={t('console.sites.dialog.rule')}
          data={[
            { value: '', label: noRuleLabel },
            ...escalationRules.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.getInputProps('ruleId')}
        />
      )}
      {operation === 'client' && (
        <Autocomplete
          label={t('console.importing.fields.client')}
          description={t('console.bulkChange.clearHint')}
          data={listDistinctNames(sites.map((site) => site.clientName))}
          limit={SUGGESTION_COUNT}
          maxLength={LIMITS.nameLength}
          comboboxProps={{ position: 'top' }}
          {...form.getInputProps('clientName')}
        />
      )}
      {operation !== 'rule' && operation !== 'client' && (
        <Textarea
          label={t('console.importing.fields.recipients')}
          rows={4}
          resize="vertical"
          autoCapitalize="none"
          spellCheck={false}
          {...form.getInputProps('recipients')}
        />
      )}
    </FormDialog>
  );
}
