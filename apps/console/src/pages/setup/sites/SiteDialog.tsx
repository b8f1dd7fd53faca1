import { NativeSelect, Textarea, TextInput } from '@mantine/core';
import {
  emailSchema,
  getMatchKey,
  parseRecipientList,
  type Site,
  siteBodySchema,
} from '@tallywalk/core';
import truncate from 'lodash/truncate.js';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { describeRule } from '../escalation-rules/describeRule';

interface SiteDialogProps {
  site?: Site;
  onSaved: (site: Site) => unknown;
  onClose: () => void;
}

function findRecipientError(text: string): string | undefined {
  const entry = parseRecipientList(text).find((email) => !emailSchema.safeParse(email).success);
  return entry && `“${truncate(entry, { length: 80 })}” isn’t an address like name@example.org`;
}

export function SiteDialog({ site, onSaved, onClose }: SiteDialogProps) {
  const { sites, escalationRules, escalationRuleById, userById } = useSetupData();

  // Inspectors and imports tell sites apart by name alone.
  function findNameError(name: string): string | undefined {
    if (name === site?.name) return undefined;
    const key = getMatchKey(name);
    const duplicate = sites.find(
      (other) => other.id !== site?.id && getMatchKey(other.name) === key,
    );
    return duplicate && `${duplicate.archived ? 'An archived' : 'Another'} site has this name`;
  }

  const { form, handleSubmit, isSaving } = useSetupForm({
    id: site?.id,
    initialValues: {
      name: site?.name ?? '',
      recipientEmails: site?.recipientEmails.join('\n') ?? '',
      escalationRuleId: site?.escalationRuleId ?? '',
    },
    bodySchema: siteBodySchema,
    buildBody: ({ name, recipientEmails, escalationRuleId }) => ({
      name,
      recipientEmails: parseRecipientList(recipientEmails),
      escalationRuleId: escalationRuleId || null,
      archived: site?.archived,
    }),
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
            ? describeRule(rule?.levels ?? [], userById)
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
