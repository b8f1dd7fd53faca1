import { ListRow } from '../../components';
import { useInspections, useSetup } from '../../hooks';
import { SearchPicker } from './SearchPicker';

export function SitePicker({ onPick }: { onPick: (siteId: string) => void }) {
  const searchSites = useSetup((state) => state.searchSites);
  const recentSiteIds = useInspections((state) => state.recentSiteIds);
  return (
    <SearchPicker
      kind="site"
      searchEntries={searchSites}
      recentIds={recentSiteIds}
      onPick={onPick}
      renderEntry={(site) => (
        <ListRow icon="office-building-outline" title={site.name} onPress={() => onPick(site.id)} />
      )}
    />
  );
}
