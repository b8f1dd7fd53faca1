import type { ReactNode } from 'react';
import { StatusChip } from '../../../components/StatusChip';
import { useI18n } from '../../../hooks/useI18n';

export function ArchivableName({ archived, children }: { archived: boolean; children: ReactNode }) {
  const { t } = useI18n();
  return (
    <>
      {children} {archived && <StatusChip>{t('console.setup.archivedChip')}</StatusChip>}
    </>
  );
}
