import { Button, Group, Text } from '@mantine/core';
import { mdiArrowUpBoldOutline } from '@mdi/js';
import { type EscalationRule, formatCount } from '@tallywalk/core';
import { useState } from 'react';
import { useSetupData } from '../../../api/bootstrap';
import { EmptyState } from '../../../components/EmptyState';
import { PageHeader } from '../../../components/PageHeader';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { TextLink } from '../../../components/TextLink';
import { AddButton } from '../common/AddButton';
import { NextStepNotice } from '../common/NextStepNotice';
import { describeRule } from './describeRule';
import { RuleDialog } from './RuleDialog';

function RuleCard({ rule, onEdit }: { rule: EscalationRule; onEdit: () => void }) {
  const { sites, userById } = useSetupData();
  const siteCount = sites.filter(
    (site) => !site.archived && site.escalationRuleId === rule.id,
  ).length;
  return (
    <SectionCard
      title={rule.name}
      description={siteCount > 0 && `Used by ${formatCount(siteCount, 'site')}`}
      actions={
        <Button variant="outline" aria-label={`Edit ${rule.name}`} onClick={onEdit}>
          Edit
        </Button>
      }
    >
      <Text>{describeRule(rule.levels, userById)}</Text>
      {siteCount === 0 && (
        <Group gap="xs" mt="xs">
          <StatusChip tone="warning">Not in use</StatusChip>
          <TextLink to="/sites">Choose it for a site</TextLink>
        </Group>
      )}
    </SectionCard>
  );
}

export function RulesPage() {
  const { escalationRules } = useSetupData();
  const [dialog, setDialog] = useState<{ rule?: EscalationRule } | null>(null);
  const addButton = <AddButton onClick={() => setDialog({})}>Add rule</AddButton>;

  return (
    <>
      <PageHeader
        title="Escalation rules"
        subtitle="Who is told about an overdue work order, besides its assignee and its creator"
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
            title="No escalation rules yet"
            description="Without one, nobody is e-mailed when a work order runs late. Add a rule, then choose it for each site."
            action={addButton}
          />
        </SectionCard>
      )}
      {dialog && <RuleDialog {...dialog} onClose={() => setDialog(null)} />}
    </>
  );
}
