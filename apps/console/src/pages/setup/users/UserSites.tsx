import { sortByName, type User } from '@tallywalk/core';
import { useSetupData } from '../../../api/bootstrap';
import { StatusChip } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';
import { formatNameSample } from '../common/formatNameSample';

const LISTED_SITE_COUNT = 2;

export function UserSites({ user }: { user: User }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { siteById } = useSetupData();
  if (user.hasAllSites) return t('console.siteAccess.allSites');
  const sites = sortByName(user.siteIds.flatMap((siteId) => siteById.get(siteId) ?? []));
  if (sites.length > 0)
    return formatNameSample(
      i18n,
      sites.map(({ name }) => name),
      LISTED_SITE_COUNT,
    );
  // Only an assignee can do their work without a site.
  if (user.role === 'assignee') return t('console.siteAccess.noSites');
  return <StatusChip tone="warning">{t('console.siteAccess.noSites')}</StatusChip>;
}
