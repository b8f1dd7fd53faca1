import { chooseNextTemplate } from '@tallywalk/core';
import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import { joinDetails, ListRow } from '../../components';
import { useI18n, useInspections, useSetup } from '../../hooks';
import { joinSections, splitByIds } from './pickerRows';
import { SearchPicker } from './SearchPicker';

interface TemplatePickerProps {
  areaId: string;
  onPick: (templateId: string) => void;
}

/** Lists the templates for the area's type first, and those for other types last. */
export function TemplatePicker({ areaId, onPick }: TemplatePickerProps) {
  const { t } = useI18n();
  const searchTemplates = useSetup((state) => state.searchTemplates);
  const getRecentTemplateIds = useInspections((state) => state.getRecentTemplateIds);
  const typeName = useSetup((state) => state.areaById.get(areaId)?.typeName ?? null);
  const templates = searchTemplates('');
  const recentIds = getRecentTemplateIds(areaId);
  const { candidates, typedTemplates } = chooseNextTemplate(templates, { typeName }, null);
  const [firstHeading, firstTemplates] =
    typeName && typedTemplates.length > 0
      ? [
          t('phone.newInspection.forAreaType', { typeName }),
          splitByIds(typedTemplates, recentIds).flat(),
        ]
      : [t('phone.newInspection.recent'), splitByIds(candidates, recentIds)[0]];
  const otherTemplates = difference(union(candidates, templates), firstTemplates);
  return (
    <SearchPicker
      kind="template"
      searchEntries={searchTemplates}
      allRows={joinSections(
        [firstTemplates, otherTemplates],
        firstHeading,
        t('phone.newInspection.pickers.template.others'),
      )}
      onPick={onPick}
      renderEntry={(template) => (
        <ListRow
          icon="clipboard-text-outline"
          title={template.name}
          subtitle={joinDetails(
            template.isInternal && t('common.internalUse.label'),
            t('phone.newInspection.itemCount', { count: template.items.length }),
            t('phone.inspections.passMark', { passThreshold: template.passThreshold }),
          )}
          onPress={() => onPick(template.id)}
        />
      )}
    />
  );
}
