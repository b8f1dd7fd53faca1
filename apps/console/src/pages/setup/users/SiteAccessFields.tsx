import { Group, Radio } from '@mantine/core';
import { isStaff, type Role, type SiteAccess } from '@tallywalk/core';
import { useI18n } from '../../../hooks/useI18n';
import { SiteSelect } from '../common/SiteSelect';

interface SiteAccessFieldsProps {
  values: SiteAccess & { role: Role };
  onChange: (changes: Partial<SiteAccess>) => void;
}

/** An admin always has all sites, and a client never does. */
export function SiteAccessFields({ values, onChange }: SiteAccessFieldsProps) {
  const { t } = useI18n();
  const { role, hasAllSites } = values;
  if (role === 'admin') return null;
  return (
    <>
      {isStaff(role) && (
        <Radio.Group
          label={t('console.siteAccess.sites')}
          description={hasAllSites && t('console.siteAccess.allSitesHint')}
          inputWrapperOrder={['label', 'input', 'description']}
          value={hasAllSites ? 'all' : 'some'}
          onChange={(value) => onChange({ hasAllSites: value === 'all' })}
        >
          <Group gap="0 1.5rem">
            <Radio value="all" label={t('console.siteAccess.allSites')} py={6} />
            <Radio value="some" label={t('console.siteAccess.someSites')} py={6} />
          </Group>
        </Radio.Group>
      )}
      {!hasAllSites && (
        <SiteSelect
          label={t('console.siteAccess.chosenSites')}
          siteIds={values.siteIds}
          emptyHint={
            isStaff(role)
              ? t('console.siteAccess.staffWithoutSites')
              : t('console.siteAccess.clientWithoutSites')
          }
          onChange={(siteIds) => onChange({ siteIds })}
        />
      )}
    </>
  );
}
