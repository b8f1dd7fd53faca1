import { NativeSelect, Textarea, TextInput } from '@mantine/core';
import {
  emailSchema,
  getMatchKey,
  parseRecipientList,
  type Site,
  siteBodySchema,
} from '@tallywalk/core';
import mapValues from 'lodash/mapValues.js';
import truncate from 'lodash/truncate.js';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { type Edits, mergeList, type MergeResult, mergeValue } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useNameValidator } from '../common/useNameValidator';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { describeRule } from '../escalation-rules/describeRule';

interface SiteDialogProps {
  site?: Site;
  onSaved: (site: Site) => unknown;
  onClose: () => void;
}

function createSiteValues(site: Site | undefined) {
  return {
    name: site?.name ?? '',
    recipientEmails: site?.recipientEmails.join('\n') ?? '',
    escalationRuleId: site?.escalationRuleId ?? '',
  };
}

function findRecipientError(text: string): string | undefined {
  const entry = parseRecipientList(text).find((email) => !emailSchema.safeParse(email).success);
  return entry && `“${truncate(entry, { length: 80 })}” isn’t an address like name@example.org`;
}

/** Recipients are a set, so two edits of them cannot conflict. */
function mergeRecipients(edits: Edits<string>): MergeResult<string> {
  const { value } = mergeList(mapValues(edits, parseRecipientList), getMatchKey);
  return { value: value.join('\n'), conflicts: [] };
}

export function SiteDialog({ site, onSaved, onClose }: SiteDialogProps) {
  const i18n = useI18n();
  const { escalationRules, escalationRuleById, userById } = useSetupData();
  const findNameError = useNameValidator('sites', site);
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: site,
    createValues: createSiteValues,
    bodySchema: siteBodySchema,
    buildBody: ({ name, recipientEmails, escalationRuleId }, base) => ({
      name,
      recipientEmails: parseRecipientList(recipientEmails),
      escalationRuleId: escalationRuleId || null,
      archived: base?.archived,
    }),
    fieldMergers: {
      recipientEmails: mergeRecipients,
      escalationRuleId: (edits) =>
        mergeValue(
          edits,
          `Escalation rule: ${escalationRuleById.get(edits.stored)?.name ?? 'No rule'}`,
        ),
    },
    validateValues: ({ name, recipientEmails }) => ({
      name: findNameError(name),
      recipientEmails: findRecipientError(recipientEmails),
    }),
    saveRecord: useSaveRecord('sites'),
    onSaved,
  });
  const rule = escalationRuleById.get(form.values.escalationRuleId);

  return (
    <FormDialog
      title={site ? 'Edit site' : 'Add site'}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MergeNotice conflicts={conflicts} />
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      <Textarea
        label="Recipients"
        description="They get each inspection’s score, notes and photos, and need no account. Type e-mail addresses, or paste them from an e-mail or a spreadsheet."
        rows={4}
        resize="vertical"
        autoCapitalize="none"
        spellCheck={false}
        {...form.getInputProps('recipientEmails')}
      />
      <NativeSelect
        label="Escalation rule"
        description={
          escalationRules.length > 0
            ? describeRule(rule?.levels ?? [], userById, i18n)
            : 'Add one under Escalation rules, then choose it here.'
        }
        inputWrapperOrder={['label', 'input', 'description', 'error']}
        data={[
          { value: '', label: 'No rule' },
          ...escalationRules.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...form.getInputProps('escalationRuleId')}
      />
    </FormDialog>
  );
}
