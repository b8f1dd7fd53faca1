import { formatCount } from '@tallywalk/core';
import { ListRow } from '../../components';
import { joinDetails } from '../../constants/strings/common';
import { INSPECTION_STRINGS } from '../../constants/strings/inspections';
import { useInspections, useSetup } from '../../hooks';
import { SearchPicker } from './SearchPicker';

interface TemplatePickerProps {
  areaId: string;
  onPick: (templateId: string) => void;
}

export function TemplatePicker({ areaId, onPick }: TemplatePickerProps) {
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
            formatCount(template.items.length, 'item'),
            INSPECTION_STRINGS.formatPassMark(template.passThreshold),
          )}
          onPress={() => onPick(template.id)}
        />
      )}
    />
  );
}
