import { Keyboard } from 'react-native';
import { EmptyState, Screen } from '../../components';
import { useI18n, useLocationNames, useRoundStep, useSetup } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { AreaRow } from '../new-inspection/AreaPicker';
import { createSection } from '../new-inspection/pickerRows';
import { SearchPicker } from '../new-inspection/SearchPicker';
import { useRoundNavigation } from './useRoundNavigation';

export function RoundAreasScreen({ route: { params: target } }: ScreenProps<'RoundAreas'>) {
  const { t } = useI18n();
  const runRoundAction = useRoundNavigation();
  const { siteName } = useLocationNames(target);
  const searchAreas = useSetup((state) => state.searchAreas);
  const { nextAreas = [], skippedAreas = [], otherAreas = [] } = useRoundStep(target) ?? {};
  const areaIds = new Set([...nextAreas, ...skippedAreas, ...otherAreas].map(({ id }) => id));

  function chooseArea(areaId: string) {
    Keyboard.dismiss();
    runRoundAction((state) => state.chooseArea(areaId));
  }

  return (
    <Screen title={t('phone.rounds.chooseAnother')} subtitle={siteName} isScrollable={false}>
      {areaIds.size > 0 ? (
        <SearchPicker
          kind="area"
          searchEntries={(query) =>
            searchAreas(target.siteId, query).filter(({ id }) => areaIds.has(id))
          }
          allRows={[
            ...createSection(t('phone.rounds.sections.skipped'), skippedAreas),
            ...createSection(t('phone.rounds.sections.next'), nextAreas),
            ...createSection(t('phone.rounds.sections.other'), otherAreas),
          ]}
          onPick={chooseArea}
          renderEntry={(area) => (
            <AreaRow area={area} roundTemplateId={undefined} onPick={chooseArea} />
          )}
        />
      ) : (
        <EmptyState illustration="clipboard" message={t('phone.rounds.noOtherArea')} />
      )}
    </Screen>
  );
}
