import { useState } from 'react';
import { AppText, Card, joinDetails, ShowMoreButton } from '../../components';
import { useI18n, useSetup } from '../../hooks';
import type { ReasonReport } from '../../store/reportsState';
import { FigureLine } from './FigureLine';

const REASON_PAGE_SIZE = 5;

export function ReasonsCard({ counts, uncountedInspectionCount }: ReasonReport) {
  const { t, formatNumber } = useI18n();
  const templateById = useSetup((state) => state.templateById);
  const [limit, setLimit] = useState(REASON_PAGE_SIZE);
  return (
    <Card>
      {counts.slice(0, limit).map(({ key, templateId, label, reason, count }) => (
        <FigureLine
          key={key}
          name={reason}
          detail={joinDetails(label, templateById.get(templateId)?.name)}
          figure={formatNumber(count)}
        />
      ))}
      <ShowMoreButton
        hiddenCount={counts.length - limit}
        pageSize={REASON_PAGE_SIZE}
        onPress={() => setLimit(limit + REASON_PAGE_SIZE)}
      />
      {uncountedInspectionCount > 0 && (
        <AppText variant="caption">
          {t('phone.reports.uncountedReasons', { count: uncountedInspectionCount })}
        </AppText>
      )}
    </Card>
  );
}
