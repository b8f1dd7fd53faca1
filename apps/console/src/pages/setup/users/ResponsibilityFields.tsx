import { Checkbox, List, Stack, Text, Title } from '@mantine/core';
import { type DeactivationQuery, formatCount, type UserResponsibilities } from '@tallywalk/core';
import type { ReactNode } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { SearchableSelect } from '../../../components/SearchableSelect';
import { TextLink } from '../../../components/TextLink';
import { getWorkOrdersUrl } from '../../../filters/workOrderFilters';

const LISTED_WORK_ORDER_COUNT = 3;

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack gap={6}>
      <Title order={3}>{title}</Title>
      {children}
    </Stack>
  );
}

interface ResponsibilityFieldsProps {
  userId: string;
  responsibilities: UserResponsibilities;
  values: DeactivationQuery;
  onChange: (changes: DeactivationQuery) => void;
}

/** Lists what depends on a user, with the choices for handing it over. */
export function ResponsibilityFields({
  userId,
  responsibilities,
  values,
  onChange,
}: ResponsibilityFieldsProps) {
  const { users } = useSetupData();
  const { openWorkOrderCount, openWorkOrders, recipientSites, escalationLevels } = responsibilities;
  if (openWorkOrderCount + recipientSites.length + escalationLevels.length === 0) {
    return (
      <Text c="dimmed">
        They have no open work orders, get no scores and are in no escalation rule.
      </Text>
    );
  }
  const assigneeOptions = users
    .filter(({ id, active }) => active && id !== userId)
    .map(({ id, label }) => ({ value: id, label }));

  return (
    <Stack>
      {openWorkOrderCount > 0 && (
        <Section title={formatCount(openWorkOrderCount, 'open work order')}>
          <List spacing={4}>
            {openWorkOrders.slice(0, LISTED_WORK_ORDER_COUNT).map(({ id, title }) => (
              <List.Item key={id}>{title}</List.Item>
            ))}
          </List>
          {openWorkOrderCount > LISTED_WORK_ORDER_COUNT && (
            <TextLink to={getWorkOrdersUrl({ assigneeId: userId })}>
              See all {openWorkOrderCount}
            </TextLink>
          )}
          <SearchableSelect
            label="Reassign to"
            placeholder="Nobody yet"
            description="Work that stays with them is marked “Needs reassigning”."
            inputWrapperOrder={['label', 'input', 'description']}
            clearable
            clearButtonProps={{ 'aria-label': 'Reassign to nobody' }}
            data={assigneeOptions}
            value={values.reassignToId ?? null}
            onChange={(id) => onChange({ reassignToId: id ?? undefined })}
          />
        </Section>
      )}
      {recipientSites.length > 0 && (
        <Section title={`Gets the scores of ${formatCount(recipientSites.length, 'site')}`}>
          <Text>{recipientSites.map(({ name }) => name).join(', ')}</Text>
          <Checkbox
            label="Stop sending them scores"
            description="Their report links stop working too. Reactivating them doesn’t undo this."
            checked={!values.keepsScoreEmails}
            onChange={(event) => onChange({ keepsScoreEmails: !event.currentTarget.checked })}
          />
        </Section>
      )}
      {escalationLevels.length > 0 && (
        <Section title="Escalations that will no longer reach them">
          <List spacing={4}>
            {escalationLevels.map(({ ruleId, ruleName, level, hasOtherActiveUser }) => (
              <List.Item key={`${ruleId}/${level}`}>
                {ruleName}, level {level}
                {!hasOtherActiveUser && ': nobody else is on it, so the admins will be told'}
              </List.Item>
            ))}
          </List>
        </Section>
      )}
    </Stack>
  );
}
