import type { EmailStatus, Inspection } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Card, Chip, type ChipProps } from '../../components';
import { useHasSite, useI18n, useSetup } from '../../hooks';
import { useStyles } from './inspectionDetailStyles';

const CHIP_BY_STATE: Record<EmailStatus | 'retrying', Omit<ChipProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  retrying: { tone: 'warning', icon: 'sync' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function RecipientsCard({ inspection }: { inspection: Inspection }) {
  const { t } = useI18n();
  const styles = useStyles();
  const { recipients, siteId, isScoreWithheld, isInternal } = inspection;
  const unsentText = isScoreWithheld
    ? t('phone.inspectionDetail.withheld')
    : t('phone.inspectionDetail.notEmailed');
  const siteEmails = useSetup((state) => state.siteById.get(siteId)?.recipientEmails);
  if (!useHasSite(siteId) || isInternal) {
    return (
      <Card>
        <AppText color="mutedText">
          {isInternal ? t('common.internalUse.notice') : t('phone.access.formerSiteDraft')}
        </AppText>
      </Card>
    );
  }
  return (
    <Card>
      {recipients.length === 0 && (
        <AppText color="mutedText">
          {siteEmails?.length ? unsentText : t('phone.inspections.noRecipients')}
        </AppText>
      )}
      {recipients.map(({ email, status, willRetry, isInSummary }) => {
        const state = willRetry ? 'retrying' : status;
        return (
          <View key={email} accessible style={styles.recipient}>
            <AppText style={styles.recipientEmail}>{email}</AppText>
            <Chip
              {...CHIP_BY_STATE[state]}
              label={
                isInSummary
                  ? t(`common.dailySummary.statuses.${state}`)
                  : t(`phone.inspectionDetail.emailStatuses.${state}`)
              }
            />
          </View>
        );
      })}
      {recipients.some(({ status, isInSummary }) => status === 'failed' && !isInSummary) && (
        <AppText variant="caption">{t('phone.inspectionDetail.emailFailedHint')}</AppText>
      )}
    </Card>
  );
}
