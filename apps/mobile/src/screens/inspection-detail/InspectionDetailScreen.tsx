import { Button, Screen } from '../../components';
import {
  useCanStartInspection,
  useI18n,
  useInspections,
  useIsCompactWindow,
  useSetup,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { InspectionReport } from './InspectionReport';
import { ResultsLoader } from './ResultsLoader';
import { SummaryCard } from './SummaryCard';

export function InspectionDetailScreen({ navigation, route }: ScreenProps<'InspectionDetail'>) {
  const { t } = useI18n();
  const { inspectionId } = route.params;
  const isCompact = useIsCompactWindow();
  const inspection = useInspections((state) => state.getInspection(inspectionId));
  const summary = useInspections((state) => state.getSummary(inspectionId));
  const site = useSetup((state) => summary && state.siteById.get(summary.siteId));
  const canContinueRound = useCanStartInspection() && site?.archived === false;

  return (
    <Screen
      title={t('phone.inspectionDetail.title')}
      isScrollable={!inspection}
      actions={
        <>
          <Button
            variant="outlined"
            label={t('phone.inspectionDetail.home')}
            onPress={() => navigation.popTo('Home')}
          />
          {summary && canContinueRound && (
            <Button
              trailingIcon={isCompact ? undefined : 'arrow-right'}
              label={t('phone.inspectionDetail.nextArea')}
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
