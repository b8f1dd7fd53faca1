import type { EmailStatus, Inspection } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Card, Chip, type ChipProps } from '../../components';
import { DETAIL_STRINGS } from '../../constants/strings/inspectionDetail';
import { INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { useSetup } from '../../hooks';
import { useStyles } from './inspectionDetailStyles';

const CHIP_BY_STATE: Record<EmailStatus | 'retrying', Omit<ChipProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  retrying: { tone: 'warning', icon: 'sync' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function RecipientsCard({ inspection }: { inspection: Inspection }) {
  const styles = useStyles();
  const { recipients, siteId, isScoreWithheld } = inspection;
  const unsentText = isScoreWithheld ? DETAIL_STRINGS.withheld : DETAIL_STRINGS.notEmailed;
  const siteEmails = useSetup((state) => state.siteById.get(siteId)?.recipientEmails);
  return (
    <Card>
      {recipients.length === 0 && (
        <AppText color="mutedText">
          {siteEmails?.length ? unsentText : INSPECTION_STRINGS.noRecipients}
        </AppText>
      )}
      {recipients.map(({ email, status, willRetry }) => {
        const state = willRetry ? 'retrying' : status;
        return (
          <View key={email} accessible style={styles.labelledChip}>
            <AppText style={styles.label}>{email}</AppText>
            <Chip {...CHIP_BY_STATE[state]} label={DETAIL_STRINGS.emailStatuses[state]} />
          </View>
        );
      })}
      {recipients.some(({ status }) => status === 'failed') && (
        <AppText variant="caption">{DETAIL_STRINGS.emailFailedHint}</AppText>
      )}
    </Card>
  );
}
