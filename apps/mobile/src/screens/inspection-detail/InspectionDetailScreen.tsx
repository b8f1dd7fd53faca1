import type { InspectionSummary } from '@tallywalk/core';
import { useState } from 'react';
import { Button, EmptyState, Screen } from '../../components';
import {
  useCanStartInspection,
  useHasSite,
  useI18n,
  useInspections,
  useIsCompactWindow,
  useSetup,
  useUserStores,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { useRoundNavigation } from '../rounds/useRoundNavigation';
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
  // A sync can delete the inspection while it is open.
  const [lastSiteId, setLastSiteId] = useState(summary?.siteId);
  if (summary && summary.siteId !== lastSiteId) setLastSiteId(summary.siteId);
  const isFormerSite = !useHasSite(lastSiteId) && lastSiteId !== undefined;
  const canContinueRound = useCanStartInspection() && !isFormerSite && site?.archived === false;
  const { rounds } = useUserStores();
  const runRoundAction = useRoundNavigation();

  function openNextArea({ siteId, templateId }: InspectionSummary) {
    if (rounds.getState().hasInspection(inspectionId)) {
      runRoundAction((state) => state.openNextArea());
    } else {
      const previousTemplateId = route.params.roundTemplateId ?? templateId;
      navigation.navigate('NewInspection', { siteId, previousTemplateId });
    }
  }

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
              onPress={() => openNextArea(summary)}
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
          {isFormerSite ? (
            <EmptyState illustration="clipboard" message={t('phone.access.formerSiteInspection')} />
          ) : (
            <ResultsLoader inspectionId={inspectionId} />
          )}
        </>
      )}
    </Screen>
  );
}
