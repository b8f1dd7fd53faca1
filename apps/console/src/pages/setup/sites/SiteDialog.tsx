import { Autocomplete, NativeSelect, Textarea, TextInput } from '@mantine/core';
import { getMatchKey, parseRecipientList, type Site, siteBodySchema } from '@tallywalk/core';
import mapValues from 'lodash/mapValues.js';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { listDistinctNames } from '../common/listDistinctNames';
import { createValueMerger, type Edits, mergeList, type MergeResult } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useNameValidator } from '../common/useNameValidator';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { describeRule } from '../escalation-rules/describeRule';
import { findRecipientError } from './findRecipientError';
import { useNoRuleLabel } from './useNoRuleLabel';

const CLIENT_SUGGESTION_COUNT = 5;

interface SiteDialogProps {
  site?: Site;
  onSaved: (site: Site) => unknown;
  onClose: () => void;
}

function createSiteValues(site: Site | undefined) {
  return {
    name: site?.name ?? '',
    clientName: site?.clientName ?? '',
    recipientEmails: site?.recipientEmails.join('\n') ?? '',
    escalationRuleId: site?.escalationRuleId ?? '',
  };
}

/** Recipients are a set, so two edits of them cannot conflict. */
function mergeRecipients(t: ConsoleTranslate, edits: Edits<string>): MergeResult<string> {
  const { value } = mergeList(t, mapValues(edits, parseRecipientList), getMatchKey);
  return { value: value.join('\n'), conflicts: [] };
}

export function SiteDialog({ site, onSaved, onClose }: SiteDialogProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { organisation, sites, escalationRules, escalationRuleById, userById } = useSetupData();
  const defaultRule = escalationRuleById.get(organisation.defaultEscalationRuleId ?? '');
  const noRuleLabel = useNoRuleLabel();
  const findNameError = useNameValidator('sites', site);
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: site,
    createValues: createSiteValues,
    bodySchema: siteBodySchema,
    buildBody: ({ name, clientName, recipientEmails, escalationRuleId }, base) => ({
      name,
      clientName,
      recipientEmails: parseRecipientList(recipientEmails),
      escalationRuleId: escalationRuleId || null,
      archived: base?.archived,
    }),
    fieldMergers: {
      name: createValueMerger(t, t('console.fields.name')),
      clientName: createValueMerger(t, t('console.siteAccess.clientName')),
      recipientEmails: (edits) => mergeRecipients(t, edits),
      escalationRuleId: createValueMerger(
        t,
        t('console.sites.dialog.rule'),
        (id) => escalationRuleById.get(id)?.name ?? noRuleLabel,
      ),
    },
    validateValues: ({ name, recipientEmails }) => ({
      name: findNameError(name),
      recipientEmails: findRecipientError(t, recipientEmails),
    }),
    saveRecord: useSaveRecord('sites'),
    onSaved,
  });
  const rule = escalationRuleById.get(form.values.escalationRuleId) ?? defaultRule;

  return (
    <FormDialog
      title={site ? t('console.sites.edit') : t('console.sites.add')}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MergeNotice conflicts={conflicts} />
      <TextInput label={t('console.fields.name')} data-autofocus {...form.getInputProps('name')} />
      <Autocomplete
        label={t('console.siteAccess.clientName')}
        description={t('console.siteAccess.clientNameHint')}
        data={listDistinctNames(sites.map(({ clientName }) => clientName))}
        limit={CLIENT_SUGGESTION_COUNT}
        {...form.getInputProps('clientName')}
      />
      <Textarea
        label={t('console.sites.dialog.recipients')}
        description={t('console.sites.dialog.recipientsHint')}
        rows={4}
        resize="vertical"
        autoCapitalize="none"
        spellCheck={false}
        {...form.getInputProps('recipientEmails')}
      />
      <NativeSelect
        label={t('console.sites.dialog.rule')}
        description={
          escalationRules.length > 0
            ? describeRule(rule, userById, i18n)
            : t('console.sites.dialog.noRulesHint')
        }
        inputWrapperOrder={['label', 'input', 'description', 'error']}
        data={[
          { value: '', label: noRuleLabel },
          ...escalationRules.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...form.getInputProps('escalationRuleId')}
      />
    </FormDialog>
  );
}
