import { Alert, Checkbox, Fieldset } from '@mantine/core';
import { LIMITS } from '@tallywalk/core';
import { type PlannedTemplate, planTemplateImport } from '@tallywalk/core/importing';
import compact from 'lodash/compact.js';
import sumBy from 'lodash/sumBy.js';
import { useMemo } from 'react';
import { v4 as createId } from 'uuid';
import { useSetupData } from '../../../api/bootstrap';
import { requestJson } from '../../../api/client';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import { ImportPage } from './ImportPage';
import { FieldGrid } from './LayoutFields';
import { listProblemRows, PreviewCard, type PreviewProps, PreviewWarning } from './PreviewCard';
import type { ImportTask } from './useImportRun';
import type { SheetReading } from './useSheetReading';

function createTask({ id, body, stored }: PlannedTemplate): ImportTask {
  const options = { method: 'PUT', body: { ...body, expected: stored } } as const;
  return {
    recordCount: 1,
    runTask: async () => void (await requestJson(`/admin/templates/${id}`, options)),
  };
}

function describeTemplate(
  t: ConsoleTranslate,
  { body: { name, items }, stored }: PlannedTemplate,
): string {
  const sectionCount = items.filter(
    ({ section }, index) => section && section !== items[index - 1]?.section,
  ).length;
  const contents = compact([
    t('console.templateImport.items', { count: items.length }),
    sectionCount && t('console.templateImport.sections', { count: sectionCount }),
  ]).join(', ');
  return t(stored ? 'console.templateImport.updated' : 'console.templateImport.created', {
    name,
    contents,
  });
}

function TemplateNotices({
  template,
  reading,
}: {
  template: PlannedTemplate;
  reading: SheetReading;
}) {
  const { t, formatMessage } = useI18n();
  const { body, sections, unlistedItemCount, problem } = template;
  const { name } = body;
  const offersSections =
    sections.length > 1 &&
    sumBy(sections, 'itemCount') + unlistedItemCount > LIMITS.templateItemCount;
  return (
    <>
      {body.archived && (
        <PreviewWarning>{t('console.templateImport.archived', { name })}</PreviewWarning>
      )}
      {unlistedItemCount > 0 && (
        <PreviewWarning>
          {t('console.templateImport.unlistedItems', { name, count: unlistedItemCount })}
        </PreviewWarning>
      )}
      {(problem ?? offersSections) && (
        <Alert color={problem ? 'red' : 'green'} p="sm">
          {problem
            ? t('console.templateImport.problem', { name, problem: formatMessage(problem) })
            : t('console.templateImport.withinLimit', { name, maxCount: LIMITS.templateItemCount })}
        </Alert>
      )}
      {offersSections && (
        <Fieldset legend={t('console.templateImport.chooseSections', { name })}>
          <FieldGrid>
            {sections.map((section) => (
              <Checkbox
                key={section.name}
                label={t('console.templateImport.sectionOption', {
                  name: section.name || t('console.templateImport.noSection'),
                  itemCount: section.itemCount,
                })}
                py={6}
                checked={section.isIncluded}
                onChange={(event) =>
                  reading.setInclusion(section.rows, event.currentTarget.checked)
                }
              />
            ))}
          </FieldGrid>
        </Fieldset>
      )}
    </>
  );
}

function TemplatePreview({ reading, table, onImport }: PreviewProps) {
  const { t } = useI18n();
  const { templates } = useSetupData();
  const { headingByRow } = reading;
  const plan = useMemo(
    () => planTemplateImport(table, { templates, headingByRow }, createId),
    [table, templates, headingByRow],
  );
  const changedTemplates = plan.templates.filter(({ isChanged }) => isChanged);
  const summary = changedTemplates.map((template) => describeTemplate(t, template));
  return (
    <PreviewCard
      reading={reading}
      rows={plan.rows}
      summary={summary}
      isBlocked={changedTemplates.some(({ problem }) => problem)}
      onImport={() =>
        onImport({
          summary,
          problemRows: listProblemRows(plan.rows),
          tasks: changedTemplates.map(createTask),
        })
      }
    >
      {plan.templates.map((template) => (
        <TemplateNotices key={template.body.name} template={template} reading={reading} />
      ))}
    </PreviewCard>
  );
}

export function TemplateImportPage() {
  return <ImportPage kind="templates" listPath="/templates" Preview={TemplatePreview} />;
}
