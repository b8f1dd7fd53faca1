import { Alert, Button, Group, Text } from '@mantine/core';
import { findSiteRule } from '@tallywalk/core';
import { useMutation } from '@tanstack/react-query';
import { useLocation } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { usePermission } from '../../../api/session';
import { showError, showSuccess } from '../../../components/notifications';
import { TextLink } from '../../../components/TextLink';
import { useI18n } from '../../../hooks/useI18n';
import { useOwnSites } from '../../../hooks/useOwnSites';
import { formatNameSample } from '../common/formatNameSample';
import { useSaveDefaultRule } from './useSaveDefaultRule';

const RULES_PATH = '/escalation-rules';
const MAX_NAME_COUNT = 4;

/** Names the reader's sites whose orders never escalate, and proposes a default rule to an admin. */
export function UnescalatedSitesNotice() {
  const i18n = useI18n();
  const { t } = i18n;
  const setupData = useSetupData();
  const isAdmin = usePermission('manageSetup');
  const { pathname } = useLocation();
  const saveDefaultRule = useSaveDefaultRule();
  const makeDefault = useMutation({
    mutationFn: (ruleId: string) => saveDefaultRule(ruleId, true),
    onSuccess: () => showSuccess(t('console.serviceLevels.default.saved')),
    onError: (error) => showError(error),
  });
  const sites = useOwnSites().filter(
    ({ id, archived }) => !archived && !findSiteRule(setupData, id)?.levels.length,
  );
  if (sites.length === 0) return null;

  const needsDefault = isAdmin && sites.some(({ id }) => !findSiteRule(setupData, id));
  const proposedRule =
    needsDefault && setupData.escalationRules.find(({ levels }) => levels.length > 0);
  const names = formatNameSample(
    i18n,
    sites.map(({ name }) => name),
    MAX_NAME_COUNT,
  );

  function describeRemedy(): string {
    if (!isAdmin) return t('console.serviceLevels.unescalated.askAdmin');
    if (proposedRule)
      return t('console.serviceLevels.unescalated.proposal', { name: proposedRule.name });
    return needsDefault
      ? t('console.serviceLevels.unescalated.addRule')
      : t('console.serviceLevels.unescalated.addLevel');
  }

  return (
    <Alert role="note" color="orange" p="sm" data-print="hidden">
      <Group justify="space-between" gap="xs">
        <Text size="sm" flex="1 1 18rem" miw={0}>
          <b>{t('console.serviceLevels.unescalated.summary', { count: sites.length, names })}</b>{' '}
          {describeRemedy()}
        </Text>
        {proposedRule && (
          <Button
            variant="outline"
            bg="white"
            loading={makeDefault.isPending}
            onClick={() => makeDefault.mutate(proposedRule.id)}
          >
            {t('console.serviceLevels.default.accept')}
          </Button>
        )}
        {isAdmin && !proposedRule && pathname !== RULES_PATH && (
          <TextLink to={RULES_PATH} underline="always">
            {t('console.serviceLevels.unescalated.link')}
          </TextLink>
        )}
      </Group>
    </Alert>
  );
}
