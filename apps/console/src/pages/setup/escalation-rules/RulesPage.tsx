import { Button, Group, Text } from '@mantine/core';
import { mdiArrowUpBoldOutline } from '@mdi/js';
import { type EscalationRule } from '@tallywalk/core';
import { useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { TextLink } from '../../../components/TextLink';
import { useI18n } from '../../../hooks/useI18n';
import { AddButton } from '../common/AddButton';
import { NextStepNotice } from '../common/NextStepNotice';
import { describeRule } from './describeRule';
import { RuleDialog } from './RuleDialog';

function RuleCard({ rule, onEdit }: { rule: EscalationRule; onEdit: () => void }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { sites, userById } = useSetupData();
  const siteCount = sites.filter(
    (site) => !site.archived && site.escalationRuleId === rule.id,
  ).length;
  return (
    <SectionCard
      title={rule.name}
      description={siteCount > 0 && t('console.escalationRules.usage', { count: siteCount })}
      actions={
        <Button
          variant="outline"
          aria-label={t('console.escalationRules.editLabel', { name: rule.name })}
          onClick={onEdit}
        >
          {t('console.escalationRules.edit')}
        </Button>
      }
    >
      <Text>{describeRule(rule.levels, userById, i18n)}</Text>
      {siteCount === 0 && (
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
