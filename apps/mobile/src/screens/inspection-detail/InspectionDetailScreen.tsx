import { Button, Screen } from '../../components';
import { DETAIL_STRINGS } from '../../constants/strings/inspectionDetail';
import { useCanStartInspection, useInspections, useIsCompactWindow, useSetup } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { InspectionReport } from './InspectionReport';
import { ResultsLoader } from './ResultsLoader';
import { SummaryCard } from './SummaryCard';

export function InspectionDetailScreen({ navigation, route }: ScreenProps<'InspectionDetail'>) {
  const { inspectionId } = route.params;
  const isCompact = useIsCompactWindow();
  const inspection = useInspections((state) => state.getInspection(inspectionId));
  const summary = useInspections((state) => state.getSummary(inspectionId));
  const site = useSetup((state) => summary && state.siteById.get(summary.siteId));
  const canContinueRound = useCanStartInspection() && site?.archived === false;

  return (
    <Screen
      title={DETAIL_STRINGS.title}
      isScrollable={!inspection}
      actions={
        <>
          <Button
            variant="outlined"
            label={DETAIL_STRINGS.home}
            onPress={() => navigation.popTo('Home')}
          />
          {summary && canContinueRound && (
            <Button
              trailingIcon={isCompact ? undefined : 'arrow-right'}
              label={DETAIL_STRINGS.nextArea}
              onPress={() =>
                navigation.navigate('NewInspection', {
                  siteId: summary.siteId,
                  previousTemplateId: summary.templateId,
                })
              }
            />
          )}
        </>
      }
    >
      {inspection ? (
        <InspectionReport inspection={inspection} />
      ) : (
        <>
          {summary && <SummaryCard inspection={summary} />}
          <ResultsLoader inspectionId={inspectionId} />
        </>
      )}
    </Screen>
  );
}
