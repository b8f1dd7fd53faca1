import { Checkbox, Group, Stack, Text, Title } from '@mantine/core';
import {
  evaluateInspection,
  formatScore,
  needsAttention,
  type Inspection,
  type ItemOutcome,
  type SectionEvaluation,
} from '@tallywalk/core';
import { useState } from 'react';
import { DividedList } from '../../components/DividedList';
import { PhotoGallery } from '../../components/PhotoGallery';
import { SectionCard } from '../../components/SectionCard';
import { getInspectionsUrl } from '../../filters/inspectionFilters';
import { useI18n } from '../../hooks/useI18n';
import { ItemFix } from '../work-orders/ItemFix';
import { ItemOutcomeRow } from './ItemOutcomeRow';

const listPhotos = ({ photoIds, label }: ItemOutcome) =>
  photoIds.map((id) => ({ id, caption: label }));

function SectionHeading({ section: { heading, score } }: { section: SectionEvaluation }) {
  if (heading === null) return null;
  return (
    <Group justify="space-between" wrap="nowrap" c="blue" py={6} style={{ breakAfter: 'avoid' }}>
      <Title order={3} fz="lg" miw={0}>
        {heading}
      </Title>
      {score && (
        <Text size="lg" fw={700} flex="none">
          {formatScore(score.scorePercent)}
        </Text>
      )}
    </Group>
  );
}

export function ItemOutcomesCard({ inspection }: { inspection: Inspection }) {
  const { t } = useI18n();
  const [isFailingOnly, setIsFailingOnly] = useState(false);
  const { outcomes, sections } = evaluateInspection(inspection, inspection.results);
  const failingOutcomes = outcomes.filter((outcome) => outcome.isFailing);
  const isListed = (outcome: ItemOutcome) => !isFailingOnly || needsAttention(outcome);
  const listedSections = sections.filter((section) => section.outcomes.some(isListed));
  const viewerPhotos = outcomes.filter(isListed).flatMap(listPhotos);
  const readingsUrl = getInspectionsUrl({ siteId: inspection.siteId, areaId: inspection.areaId });

  function renderEvidence(outcome: ItemOutcome) {
    const gallery = outcome.photoIds.length > 0 && (
      <PhotoGallery photos={listPhotos(outcome)} viewerPhotos={viewerPhotos} />
    );
    if (!needsAttention(outcome)) return gallery;
    return (
      <ItemFix inspection={inspection} outcome={outcome}>
        {gallery}
      </ItemFix>
    );
  }

  return (
    <SectionCard
      title={t('console.inspections.items.title')}
      description={
        failingOutcomes.length > 0
          ? t('console.inspections.items.someFailing', {
              count: outcomes.length,
              failingCount: failingOutcomes.length,
            })
          : t('console.inspections.items.noneFailing', { count: outcomes.length })
      }
      actions={
        failingOutcomes.length > 0 && (
          <Checkbox
            label={t('console.inspections.items.failingOnly')}
            checked={isFailingOnly}
            onChange={(event) => setIsFailingOnly(event.currentTarget.checked)}
          />
        )
      }
    >
      <Stack>
        {listedSections.map((section) => (
          <div key={section.startIndex}>
            <SectionHeading section={section} />
            <DividedList>
              {section.outcomes.filter(isListed).map((outcome) => (
                <ItemOutcomeRow key={outcome.itemId} outcome={outcome} readingsUrl={readingsUrl}>
                  {renderEvidence(outcome)}
                </ItemOutcomeRow>
              ))}
            </DividedList>
          </div>
        ))}
      </Stack>
    </SectionCard>
  );
}
