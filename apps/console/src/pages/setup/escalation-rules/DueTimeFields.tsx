import { Button, Fieldset, Stack, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { getPriorityHours, PRIORITIES } from '@tallywalk/core';
import isEqual from 'lodash/isEqual.js';
import { useState } from 'react';
import { useI18n } from '../../../hooks/useI18n';
import { describeDueTimes } from './describeRule';
import { DurationInput } from './DurationInput';
import { buildRuleTerms, DEFAULT_DUE_DURATIONS, type RuleValues } from './ruleValues';

/** Folded into one line for a rule that has the default times. */
export function DueTimeFields({ form }: { form: UseFormReturnType<RuleValues> }) {
  const i18n = useI18n();
  const { t } = i18n;
  const [isExpanded, setIsExpanded] = useState(
    !isEqual(form.values.dueDurations, DEFAULT_DUE_DURATIONS),
  );
  const terms = buildRuleTerms(form.values);
  if (terms.workingHours && !isExpanded) setIsExpanded(true);
  return (
    <Fieldset legend={<strong>{t('console.serviceLevels.timeAllowed')}</strong>}>
      {isExpanded ? (
        <Stack gap="xs">
          {PRIORITIES.toReversed().map((priority) => (
            <DurationInput
              key={priority}
              form={form}
              label={t(`common.workOrders.priorities.${priority}`)}
              path={`dueDurations.${priority}`}
              errorPath={`dueMinutesByPriority.${priority}`}
              isWorkingTime={getPriorityHours(priority, terms.workingHours) !== null}
            />
          ))}
        </Stack>
      ) : (
        <>
          <Text>{describeDueTimes(terms, i18n)}</Text>
          <Button variant="subtle" px="xs" ml="-xs" mb="-xs" onClick={() => setIsExpanded(true)}>
            {t('console.serviceLevels.changeTimeAllowed')}
          </Button>
        </>
      )}
    </Fieldset>
  );
}
