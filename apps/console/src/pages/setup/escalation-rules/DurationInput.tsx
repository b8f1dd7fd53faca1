import { Group, NativeSelect, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { useI18n } from '../../../hooks/useI18n';
import { DURATION_UNITS } from './durations';
import type { RuleValues } from './ruleValues';

interface DurationInputProps {
  form: UseFormReturnType<RuleValues>;
  label: string;
  path: string;
  /** The body's one field for the two inputs. */
  errorPath: string;
  isWorkingTime: boolean;
  children?: ReactNode;
}

export function DurationInput({
  form,
  label,
  path,
  errorPath,
  isWorkingTime,
  children,
}: DurationInputProps) {
  const { t } = useI18n();
  return (
    <Group gap="xs" align="flex-start" onChange={() => form.clearFieldError(errorPath)}>
      <TextInput
        label={label}
        inputMode="decimal"
        flex="1 1 5.5rem"
        {...form.getInputProps(`${path}.amount`)}
        data-path={errorPath}
        error={form.errors[errorPath]}
      />
      <NativeSelect
        label={t('console.escalationRules.level.unit')}
        flex={form.values.hasWorkingHours ? '1 1 10.5rem' : '1 1 7rem'}
        rightSectionWidth={28}
        data={DURATION_UNITS.map((unit) => ({
          value: unit,
          label: isWorkingTime
            ? t(`console.serviceLevels.workingUnits.${unit}`)
            : t(`console.escalationRules.units.${unit}`),
        }))}
        {...form.getInputProps(`${path}.unit`)}
      />
      {children}
    </Group>
  );
}
