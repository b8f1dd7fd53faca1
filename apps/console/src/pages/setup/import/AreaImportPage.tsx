import { Button, Group } from '@mantine/core';
import type { LocationBatch } from '@tallywalk/core';
import { type AreaImportPlan, createAreaPlanner } from '@tallywalk/core/importing';
import chunk from 'lodash/chunk.js';
import compact from 'lodash/compact.js';
import countBy from 'lodash/countBy.js';
import { useMemo } from 'react';
import { useSearchParams } from 'react-router';
import { v4 as createId } from 'uuid';
import { useAreas } from '../../../api/areas';
import { useSetupData } from '../../../api/bootstrap';
import { requestJson } from '../../../api/client';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { ImportPage } from './ImportPage';
import { listProblemRows, PreviewCard, type PreviewProps, PreviewWarning } from './PreviewCard';
import type { ImportTask } from './useImportRun';

// With the longest names and recipient lists, a batch stays within the API's limits on a body.
const SITES_PER_BATCH = 100;
const AREAS_PER_BATCH = 2000;
const MAX_SIMILAR_SITE_COUNT = 5;

function createTasks({ sites, areas }: AreaImportPlan): ImportTask[] {
  const batches: LocationBatch[] = [
    ...chunk(sites, SITES_PER_BATCH).map((batch) => ({ sites: batch, areas: [] })),
    ...chunk(areas, AREAS_PER_BATCH).map((batch) => ({ sites: [], areas: batch })),
  ];
  return batches.map((body) => ({
    recordCount: body.sites.length + body.areas.length,
    runTask: () => requestJson('/admin/imports/locations', { method: 'POST', body }),
  }));
}

function describePlan(t: ConsoleTranslate, { rows, createdSiteCount }: AreaImportPlan): string {
  const { created, updated } = countBy(rows, ({ outcome, changes }) =>
    changes.length > 0 ? 'updated' : outcome,
  );
  return compact([
    createdSiteCount && t('console.areaImport.createdSites', { count: createdSiteCount }),
    created && t('console.areaImport.createdAreas', { count: created }),
    updated && t('console.areaImport.updatedRows', { count: updated }),
  ]).join(', ');
}

function AreaPreview({ reading, table, onImport }: PreviewProps) {
  const { t } = useI18n();
  const { sites } = useSetupData();
  const { areas } = useAreas();
  const planTable = useMemo(() => createAreaPlanner({ sites, areas }, createId), [sites, areas]);
  const plan = useMemo(() => planTable(table), [planTable, table]);
  const summary = compact([describePlan(t, plan)]);
  return (
    <PreviewCard
      reading={reading}
      rows={plan.rows}
      summary={summary}
      onImport={() =>
        onImport({ summary, problemRows: listProblemRows(plan.rows), tasks: createTasks(plan) })
      }
    >
      {plan.hasNumericNames && (
        <PreviewWarning>{t('common.importing.numericNames')}</PreviewWarning>
      )}
      {plan.similarSites.slice(0, MAX_SIMILAR_SITE_COUNT).map(({ name, storedName }) => (
        <PreviewWarning key={name}>
          <Group justify="space-between" gap="xs">
            {t('common.importing.similarSite', { name, storedName })}
            <Button
              variant="default"
              onClick={() => reading.addReplacement({ field: 'site', from: name, to: storedName })}
            >
              {t('console.areaImport.useStoredSite')}
            </Button>
          </Group>
        </PreviewWarning>
      ))}
    </PreviewCard>
  );
}

export function AreaImportPage() {
  const [searchParams] = useSearchParams();
  const site = useSetupData().siteById.get(searchParams.get('siteId') ?? '');
  return <ImportPage kind="areas" listPath="/sites" siteName={site?.name} Preview={AreaPreview} />;
}
