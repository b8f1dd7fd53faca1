import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, joinDetails } from '../../components';
import { useI18n, useSetup } from '../../hooks';
import type { ReasonReport } from '../../store/reportsState';
import { useStyles } from './reportsStyles';

const REASON_PAGE_SIZE = 5;

export function ReasonsCard({ counts, uncountedInspectionCount }: ReasonReport) {
  const { t, formatNumber } = useI18n();
  const styles = useStyles();
  const templateById = useSetup((state) => state.templateById);
  const [limit, setLimit] = useState(REASON_PAGE_SIZE);
  const hiddenCount = counts.length - limit;
  return (
    <Card>
      {counts.slice(0, limit).map(({ key, templateId, label, reason, count }) => (
        <View key={key} accessible style={styles.scoreLine}>
          <View style={styles.scoreName}>
            <AppText variant="label">{reason}</AppText>
            <AppText variant="caption">
              {joinDetails(label, templateById.get(templateId)?.name)}
            </AppText>
          </View>
          <AppText variant="heading">{formatNumber(count)}</AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('phone.actions.showMore', { count: Math.min(hiddenCount, REASON_PAGE_SIZE) })}
          onPress={() => setLimit(limit + REASON_PAGE_SIZE)}
        />
      )}
      {uncountedInspectionCount > 0 && (
        <AppText variant="caption">
          {t('phone.reports.uncountedReasons', { count: uncountedInspectionCount })}
        </AppText>
      )}
    </Card>
  );
}
