import { type AreaAverage, formatScore } from '@tallywalk/core';
import { useState } from 'react';
import { AppText, Card, joinDetails, ShowMoreButton } from '../../components';
import { useI18n, useLocationNames } from '../../hooks';
import { FigureLine } from './FigureLine';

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
      <ShowMoreButton
        hiddenCount={areas.length - limit}
        pageSize={AREA_PAGE_SIZE}
        listTitle={t(`common.areaRankings.${kind}.title`)}
        onPress={() => setLimit(limit + AREA_PAGE_SIZE)}
      />
    </Card>
  );
}

function AreaLine({ kind, area }: { kind: RankingKind; area: AreaAverage }) {
  const { t } = useI18n();
  const { siteName, areaName } = useLocationNames(area);
  const detail =
    kind === 'lowest'
      ? t('phone.reports.inspectionCount', { count: area.inspectionCount })
      : t('common.areaRankings.skipped.average');
  return (
    <FigureLine
      name={areaName}
      detail={joinDetails(siteName, detail)}
      figure={formatScore(area.averageScore ?? 0)}
    />
  );
}
