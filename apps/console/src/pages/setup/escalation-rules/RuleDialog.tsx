import { Alert, TextInput } from '@mantine/core';
import { type EscalationRule, escalationRuleBodySchema, LIMITS } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { AddButton } from '../common/AddButton';
import { FormDialog } from '../../../forms/FormDialog';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { describeRule } from './describeRule';
import { LevelFields } from './LevelFields';
import { buildRuleBody, createRuleValues, EMPTY_LEVEL } from './ruleValues';

export function RuleDialog({ rule, onClose }: { rule?: EscalationRule; onClose: () => void }) {
  const { userById } = useSetupData();
  const { form, handleSubmit, isSaving } = useSetupForm({
    id: rule?.id,
    initialValues: createRuleValues(rule),
    bodySchema: escalationRuleBodySchema,
    buildBody: buildRuleBody,
    saveRecord: useSaveRecord('escalationRules'),
    onSaved: onClose,
  });
  const { levels } = buildRuleBody(form.values);

  return (
    <FormDialog
      title={rule ? 'Edit rule' : 'Add rule'}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps('name')} />
      {levels.map((_, levelIndex) => (
        <LevelFields key={levelIndex} form={form} levelIndex={levelIndex} />
      ))}
      {levels.length < LIMITS.escalationLevelCount && (
        <div>
          <AddButton
            variant="outline"
            onClick={() => form.insertListItem('levels', { ...EMPTY_LEVEL })}
          >
            Add level
          </AddButton>
        </div>
      )}
      {escalationRuleBodySchema.shape.levels.safeParse(levels).success && (
        <Alert role="note" p="sm">
          {describeRule(levels, userById)}
        </Alert>
      )}
    </FormDialog>
  );
}
