import type { EmailStatus, Inspection } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Card, Chip, type ChipProps } from '../../components';
import { DETAIL_STRINGS } from '../../constants/strings/inspectionDetail';
import { INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { useStyles } from './inspectionDetailStyles';

const CHIP_BY_STATUS: Record<EmailStatus, Omit<ChipProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function RecipientsCard({ recipients }: Pick<Inspection, 'recipients'>) {
  const styles = useStyles();
  return (
    <Card>
      {recipients.length === 0 && (
        <AppText color="mutedText">{INSPECTION_STRINGS.noRecipients}</AppText>
      )}
      {recipients.map(({ email, status }) => (
        <View key={email} accessible style={styles.labelledChip}>
          <AppText style={styles.label}>{email}</AppText>
          <Chip {...CHIP_BY_STATUS[status]} label={DETAIL_STRINGS.emailStatuses[status]} />
        </View>
      ))}
      {recipients.some(({ status }) => status === 'failed') && (
        <AppText variant="caption">{DETAIL_STRINGS.emailFailedHint}</AppText>
      )}
    </Card>
  );
}
