import { ActionIcon, Group, Text } from '@mantine/core';
import { mdiPencilOutline } from '@mdi/js';
import {
  LANGUAGE_NAMES,
  listRecipientSettings,
  LOCALE_SETTINGS,
  type RecipientSetting,
  type Site,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { useState } from 'react';
import { CellDetail, type Column } from '../../../components/DataTable';
import { Icon } from '../../../components/Icon';
import { PagedTable } from '../../../components/PagedTable';
import { SectionCard } from '../../../components/SectionCard';
import { StatusChip } from '../../../components/StatusChip';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { RecipientDialog } from './RecipientDialog';

const PAGE_SIZE = 5;

function describeSetting(
  t: ConsoleTranslate,
  { deliveryMode, receivesMonthlyReport, locale }: RecipientSetting,
): string {
  return compact([
    t(`common.deliveryModes.${deliveryMode}.label`),
    receivesMonthlyReport && t('console.recipientSettings.review'),
    locale && LANGUAGE_NAMES[LOCALE_SETTINGS[locale].language],
  ]).join(' · ');
}

export function SiteRecipientsCard({ site }: { site: Site }) {
  const { t } = useI18n();
  const [editedSetting, setEditedSetting] = useState<RecipientSetting | null>(null);
  const settings = listRecipientSettings(site);

  const columns: Column<RecipientSetting>[] = [
    {
      header: t('console.recipientSettings.recipient'),
      renderCell: (setting) => (
        <>
          <Text span fw={600}>
            {setting.email}
          </Text>{' '}
          {setting.isUnsubscribed && (
            <StatusChip tone="warning">{t('console.recipientSettings.unsubscribed')}</StatusChip>
          )}
          <CellDetail>{describeSetting(t, setting)}</CellDetail>
        </>
      ),
    },
    {
      header: t('console.fields.actions'),
      isHeaderHidden: true,
      align: 'right',
      width: 52,
      renderCell: (setting) => (
        <ActionIcon
          aria-label={t('console.recipientSettings.changeFor', { email: setting.email })}
          onClick={() => setEditedSetting(setting)}
        >
          <Icon path={mdiPencilOutline} />
        </ActionIcon>
      ),
    },
  ];

  return (
    <SectionCard title={t('console.sites.scoresGoTo')}>
      {settings.length > 0 ? (
        <PagedTable
          label={t('console.sites.scoresGoTo')}
          columns={columns}
          rows={settings}
          getRowKey={({ email }) => email}
          pageSize={PAGE_SIZE}
        />
      ) : (
        <Group gap="xs">
          <StatusChip tone="warning">{t('console.sites.recipient.none')}</StatusChip>
          <Text c="dimmed">{t('console.sites.noRecipientsNotice')}</Text>
        </Group>
      )}
      {editedSetting && (
        <RecipientDialog
          site={site}
          setting={editedSetting}
          onClose={() => setEditedSetting(null)}
        />
      )}
    </SectionCard>
  );
}
