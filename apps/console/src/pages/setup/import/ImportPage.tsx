import { LIMITS, truncateText } from '@tallywalk/core';
import { type ImportKind, proposeSheetIndex, type Sheet } from '@tallywalk/core/importing';
import { useQueryClient } from '@tanstack/react-query';
import upperFirst from 'lodash/upperFirst.js';
import { type ComponentType, useEffect, useState } from 'react';
import { SETUP_QUERY_FILTER } from '../../../api/bootstrap';
import { PageHeader } from '../../../components/PageHeader';
import { useUnsavedChanges } from '../../../forms/useUnsavedChanges';
import { useI18n } from '../../../hooks/useI18n';
import type { PreviewProps } from './PreviewCard';
import { RunReport } from './RunReport';
import { SheetCard } from './SheetCard';
import { SourceCard } from './SourceCard';
import { useImportRun } from './useImportRun';
import { useSheetReading } from './useSheetReading';
import { type Source, type SourceReader, useSourceReader } from './useSourceReader';

const EMPTY_SHEET: Sheet = { name: '', rows: [] };
const DEFAULT_SHEET_NAME = /^(?:(?:sheet|hoja) ?\d*)?$/i;

interface ImportPageProps {
  kind: ImportKind;
  listPath: string;
  /** Suggested for a sheet that has no site column. */
  siteName?: string;
  Preview: ComponentType<PreviewProps>;
}

function suggestTemplateName({ content }: Source, sheet: Sheet): string {
  const fileName =
    typeof content === 'string'
      ? ''
      : content.name.replace(/\.\w+$/, '').replace(/(?<! )[-_]+/g, ' ');
  return truncateText(
    upperFirst(DEFAULT_SHEET_NAME.test(sheet.name) ? fileName : sheet.name),
    LIMITS.nameLength,
  );
}

function SourceImport({
  source,
  reader,
  kind,
  listPath,
  siteName,
  Preview,
}: ImportPageProps & { source: Source; reader: SourceReader }) {
  const [sheetIndex, setSheetIndex] = useState(() => proposeSheetIndex(kind, source.sheets));
  const sheet = source.sheets[sheetIndex] ?? EMPTY_SHEET;
  const reading = useSheetReading(kind, sheet, {
    site: siteName,
    template: suggestTemplateName(source, sheet),
  });
  const { run, startRun, resumeRun, clearRun } = useImportRun();
  useUnsavedChanges(() => !run);

  if (run)
    return <RunReport run={run} listPath={listPath} onResume={resumeRun} onBack={clearRun} />;
  return (
    <>
      <SheetCard source={source} reader={reader} reading={reading} onSheetChange={setSheetIndex} />
      {reading.table && (
        <Preview key={sheetIndex} reading={reading} table={reading.table} onImport={startRun} />
      )}
    </>
  );
}

export function ImportPage(props: ImportPageProps) {
  const { kind, listPath } = props;
  const { t } = useI18n();
  const reader = useSourceReader();
  const [text, setText] = useState('');
  const queryClient = useQueryClient();
  // The preview compares the rows with the set-up data, which another admin may have changed.
  useEffect(() => void queryClient.invalidateQueries(SETUP_QUERY_FILTER), [queryClient]);
  useUnsavedChanges(() => !reader.source && text.trim() !== '');

  return (
    <>
      <div data-print="hidden">
        <PageHeader
          title={t(`console.importing.${kind}.title`)}
          backLink={{ to: listPath, label: t(`console.importing.${kind}.back`) }}
        />
      </div>
      {reader.source ? (
        <SourceImport {...props} source={reader.source} reader={reader} />
      ) : (
        <SourceCard kind={kind} reader={reader} text={text} onTextChange={setText} />
      )}
    </>
  );
}
