import type { DueWork } from '@tallywalk/core';
import { AppText } from '../../components';
import { useI18n, useSetup, useSync } from '../../hooks';
import { DueRow } from '../rounds/DueRow';
import { HomeSection } from './HomeSection';

/** Hidden while none of the user's sites has a schedule. */
export function DueSection({ dueWork }: { dueWork: readonly DueWork[] }) {
  const { t } = useI18n();
  const hasSchedules = useSetup((state) =>
    [...state.scheduleById.values()].some(
      ({ archived, siteIds }) => !archived && siteIds.length > 0,
    ),
  );
  const isDownloadComplete = useSync((state) => state.isDownloadComplete);
  return (
    <>
      <HomeSection
        title={t('phone.due.title')}
        entries={dueWork}
        renderRow={(work) => <DueRow key={`${work.schedule.id}/${work.siteId}`} work={work} />}
        emptyState={
          hasSchedules && <AppText color="mutedText">{t('phone.due.nothingDue')}</AppText>
        }
      />
      {dueWork.length > 0 && !isDownloadComplete && (
        <AppText variant="caption">{t('phone.due.notDownloaded')}</AppText>
      )}
    </>
  );
}
