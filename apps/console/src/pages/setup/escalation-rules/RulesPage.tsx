import { Button, Group, Text } from '@mantine/core';
import { mdiArrowUpBoldOutline } from '@mdi/js';
import { type EscalationRule, findSiteRule } from '@tallywalk/core';
import { useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { TextLink } from '../../../components/TextLink';
import { useI18n } from '../../../hooks/useI18n';
import { useToday } from '../../../hooks/useToday';
import { AddButton } from '../common/AddButton';
import { NextStepNotice } from '../common/NextStepNotice';
import { describeDueTimes, describeRule, describeWorkingHours } from './describeRule';
import { RuleDialog } from './RuleDialog';
import { UnescalatedSitesNotice } from './UnescalatedSitesNotice';

function RuleCard({ rule, onEdit }: { rule: EscalationRule; onEdit: () => void }) {
  const i18n = useI18n();
  const { t } = i18n;
  const setupData = useSetupData();
  const { organisation, sites, userById } = setupData;
  const today = useToday();
  const isDefault = organisation.defaultEscalationRuleId === rule.id;
  const siteCount = sites.filter(
    (site) => !site.archived && findSiteRule(setupData, site.id)?.id === rule.id,
  ).length;
  return (
    <SectionCard
      title={rule.name}
      description={siteCount > 0 && t('console.escalationRules.usage', { count: siteCount })}
      actions={
        <>
          {isDefault && (
            <StatusChip tone="info">{t('console.serviceLevels.default.chip')}</StatusChip>
          )}
          <Button
            variant="outline"
            aria-label={t('console.escalationRules.editLabel', { name: rule.name })}
            onClick={onEdit}
          >
            {t('console.escalationRules.edit')}
          </Button>
        </>
      }
    >
      <Text>{describeRule(rule, userById, i18n)}</Text>
      <Text size="sm" fw={600} mt="xs">
        {t('console.serviceLevels.timeAllowed')}
      </Text>
      <Text size="sm" c="dimmed">
        {describeDueTimes(rule, i18n)}
      </Text>
      {rule.workingHours && (
        <>
          <Text size="sm" fw={600} mt="xs">
            {t('console.serviceLevels.hours.title')}
          </Text>
          <Text size="sm" c="dimmed">
            {describeWorkingHours(rule.workingHours, today, i18n)}
          </Text>
        </>
      )}
      {siteCount === 0 && !isDefault && (
        <Group gap="xs" mt="xs">
          <StatusChip tone="warning">{t('console.escalationRules.unused')}</StatusChip>
          <TextLink to="/sites">{t('console.escalationRules.chooseForSite')}</TextLink>
        </Group>
      )}
    </SectionCard>
  );
}

export function RulesPage() {
  const { t } = useI18n();
  const { escalationRules } = useSetupData();
  const [dialog, setDialog] = useState<{ rule?: EscalationRule } | null>(null);
  const addButton = (
    <AddButton onClick={() => setDialog({})}>{t('console.escalationRules.add')}</AddButton>
  );

  return (
    <>
      <PageHeader
        title={t('console.escalationRules.title')}
        subtitle={t('console.escalationRules.subtitle')}
        actions={escalationRules.length > 0 && addButton}
      />
      <NextStepNotice />
      <UnescalatedSitesNotice />
      {escalationRules.map((rule) => (
        <RuleCard key={rule.id} rule={rule} onEdit={() => setDialog({ rule })} />
      ))}
      {escalationRules.length === 0 && (
        <SectionCard>
          <EmptyState
            icon={mdiArrowUpBoldOutline}
            title={t('console.escalationRules.empty.title')}
            description={t('console.escalationRules.empty.description')}
            action={addButton}
          />
        </SectionCard>
      )}
      {dialog && <RuleDialog {...dialog} onClose={() => setDialog(null)} />}
    </>
  );
}
