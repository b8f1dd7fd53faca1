import { Alert, Button, NativeSelect, Stack } from '@mantine/core';
import { LIMITS } from '@tallywalk/core';
import { findRepeatedHeading, TEXT_ENCODINGS } from '@tallywalk/core/importing';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';
import { LayoutFields } from './LayoutFields';
import { PreviewWarning } from './PreviewCard';
import { getSourceName } from './SourceCard';
import type { SheetReading } from './useSheetReading';
import type { Source, SourceReader } from './useSourceReader';

interface SheetCardProps {
  source: Source;
  reader: SourceReader;
  reading: SheetReading;
  onSheetChange: (sheetIndex: number) => void;
}

/** Shows how a file is read: its encoding, sheet, header row and columns. */
export function SheetCard({ source, reader, reading, onSheetChange }: SheetCardProps) {
  const { t } = useI18n();
  const { kind, content, sheets, encoding, hasEncodingErrors } = source;
  const offersEncodings =
    typeof content !== 'string' && (hasEncodingErrors || encoding !== undefined);
  const repeatedHeading = findRepeatedHeading(reading.sheet, reading.layout);

  return (
    <SectionCard
      title={getSourceName(t, source)}
      description={t('console.importing.layout.description')}
      actions={
        <Button variant="outline" onClick={reader.clearSource}>
          {t('console.importing.source.change')}
        </Button>
      }
    >
      <Stack gap="xs">
        {offersEncodings && hasEncodingErrors && (
          <PreviewWarning>{t('console.importing.layout.encodingErrors')}</PreviewWarning>
        )}
        {repeatedHeading && (
          <PreviewWarning>
            {t('common.importing.repeatedHeading', { column: repeatedHeading })}
          </PreviewWarning>
        )}
        {reading.isOverLimit && (
          <Alert color="red" p="sm">
            {t('console.importing.layout.tooManyRows', { maxCount: LIMITS.importRowCount })}
          </Alert>
        )}
        <LayoutFields key={reading.sheet.name} reading={reading}>
          {offersEncodings && (
            <NativeSelect
              label={t('console.importing.layout.encoding')}
              data={TEXT_ENCODINGS.map((value) => ({
                value,
                label: t(`console.importing.layout.encodings.${value}`),
              }))}
              value={(reader.pendingRequest ?? source).encoding ?? TEXT_ENCODINGS[0]}
              onChange={(event) =>
                reader.readSource({
                  kind,
                  content,
                  encoding: TEXT_ENCODINGS[event.currentTarget.selectedIndex],
                })
              }
            />
          )}
          {sheets.length > 1 && (
            <NativeSelect
              label={t('console.importing.layout.sheet')}
              data={sheets.map(({ name }, index) => ({
                value: String(index),
                label: t('console.importing.layout.sheetOption', {
                  name,
                  position: index + 1,
                  total: sheets.length,
                }),
              }))}
              value={sheets.indexOf(reading.sheet)}
              onChange={(event) => onSheetChange(event.currentTarget.selectedIndex)}
            />
          )}
        </LayoutFields>
      </Stack>
    </SectionCard>
  );
}
