import { useIsFocused } from '@react-navigation/native';
import { type Area, getAreaLabel, hasSite } from '@tallywalk/core';
import takeRightWhile from 'lodash/takeRightWhile.js';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { EmptyState, Screen, useSnackbar } from '../../components';
import { useCanStartInspection, useI18n, useSetup, useToday, useUserStores } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { listRunRoutes } from '../../navigation/stackActions';
import { chooseLabelTemplateId } from '../../store/labelTemplate';
import { UnknownLabel } from './UnknownLabel';

/** Replaces itself with the area's inspection or fault form, or returns to its open draft. */
export function LabelScreen({ navigation, route }: ScreenProps<'Label'>) {
  const { t } = useI18n();
  const { labelToken } = route.params;
  const stores = useUserStores();
  const today = useToday();
  const isFocused = useIsFocused();
  const showSnackbar = useSnackbar();
  const canStartInspection = useCanStartInspection();
  const { areaById, siteById, currentUser } = useSetup((state) => state);
  const area = useMemo(
    () =>
      [...areaById.values()].find(
        (entry) => entry.labelToken === labelToken && hasSite(currentUser, entry.siteId),
      ),
    [areaById, labelToken, currentUser],
  );
  const isInUse = area?.archived === false && siteById.get(area.siteId)?.archived === false;

  const openArea = useEffectEvent((labelArea: Area) => {
    const location = { siteId: labelArea.siteId, areaId: labelArea.id };
    if (!canStartInspection) return navigation.replace('WorkOrderForm', { areaId: labelArea.id });
    const { draftById, startDraft } = stores.drafts.getState();
    const { routes } = navigation.getState();
    const openRun = listRunRoutes({ routes }).find(
      ({ draftId }) => draftById.get(draftId)?.areaId === labelArea.id,
    );
    if (openRun) {
      const upperRoutes = takeRightWhile(routes, ({ key }) => key !== openRun.key);
      const hasOpenForm = upperRoutes.some(({ name }) => name === 'WorkOrderForm');
      if (!hasOpenForm) return navigation.pop(upperRoutes.length);
      showSnackbar({ message: t('phone.labels.alreadyOpen') });
      return navigation.goBack();
    }
    const templateId = chooseLabelTemplateId(stores, labelArea, today);
    const result = templateId ? startDraft({ ...location, templateId }) : null;
    // The template picker reports why a draft cannot be started.
    if (!result?.ok) return navigation.replace('NewInspection', location);
    navigation.replace('InspectionRun', { draftId: result.draftId, isStale: result.isStale });
  });

  useEffect(() => {
    if (isInUse && isFocused && navigation.isFocused()) openArea(area);
  }, [area, isInUse, isFocused, navigation]);

  return (
    <Screen title={t('phone.labels.title')}>
      {!area && <UnknownLabel {...route.params} />}
      {area && !isInUse && (
        <EmptyState
          illustration="search"
          message={t('phone.labels.problems.archived', { areaName: getAreaLabel(area) })}
        />
      )}
    </Screen>
  );
}
