import {
  evaluateInspection,
  formatProgress,
  type Inspection,
  type InspectionSummary,
} from '@tallywalk/core';
import { View } from 'react-native';
import {
  AppText,
  BandChip,
  Card,
  ChipRow,
  Icon,
  joinDetails,
  Notice,
  SyncStateChip,
  type IconName,
} from '../../components';
import {
  useCurrentTime,
  useI18n,
  useIsCompactWindow,
  useLocationNames,
  useRecordSyncState,
  useSetup,
} from '../../hooks';
import { useStyles } from './inspectionDetailStyles';
import { ScoreRing } from './ScoreRing';

export function SummaryCard({ inspection }: { inspection: InspectionSummary | Inspection }) {
  const { t, formatRelativeTime } = useI18n();
  const styles = useStyles();
  const { nowMs } = useCurrentTime();
  const { siteName, areaName } = useLocationNames(inspection);
  const templateName = useSetup((state) => state.templateById.get(inspection.templateId)?.name);
  const inspectorName = useSetup((state) => state.getUserLabels(t).get(inspection.inspectorId));
  const syncState = useRecordSyncState(inspection.id);
  const submittedAt = formatRelativeTime(inspection.submittedAt, nowMs);
  const isCompact = useIsCompactWindow();
  const chips = (
    <ChipRow>
      <BandChip {...inspection} />
      <SyncStateChip state={syncState} />
    </ChipRow>
  );

  return (
    <Card>
      <View style={styles.summary}>
        <ScoreRing {...inspection} />
        <View style={styles.summaryText}>
          <View>
            <AppText role="heading" aria-level={2} variant="heading">
              {areaName}
            </AppText>
            <AppText variant="caption">{siteName}</AppText>
          </View>
          {!isCompact && chips}
        </View>
      </View>
      {isCompact && chips}
      <VoidNotice {...inspection} />
      <View style={styles.details}>
        <DetailLine icon="account-outline" text={joinDetails(inspectorName, submittedAt)} />
        {templateName && <DetailLine icon="clipboard-text-outline" text={templateName} />}
        {'results' in inspection && (
          <DetailLine
            icon="format-list-checks"
            text={joinDetails(
              formatProgress(
                { t },
                evaluateInspection(inspection, inspection.results).answeredCount,
                inspection.items.length,
              ),
              t('phone.inspections.passMark', { passThreshold: inspection.passThreshold }),
            )}
          />
        )}
      </View>
    </Card>
  );
}

function VoidNotice({ voidedAt, voidedById = '', voidReason }: InspectionSummary) {
  const { t, formatDateTime } = useI18n();
  const name = useSetup((state) => state.getUserLabels(t).get(voidedById) ?? '');
  if (!voidedAt) return null;
  return (
    <Notice
      tone="warning"
      title={t('common.voiding.byline', { name, time: formatDateTime(voidedAt) })}
      message={`${t('common.voiding.reason', { reason: voidReason ?? '' })}\n${t('common.voiding.effect')}`}
    />
  );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={18} />
      <AppText variant="caption" color="text" style={styles.detailText}>
        {text}
      </AppText>
    </View>
  );
}
