import { ActionIcon, Fieldset } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { mdiTrashCanOutline } from '@mdi/js';
import { isActiveStaff } from '@tallywalk/core';
import { type SetupData, useSetupData } from '../../../api/bootstrap';
import { Icon } from '../../../components/Icon';
import { SearchableMultiSelect } from '../../../components/SearchableSelect';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { DurationInput } from './DurationInput';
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
  const selectedUserIds = form.values.levels[levelIndex]?.notifyUserIds ?? [];
  const userOptions = useSetupData()
    .users.filter((user) => isActiveStaff(user) || selectedUserIds.includes(user.id))
    .map((user) => ({ value: user.id, label: formatOptionLabel(t, user) }));

  return (
    <Fieldset legend={<strong>{t('console.workOrders.level', { level })}</strong>}>
      <DurationInput
        form={form}
        label={t('console.escalationRules.level.delay')}
        path={path}
        errorPath={`${path}.afterMinutesOverdue`}
        isWorkingTime={form.values.hasWorkingHours}
      >
        <ActionIcon
          aria-label={t('console.escalationRules.level.remove', { level })}
          color="red"
          mt={26}
          onClick={() => form.removeListItem('levels', levelIndex)}
        >
          <Icon path={mdiTrashCanOutline} />
        </ActionIcon>
      </DurationInput>
      <SearchableMultiSelect
        label={t('console.escalationRules.level.recipients')}
        placeholder={
          selectedUserIds.length > 0
            ? undefined
            : t('console.escalationRules.level.defaultRecipients')
        }
        mt="xs"
        nothingFoundMessage={t('console.escalationRules.level.noMatches')}
        data={userOptions}
        {...form.getInputProps(`${path}.notifyUserIds`)}
      />
    </Fieldset>
  );
}
