import { Alert, TextInput } from '@mantine/core';
import { type EscalationRule, escalationRuleBodySchema, LIMITS } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { FormDialog } from '../../../forms/FormDialog';
import { createValueMerger, mergeValue } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useNameValidator } from '../common/useNameValidator';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { describeRule } from './describeRule';
import { LevelFields } from './LevelFields';
import { buildLevels, createRuleValues, EMPTY_LEVEL } from './ruleValues';

export function RuleDialog({ rule, onClose }: { rule?: EscalationRule; onClose: () => void }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { userById } = useSetupData();
  const findNameError = useNameValidator('escalationRules', rule);
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: rule,
    createValues: createRuleValues,
    bodySchema: escalationRuleBodySchema,
    buildBody: ({ name, levels }) => ({ name, levels: buildLevels(levels) }),
    fieldMergers: {
      name: createValueMerger(t, t('console.fields.name')),
      levels: (edits) => mergeValue(edits, describeRule(buildLevels(edits.stored), userById, i18n)),
    },
    validateValues: ({ name }) => ({ name: findNameError(name) }),
    saveRecord: useSaveRecord('escalationRules'),
    onSaved: onClose,
  });
  const levels = buildLevels(form.values.levels);

  return (
    <FormDialog
      title={rule ? t('console.escalationRules.editTitle') : t('console.escalationRules.add')}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MergeNotice conflicts={conflicts} />
      <TextInput
        label={t('console.escalationRules.name')}
        data-autofocus
        {...form.getInputProps('name')}
      />
      {levels.map((_, levelIndex) => (
        <LevelFields key={levelIndex} form={form} levelIndex={levelIndex} />
      ))}
      {levels.length < LIMITS.escalationLevelCount && (
        <div>
          <AddButton
            variant="outline"
            onClick={() => form.insertListItem('levels', { ...EMPTY_LEVEL })}
          >
            {t('console.escalationRules.level.add')}
          </AddButton>
        </div>
      )}
      {escalationRuleBodySchema.shape.levels.safeParse(levels).success && (
        <Alert role="note" p="sm">
          {describeRule(levels, userById, i18n)}
        </Alert>
      )}
    </FormDialog>
  );
}
