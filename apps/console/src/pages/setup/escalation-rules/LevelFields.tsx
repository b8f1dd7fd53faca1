import { ActionIcon, Fieldset, Group, MultiSelect, NativeSelect, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { mdiTrashCanOutline } from '@mdi/js';
import { isStaff } from '@tallywalk/core';
import { type SetupData, useSetupData } from '../../../api/bootstrap';
import { Icon } from '../../../components/Icon';
import { createOptionsFilter } from '../../../components/optionsFilter';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { DELAY_UNITS } from './describeRule';
import type { RuleValues } from './ruleValues';

interface LevelFieldsProps {
  form: UseFormReturnType<RuleValues>;
  levelIndex: number;
}

function formatOptionLabel(
  t: ConsoleTranslate,
  { label: name, active, hasEmail }: SetupData['users'][number],
): string {
  if (!active) return t('common.workOrders.inactiveUser', { name });
  return hasEmail ? name : t('console.accounts.userWithoutEmail', { name });
}

export function LevelFields({ form, levelIndex }: LevelFieldsProps) {
  const { t } = useI18n();
  const level = levelIndex + 1;
  const path = `levels.${levelIndex}`;
  // The body has one field for the two inputs of the delay.
  const delayErrorPath = `${path}.afterMinutesOverdue`;
  const selectedUserIds = form.values.levels[levelIndex]?.notifyUserIds ?? [];
  const userOptions = useSetupData()
    .users.filter(
      ({ id, role, active }) => (active && isStaff(role)) || selectedUserIds.includes(id),
    )
    .map((user) => ({ value: user.id, label: formatOptionLabel(t, user) }));

  return (
    <Fieldset
      legend={<strong>{t('console.workOrders.level', { level })}</strong>}
      mx={0}
      miw={0}
      p="sm"
      pt={4}
    >
      <Group
        gap="xs"
        align="flex-start"
        wrap="nowrap"
        onChange={() => form.clearFieldError(delayErrorPath)}
      >
        <TextInput
          label={t('console.escalationRules.level.delay')}
          inputMode="decimal"
          flex="1 1 7rem"
          {...form.getInputProps(`${path}.delay`)}
          data-path={delayErrorPath}
          error={form.errors[delayErrorPath]}
        />
        <NativeSelect
          label={t('console.escalationRules.level.unit')}
          flex="1 0 7rem"
          rightSectionWidth={28}
          data={DELAY_UNITS.map((unit) => ({
            value: unit,
            label: t(`console.escalationRules.units.${unit}`),
          }))}
          {...form.getInputProps(`${path}.unit`)}
        />
        <ActionIcon
          aria-label={t('console.escalationRules.level.remove', { level })}
          color="red"
          mt={26}
          onClick={() => form.removeListItem('levels', levelIndex)}
        >
          <Icon path={mdiTrashCanOutline} />
        </ActionIcon>
      </Group>
      <MultiSelect
        label={t('console.escalationRules.level.recipients')}
        placeholder={
          selectedUserIds.length > 0
            ? undefined
            : t('console.escalationRules.level.defaultRecipients')
        }
        mt="xs"
        searchable
        hidePickedOptions
        filter={createOptionsFilter(t)}
        nothingFoundMessage={t('console.escalationRules.level.noMatches')}
        comboboxProps={{ keepMounted: false, shadow: 'md' }}
        data={userOptions}
        {...form.getInputProps(`${path}.notifyUserIds`)}
      />
    </Fieldset>
  );
}
