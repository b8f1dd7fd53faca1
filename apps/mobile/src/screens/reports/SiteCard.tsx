import {
  formatScore,
  labelAreaReports,
  type ReportMetrics,
  type SiteReport,
} from '@tallywalk/core';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Chip,
  Icon,
  ListRow,
  ProgressBar,
  Touchable,
} from '../../components';
import { useI18n, useIsCompactWindow, useSetup } from '../../hooks';
import type { TextVariant } from '../../theme';
import { useStyles } from './reportsStyles';

export const INITIAL_AREA_COUNT = 5;
const AREA_PAGE_SIZE = 25;

interface SiteCardProps {
  site: SiteReport;
  /** The phone holds every inspection of the report's days. */
  isComplete: boolean;
  /** How many of the worst areas to show; 0 is collapsed. */
  areaLimit: number;
  onAreaLimitChange: (areaLimit: number) => void;
}

export function SiteCard({ site, isComplete, areaLimit, onAreaLimitChange }: SiteCardProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const areaById = useSetup((state) => state.areaById);
  if (site.inspectionCount === 0) {
    return (
      <ListRow
        title={site.name}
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
  const isExpanded = areaLimit > 0;
  const hiddenAreaCount = site.areas.length - areaLimit;
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => onAreaLimitChange(isExpanded ? 0 : INITIAL_AREA_COUNT)}
        style={styles.siteButton}
      >
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} />
        <ScoreBar metrics={site} nameVariant="label" />
      </Touchable>
      {isExpanded && (
        <View style={styles.areas}>
          {labelAreaReports(site.areas, areaById)
            .slice(0, areaLimit)
            .map((area) => (
              <ScoreBar key={area.areaId} metrics={area} nameVariant="body" />
            ))}
        </View>
      )}
      {isExpanded && hiddenAreaCount > 0 && (
        <Button
          variant="text"
          label={t('phone.actions.showMore', { count: Math.min(hiddenAreaCount, AREA_PAGE_SIZE) })}
          onPress={() => onAreaLimitChange(areaLimit + AREA_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

interface ScoreBarProps {
  metrics: ReportMetrics & { name: string };
  nameVariant: TextVariant;
}

function ScoreBar({ metrics, nameVariant }: ScoreBarProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const isCompact = useIsCompactWindow();
  const averageScore = metrics.averageScore ?? 0;
  return (
    <View style={styles.scoreBar}>
      <View style={styles.scoreLine}>
        <AppText
          variant={nameVariant}
          style={isCompact ? styles.stackedScoreName : styles.scoreName}
        >
          {metrics.name}
        </AppText>
        <AppText variant="caption">
          {t('phone.reports.inspectionCount', { count: metrics.inspectionCount })}
        </AppText>
        <AppText variant="heading">{formatScore(averageScore)}</AppText>
      </View>
      <ProgressBar fraction={averageScore / 100} />
    </View>
  );
}
