import { Alert, Button, Stack } from '@mantine/core';
import type { PlannedRow, SourceTable } from '@tallywalk/core/importing';
import type { ReactNode } from 'react';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';
import { PreviewTable } from './PreviewTable';
import type { ImportJob } from './useImportRun';
import type { SheetReading } from './useSheetReading';

/** The props of the component that plans one kind of import. */
export interface PreviewProps {
  reading: SheetReading;
  table: SourceTable;
  onImport: (job: ImportJob) => void;
}

export function listProblemRows(rows: PlannedRow[]): PlannedRow[] {
  return rows.filter(({ outcome }) => outcome === 'problem');
}

export function SummaryLines({ lines }: { lines: string[] }) {
  return (
    <span role="status" style={{ whiteSpace: 'pre-line' }}>
      {lines.join('\n')}
    </span>
  );
}

export function PreviewWarning({ children }: { children: ReactNode }) {
  return (
    <Alert role="note" color="orange" p="sm">
      {children}
    </Alert>
  );
}

interface PreviewCardProps {
  reading: SheetReading;
  rows: PlannedRow[];
  /** Empty where the import would change nothing. */
  summary: string[];
  isBlocked?: boolean;
  onImport: () => void;
  /** Warnings and questions about the whole sheet. */
  children?: ReactNode;
}

export function PreviewCard({
  reading,
  rows,
  summary,
  isBlocked,
  onImport,
  children,
}: PreviewCardProps) {
  const { t } = useI18n();
  const problemCount = listProblemRows(rows).length;
  return (
    <SectionCard
      title={t('console.importing.preview.title')}
      description={
        <SummaryLines
          lines={summary.length > 0 ? summary : [t('console.importing.preview.nothingToImport')]}
        />
      }
      actions={
        summary.length > 0 && (
          <Button disabled={isBlocked} onClick={onImport}>
            {t('console.importing.link')}
          </Button>
        )
      }
    >
      <Stack gap="xs">
        {problemCount > 0 && (
          <Alert role="note" color="red" p="sm">
            {t('console.importing.preview.problems', { count: problemCount })}
          </Alert>
        )}
        {children}
        <PreviewTable rows={rows} reading={reading} />
      </Stack>
    </SectionCard>
  );
}
