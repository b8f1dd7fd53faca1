import { type AreaAverage, formatScore } from '@tallywalk/core';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Button, Card, joinDetails } from '../../components';
import { useI18n, useLocationNames } from '../../hooks';
import { useStyles } from './reportsStyles';

const INITIAL_AREA_COUNT = 3;
const AREA_PAGE_SIZE = 10;

export type RankingKind = 'lowest' | 'skipped';

export function AreaRankingCard({
  kind,
  areas,
}: {
  kind: RankingKind;
  areas: readonly AreaAverage[];
}) {
  const { t } = useI18n();
  const [limit, setLimit] = useState(INITIAL_AREA_COUNT);
  const showMoreLabel = t('phone.actions.showMore', {
    count: Math.min(areas.length - limit, AREA_PAGE_SIZE),
  });
  return (
    <Card>
      <AppText variant="caption">
        {kind === 'lowest'
          ? t('common.areaRankings.lowest.description')
          : t('common.areaRankings.skipped.description', { count: areas.length })}
      </AppText>
      {areas.slice(0, limit).map((area) => (
        <AreaLine key={area.areaId} kind={kind} area={area} />
      ))}
      {areas.length > limit && (
        <Button
          variant="text"
          label={showMoreLabel}
          accessibilityLabel={`${showMoreLabel}: ${t(`common.areaRankings.${kind}.title`)}`}
          onPress={() => setLimit(limit + AREA_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

function AreaLine({ kind, area }: { kind: RankingKind; area: AreaAverage }) {
  const { t } = useI18n();
  const styles = useStyles();
  const { siteName, areaName } = useLocationNames(area);
  const detail =
    kind === 'lowest'
      ? t('phone.reports.inspectionCount', { count: area.inspectionCount })
      : t('common.areaRankings.skipped.average');
  return (
    <View accessible style={styles.scoreLine}>
      <View style={styles.scoreName}>
        <AppText variant="label">{areaName}</AppText>
        <AppText variant="caption">{joinDetails(siteName, detail)}</AppText>
      </View>
      <AppText variant="heading">{formatScore(area.averageScore ?? 0)}</AppText>
    </View>
  );
}
