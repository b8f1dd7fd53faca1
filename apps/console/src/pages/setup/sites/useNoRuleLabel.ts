import { useSetupData } from '../../../api/bootstrap';
import { useI18n } from '../../../hooks/useI18n';

/** Names the choice of no rule for a site, which means the default rule where there is one. */
export function useNoRuleLabel(): string {
  const { t } = useI18n();
  const { organisation, escalationRuleById } = useSetupData();
  const defaultRule = escalationRuleById.get(organisation.defaultEscalationRuleId ?? '');
  return defaultRule
    ? t('console.serviceLevels.default.option', { name: defaultRule.name })
    : t('console.sites.noRule');
}
