import {
  ActionIcon,
  Checkbox,
  Fieldset,
  Group,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { mdiTrashCanOutline } from '@mdi/js';
import { Icon } from '../../../components/Icon';
import { WeekdaysInput } from '../../../forms/WeekdaysInput';
import { useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { proposeDueDurations, type RuleValues } from './ruleValues';

const HOLIDAYS_PATH = 'workingHours.holidays';

interface FieldsProps {
  form: UseFormReturnType<RuleValues>;
}

function HolidayFields({ form }: FieldsProps) {
  const { t } = useI18n();
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs">
      {form.values.workingHours.holidays.map((_, index) => (
        <Group key={index} gap={0} align="flex-start" wrap="nowrap">
          <TextInput
            type="date"
            aria-label={t('console.serviceLevels.holidays.label', { position: index + 1 })}
            flex={1}
            miw={0}
            {...form.getInputProps(`${HOLIDAYS_PATH}.${index}`)}
          />
          <ActionIcon
            aria-label={t('console.serviceLevels.holidays.remove', { position: index + 1 })}
            color="red"
            onClick={() => form.removeListItem(HOLIDAYS_PATH, index)}
          >
            <Icon path={mdiTrashCanOutline} />
          </ActionIcon>
        </Group>
      ))}
      <div>
        <AddButton variant="outline" onClick={() => form.insertListItem(HOLIDAYS_PATH, '')}>
          {t('console.serviceLevels.holidays.add')}
        </AddButton>
      </div>
    </SimpleGrid>
  );
}

export function WorkingHoursFields({ form }: FieldsProps) {
  const { t, formatTimeZone } = useI18n();
  const { hasWorkingHours, workingHours, dueDurations } = form.values;
  const endsNextDay = workingHours.endTime !== '' && workingHours.endTime <= workingHours.startTime;
  const setHasWorkingHours = (isChecked: boolean) =>
    form.setValues({
      hasWorkingHours: isChecked,
      dueDurations: proposeDueDurations(dueDurations, isChecked),
    });

  return (
    <>
      <Checkbox
        label={t('console.serviceLevels.hours.enable')}
        description={t('console.serviceLevels.hours.enableHint')}
        checked={hasWorkingHours}
        onChange={(event) => setHasWorkingHours(event.currentTarget.checked)}
      />
      {hasWorkingHours && (
        <Fieldset
          legend={
            <>
              <strong>{t('console.serviceLevels.hours.title')}</strong> · {formatTimeZone()}
            </>
          }
        >
          <Stack gap="xs">
            <WeekdaysInput
              label={t('console.serviceLevels.hours.weekdays')}
              {...form.getInputProps('workingHours.weekdays')}
            />
            <Group gap="xs" align="flex-start">
              {(['startTime', 'endTime'] as const).map((field) => (
                <TextInput
                  key={field}
                  type="time"
                  label={t(`console.serviceLevels.hours.${field}`)}
                  flex="1 1 8rem"
                  {...form.getInputProps(`workingHours.${field}`)}
                />
              ))}
            </Group>
            {endsNextDay && (
              <Text size="sm" c="dimmed">
                {t('console.serviceLevels.hours.endsNextDay')}
              </Text>
            )}
            <Text size="sm" fw={600} mb={-6}>
              {t('console.serviceLevels.holidays.title')}
            </Text>
            <HolidayFields form={form} />
          </Stack>
        </Fieldset>
      )}
    </>
  );
}
