import { ListRow } from '../../components';
import { useI18n, useInspections, useSetup } from '../../hooks';
import { joinSections, splitByIds } from './pickerRows';
import { SearchPicker } from './SearchPicker';

export function SitePicker({ onPick }: { onPick: (siteId: string) => void }) {
  const { t } = useI18n();
  const searchSites = useSetup((state) => state.searchSites);
  const recentSiteIds = useInspections((state) => state.recentSiteIds);
  return (
    <SearchPicker
      kind="site"
      searchEntries={searchSites}
      allRows={joinSections(
        splitByIds(searchSites(''), recentSiteIds),
        t('phone.newInspection.recent'),
        t('phone.newInspection.pickers.site.others'),
      )}
      onPick={onPick}
      renderEntry={(site) => (
        <ListRow icon="office-building-outline" title={site.name} onPress={() => onPick(site.id)} />
      )}
    />
  );
}
