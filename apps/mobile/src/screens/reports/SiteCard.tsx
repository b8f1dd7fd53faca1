import {
  type AreaReport,
  type CoverageMetrics,
  describeCoverage,
  describeInspectedAreas,
  labelAreaReports,
  type SiteReport,
} from '@tallywalk/core';
import keyBy from 'lodash/keyBy.js';
import { Fragment } from 'react';
import { View } from 'react-native';
import {
  Card,
  Chip,
  Icon,
  joinDetails,
  ListRow,
  ShowMoreButton,
  Touchable,
} from '../../components';
import { useI18n, useSetup } from '../../hooks';
import { useStyles } from './reportsStyles';
import { ScoreBar, type ScoreBarProps } from './ScoreBar';

const INITIAL_AREA_COUNT = 5;
const AREA_PAGE_SIZE = 25;

interface SiteCardProps {
  site: SiteReport;
  /** Absent for a site with no schedule. */
  coverage: CoverageMetrics | undefined;
  /** The phone holds every inspection of the report's days. */
  isComplete: boolean;
  isInitiallyExpanded: boolean;
  /** Held by the screen, because the list recycles this card. A key names a site or one of its groups. */
  areaLimitByKey: Readonly<Record<string, number>>;
  onAreaLimitChange: (key: string, areaLimit: number) => void;
}

interface AreaLimitProps {
  /** How many areas to show; 0 is collapsed. */
  areaLimit: number;
  onChange: (areaLimit: number) => void;
}

/** Lists a site's groups in walking order, or without groups its areas from the lowest score up. */
export function SiteCard({
  site,
  coverage,
  isComplete,
  isInitiallyExpanded,
  areaLimitByKey,
  onAreaLimitChange,
}: SiteCardProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const areaById = useSetup((state) => state.areaById);
  const coverageText = coverage && describeCoverage(t, coverage);
  if (site.inspectionCount === 0) {
    return (
      <ListRow
        title={site.name}
        subtitle={coverageText ?? undefined}
        trailing={
          isComplete ? (
            <Chip tone="warning" label={t('phone.reports.notInspected')} />
          ) : (
            <Chip tone="neutral" label={t('phone.reports.noneOnPhone')} />
          )
        }
      />
    );
  }

  const getLimitProps = (key: string, defaultLimit = 0): AreaLimitProps => ({
    areaLimit: areaLimitByKey[key] ?? defaultLimit,
    onChange: (areaLimit) => onAreaLimitChange(key, areaLimit),
  });
  const siteLimitProps = getLimitProps(site.siteId, isInitiallyExpanded ? INITIAL_AREA_COUNT : 0);

  function renderAreas() {
    const areas = labelAreaReports(site.areas, areaById);
    if (site.groups.length === 0) return <AreaList areas={areas} {...siteLimitProps} />;
    const reportByAreaId = keyBy(areas, 'areaId');
    return (
      <View style={styles.areas}>
        {site.groups.map(({ groupName, areaIds, ...metrics }) => {
          const key = `${site.siteId}/${groupName ?? ''}`;
          const name = groupName ?? t('phone.newInspection.pickers.area.others');
          return (
            <Fragment key={key}>
              <ExpandButton metrics={{ ...metrics, name }} {...getLimitProps(key)} />
              <AreaList
                areas={areaIds.flatMap((id) => reportByAreaId[id] ?? [])}
                {...getLimitProps(key)}
              />
            </Fragment>
          );
        })}
      </View>
    );
  }

  return (
    <Card>
      <ExpandButton
        metrics={site}
        note={joinDetails(describeInspectedAreas(t, site), coverageText)}
        {...siteLimitProps}
      />
      {siteLimitProps.areaLimit > 0 && renderAreas()}
    </Card>
  );
}

function ExpandButton({
  metrics,
  note,
  areaLimit,
  onChange,
}: AreaLimitProps & Pick<ScoreBarProps, 'metrics' | 'note'>) {
  const styles = useStyles();
  const isExpanded = areaLimit > 0;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onChange(isExpanded ? 0 : INITIAL_AREA_COUNT)}
      style={styles.siteButton}
    >
      <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
      <ScoreBar metrics={metrics} nameVariant="label" note={note} />
    </Touchable>
  );
}

function AreaList({ areas, areaLimit, onChange }: AreaLimitProps & { areas: AreaReport[] }) {
  const styles = useStyles();
  if (areaLimit === 0) return null;
  return (
    <>
      <View style={styles.areas}>
        {areas.slice(0, areaLimit).map((area) => (
          <ScoreBar key={area.areaId} metrics={area} nameVariant="body" />
        ))}
      </View>
      <ShowMoreButton
        hiddenCount={areas.length - areaLimit}
        pageSize={AREA_PAGE_SIZE}
        onPress={() => onChange(areaLimit + AREA_PAGE_SIZE)}
      />
    </>
  );
}
