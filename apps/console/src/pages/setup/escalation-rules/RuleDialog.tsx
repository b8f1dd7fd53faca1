import { Alert, Checkbox, TextInput } from '@mantine/core';
import { dateSchema, type EscalationRule, escalationRuleBodySchema, LIMITS } from '@tallywalk/core';
import { useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { FormDialog } from '../../../forms/FormDialog';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { createValueMerger, mergeValue } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useNameValidator } from '../common/useNameValidator';
import { useSaveRecord } from '../common/useSaveRecord';
import { useSetupForm } from '../common/useSetupForm';
import { describeDueTimes, describeRule } from './describeRule';
import { DueTimeFields } from './DueTimeFields';
import { LevelFields } from './LevelFields';
import { RuleExample } from './RuleExample';
import { buildRuleTerms, createRuleValues, EMPTY_LEVEL } from './ruleValues';
import { useSaveDefaultRule } from './useSaveDefaultRule';
import { WorkingHoursFields } from './WorkingHoursFields';

const ruleTermsSchema = escalationRuleBodySchema.omit({ name: true });

function findHolidayErrors(t: ConsoleTranslate, holidays: string[]) {
  return Object.fromEntries(
    holidays.map((date, index) => [
      `workingHours.holidays.${index}`,
      dateSchema.safeParse(date).success ? null : t('console.serviceLevels.holidays.incomplete'),
    ]),
  );
}

export function RuleDialog({ rule, onClose }: { rule?: EscalationRule; onClose: () => void }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { organisation, escalationRules, escalationRuleById, userById } = useSetupData();
  const findNameError = useNameValidator('escalationRules', rule);
  const saveRule = useSaveRecord('escalationRules');
  const saveDefaultRule = useSaveDefaultRule();
  const [wasDefault] = useState(organisation.defaultEscalationRuleId === rule?.id);
  const storedRule = escalationRuleById.get(rule?.id ?? '');
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: rule,
    createValues: (record) => createRuleValues(record, wasDefault || escalationRules.length === 0),
    bodySchema: escalationRuleBodySchema,
    buildBody: (values) => ({
      name: values.name,
      isDefault: values.isDefault,
      ...buildRuleTerms(values),
    }),
    fieldMergers: {
      name: createValueMerger(t, t('console.fields.name')),
      isDefault: null,
      levels: (edits) => mergeValue(edits, describeRule(storedRule, userById, i18n)),
      dueDurations: (edits) =>
        mergeValue(edits, storedRule ? describeDueTimes(storedRule, i18n) : ''),
      hasWorkingHours: (edits) => mergeValue(edits, t('console.serviceLevels.hours.conflict')),
      workingHours: (edits) => mergeValue(edits, t('console.serviceLevels.hours.conflict')),
    },
    validateValues: ({ name, hasWorkingHours, workingHours }) => ({
      name: findNameError(name),
      ...findHolidayErrors(t, hasWorkingHours ? workingHours.holidays : []),
    }),
    async saveRecord(id, fields) {
      const { isDefault, ...body } = fields as { isDefault: boolean };
      const savedRule = await saveRule(id, body);
      if (isDefault !== wasDefault) await saveDefaultRule(id, isDefault);
      return savedRule;
    },
    onSaved: onClose,
  });
  const terms = buildRuleTerms(form.values);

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
      <Checkbox
        label={t('console.serviceLevels.default.enable')}
        description={t('console.serviceLevels.default.hint')}
        {...form.getInputProps('isDefault', { type: 'checkbox' })}
      />
      <WorkingHoursFields form={form} />
      <DueTimeFields form={form} />
      {terms.levels.map((_, levelIndex) => (
        <LevelFields key={levelIndex} form={form} levelIndex={levelIndex} />
      ))}
      {terms.levels.length < LIMITS.escalationLevelCount && (
        <div>
          <AddButton
            variant="outline"
            onClick={() => form.insertListItem('levels', { ...EMPTY_LEVEL })}
          >
            {t('console.escalationRules.level.add')}
          </AddButton>
        </div>
      )}
      {ruleTermsSchema.safeParse(terms).success && (
        <Alert role="note" p="sm">
          {describeRule(terms, userById, i18n)}
          {terms.workingHours && <RuleExample terms={terms} />}
        </Alert>
      )}
    </FormDialog>
  );
}
