import { findSiteRule, type Site } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { StatusChip } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';

export function SiteRuleName({ site }: { site: Site }) {
  const { t } = useI18n();
  const rule = findSiteRule(useSetupData(), site.id);
  if (!rule) return <StatusChip tone="warning">{t('console.sites.noRule')}</StatusChip>;
  const { name } = rule;
  return site.escalationRuleId ? name : t('console.serviceLevels.default.ruleName', { name });
}
