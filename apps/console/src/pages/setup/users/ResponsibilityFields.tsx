import { Checkbox, List, Stack, Text, Title } from '@mantine/core';
import {
  type DeactivationQuery,
  getWorkOrderLabel,
  type UserResponsibilities,
} from '@tallywalk/core';
import type { ReactNode } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { SearchableSelect } from '../../../components/SearchableSelect';
import { TextLink } from '../../../components/TextLink';
import { getWorkOrdersUrl } from '../../../filters/workOrderFilters';
import { useI18n } from '../../../hooks/useI18n';
import { formatNameSample } from '../common/formatNameSample';

const LISTED_WORK_ORDER_COUNT = 3;
const LISTED_SITE_COUNT = 5;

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
  const i18n = useI18n();
  const { t } = i18n;
  const { staff, sites } = useSetupData();
  const { openWorkOrderCount, openWorkOrders, recipientSites, escalationLevels } = responsibilities;
  const requestSiteNames = sites
    .filter((site) => site.acceptsRequests && !site.archived && site.defaultAssigneeId === userId)
    .map(({ name }) => name);
  const hasWork = openWorkOrderCount + requestSiteNames.length > 0;
  if (!hasWork && recipientSites.length + escalationLevels.length === 0) {
    return <Text c="dimmed">{t('console.deactivation.noResponsibilities')}</Text>;
  }
  const assigneeOptions = staff
    .filter(({ id, active }) => active && id !== userId)
    .map(({ id, label }) => ({ value: id, label }));

  return (
    <Stack>
      {openWorkOrderCount > 0 && (
        <Section title={t('console.deactivation.workOrders.count', { count: openWorkOrderCount })}>
          <List spacing={4}>
            {openWorkOrders.slice(0, LISTED_WORK_ORDER_COUNT).map((order) => (
              <List.Item key={order.id}>{getWorkOrderLabel(order)}</List.Item>
            ))}
          </List>
          {openWorkOrderCount > LISTED_WORK_ORDER_COUNT && (
            <TextLink to={getWorkOrdersUrl({ assigneeId: userId })}>
              {t('console.deactivation.workOrders.link', { count: openWorkOrderCount })}
            </TextLink>
          )}
        </Section>
      )}
      {requestSiteNames.length > 0 && (
        <Section
          title={t('console.deactivation.requestSiteCount', { count: requestSiteNames.length })}
        >
          <Text>{formatNameSample(i18n, requestSiteNames, LISTED_SITE_COUNT)}</Text>
        </Section>
      )}
      {hasWork && (
        <SearchableSelect
          label={t('console.deactivation.workOrders.reassignTo')}
          placeholder={t('console.deactivation.workOrders.nobody')}
          description={t('console.deactivation.workOrders.hint')}
          inputWrapperOrder={['label', 'input', 'description']}
          clearable
          clearButtonProps={{ 'aria-label': t('console.deactivation.workOrders.clear') }}
          data={assigneeOptions}
          value={values.reassignToId ?? null}
          onChange={(id) => onChange({ reassignToId: id ?? undefined })}
        />
      )}
      {recipientSites.length > 0 && (
        <Section
          title={t('console.deactivation.scores.siteCount', { count: recipientSites.length })}
        >
          <Text>{recipientSites.map(({ name }) => name).join(', ')}</Text>
          <Checkbox
            label={t('console.deactivation.scores.stop')}
            description={t('console.deactivation.scores.hint')}
            checked={!values.keepsScoreEmails}
            onChange={(event) => onChange({ keepsScoreEmails: !event.currentTarget.checked })}
          />
        </Section>
      )}
      {escalationLevels.length > 0 && (
        <Section title={t('console.deactivation.escalations.heading')}>
          <List spacing={4}>
            {escalationLevels.map(({ ruleId, ruleName, level, hasOtherActiveUser }) => (
              <List.Item key={`${ruleId}/${level}`}>
                {t(
                  hasOtherActiveUser
                    ? 'console.deactivation.escalations.level'
                    : 'console.deactivation.escalations.emptyLevel',
                  { ruleName, level },
                )}
              </List.Item>
            ))}
          </List>
        </Section>
      )}
    </Stack>
  );
}
