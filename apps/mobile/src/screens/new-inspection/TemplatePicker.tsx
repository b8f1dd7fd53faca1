import { joinDetails, ListRow } from '../../components';
import { useI18n, useInspections, useSetup } from '../../hooks';
import { SearchPicker } from './SearchPicker';

interface TemplatePickerProps {
  areaId: string;
  onPick: (templateId: string) => void;
}

export function TemplatePicker({ areaId, onPick }: TemplatePickerProps) {
  const { t } = useI18n();
  const searchTemplates = useSetup((state) => state.searchTemplates);
  const getRecentTemplateIds = useInspections((state) => state.getRecentTemplateIds);
  return (
    <SearchPicker
      kind="template"
      searchEntries={searchTemplates}
      recentIds={getRecentTemplateIds(areaId)}
      onPick={onPick}
      renderEntry={(template) => (
        <ListRow
          icon="clipboard-text-outline"
          title={template.name}
          subtitle={joinDetails(
            t('phone.newInspection.itemCount', { count: template.items.length }),
            t('phone.inspections.passMark', { passThreshold: template.passThreshold }),
          )}
          onPress={() => onPick(template.id)}
        />
      )}
    />
  );
}
