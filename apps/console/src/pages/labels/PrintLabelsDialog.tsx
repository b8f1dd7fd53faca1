import { NativeSelect, NumberInput, Text } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import {
  getDefaultLabelSheet,
  groupAreas,
  LABEL_SHEET_NAMES,
  LABEL_SHEETS,
  MAX_CHOSEN_LABEL_COUNT,
} from '@tallywalk/core';
import { useMemo, useState } from 'react';
import { useAreas } from '../../api/areas';
import { useSetupData } from '../../api/bootstrap';
import { buildUrl } from '../../api/client';
import { SearchableMultiSelect, SearchableSelect } from '../../components/SearchableSelect';
import { FormDialog } from '../../forms/FormDialog';
import { useDownload } from '../../hooks/useDownload';
import { useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';

interface PrintLabelsDialogProps {
  /** With more than one, the user chooses the site. */
  siteIds: string[];
  /** Opens the dialog with this area chosen. */
  areaId?: string;
  onClose: () => void;
}

/** The choice is remembered, because an office keeps buying the same sheets. */
function useSheetName() {
  const defaultName = getDefaultLabelSheet(useSetupData().organisation.locale);
  const [storedName, setName] = useLocalStorage<string>({
    key: 'labelSheet',
    getInitialValueInEffect: false,
  });
  return [LABEL_SHEET_NAMES.find((name) => name === storedName) ?? defaultName, setName] as const;
}

export function PrintLabelsDialog({ siteIds, areaId, onClose }: PrintLabelsDialogProps) {
  const { t } = useI18n();
  const { getSiteName } = useNames();
  const [siteId, setSiteId] = useState(siteIds[0] ?? '');
  const siteAreas = useAreas().areasBySiteId.get(siteId);
  const groups = useMemo(
    () => groupAreas(siteAreas?.filter((area) => !area.archived) ?? []),
    [siteAreas],
  );
  const [selection, setSelection] = useState(areaId ? 'chosen' : 'all');
  const [areaIds, setAreaIds] = useState(areaId ? [areaId] : []);
  const [sheetName, setSheetName] = useSheetName();
  const [usedCount, setUsedCount] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const download = useDownload();

  const areas = groups.flatMap((group) => group.areas);
  const group = groups.find(({ groupName }) => `group:${groupName}` === selection);
  const isChoosing = selection === 'chosen';
  const labelCount = (isChoosing ? areaIds : (group?.areas ?? areas)).length;
  const sheet = LABEL_SHEETS[sheetName];
  const sheetUsedCount = Math.min(usedCount, sheet.labelCount - 1);
  const sheetCount = Math.ceil((sheetUsedCount + labelCount) / sheet.labelCount);

  function selectSite(id: string | null) {
    setSiteId(id ?? siteId);
    setSelection('all');
    setAreaIds([]);
  }

  function downloadLabels() {
    setIsSubmitted(true);
    if (labelCount === 0) return;
    const url = buildUrl(`/sites/${siteId}/labels`, {
      sheet: sheetName,
      groupName: group?.groupName,
      areaIds: isChoosing ? areaIds.join() : null,
      usedCount: sheetUsedCount,
    });
    download.mutate(url, { onSuccess: onClose });
  }

  return (
    <FormDialog
      title={t('console.doorLabels.print')}
      submitLabel={t('console.doorLabels.download')}
      isSaving={download.isPending}
      onSubmit={downloadLabels}
      onClose={onClose}
    >
      <Text>{t('console.doorLabels.purpose')}</Text>
      {siteIds.length > 1 && (
        <SearchableSelect
          label={t('console.fields.site')}
          data={siteIds.map((id) => ({ value: id, label: getSiteName(id) }))}
          value={siteId}
          onChange={selectSite}
        />
      )}
      <NativeSelect
        label={t('console.doorLabels.selection')}
        data={[
          { value: 'all', label: t('console.doorLabels.allAreas', { areaCount: areas.length }) },
          ...groups.flatMap(({ groupName, areas: { length } }) =>
            groupName ? { value: `group:${groupName}`, label: `${groupName} (${length})` } : [],
          ),
          { value: 'chosen', label: t('console.doorLabels.chosenAreas') },
        ]}
        value={selection}
        onChange={(event) => setSelection(event.currentTarget.value)}
      />
      {isChoosing && (
        <SearchableMultiSelect
          label={t('console.areas.title')}
          maxValues={MAX_CHOSEN_LABEL_COUNT}
          data={areas.map(({ id, label }) => ({ value: id, label }))}
          error={isSubmitted && labelCount === 0 && t('console.doorLabels.areaRequired')}
          value={areaIds}
          onChange={setAreaIds}
        />
      )}
      <NativeSelect
        label={t('console.doorLabels.sheet')}
        data={Object.entries(LABEL_SHEETS).map(([value, option]) => ({
          value,
          label: t(`console.doorLabels.sheets.${option.paperSize}`, {
            labelCount: option.labelCount,
            productName: option.productName,
          }),
        }))}
        value={sheetName}
        onChange={(event) => setSheetName(event.currentTarget.value)}
      />
      <NumberInput
        label={t('console.doorLabels.usedCount')}
        description={t('console.doorLabels.usedCountHint')}
        allowDecimal={false}
        allowNegative={false}
        hideControls
        max={sheet.labelCount - 1}
        clampBehavior="strict"
        placeholder="0"
        value={sheetUsedCount || ''}
        onChange={(value) => setUsedCount(Number(value))}
      />
      {labelCount > 0 && (
        <Text size="sm" c="dimmed" role="status">
          {t('console.doorLabels.summary', { count: sheetCount })}
        </Text>
      )}
    </FormDialog>
  );
}
