import { Box, Checkbox, Group, Stack, Text } from '@mantine/core';
import { formatAnswer, getItemOutcomes, type Inspection, type ItemOutcome } from '@tallywalk/core';
import { useState } from 'react';
import { DividedList } from '../../components/DividedList';
import { PhotoGallery } from '../../components/PhotoGallery';
import { ScoreBar } from '../../components/ScoreBar';
import { SectionCard } from '../../components/SectionCard';
import { StatusChip } from '../../components/StatusChip';
import { UserText } from '../../components/UserText';
import { useI18n } from '../../hooks/useI18n';

function ItemRating({ outcome }: { outcome: ItemOutcome }) {
  const i18n = useI18n();
  const { score, isFailing } = outcome;
  if (!score) return <StatusChip>{formatAnswer(i18n, outcome)}</StatusChip>;
  return (
    <Group gap="xs" wrap="nowrap" flex="none">
      <Box w="5rem" visibleFrom="xs">
        <ScoreBar
          percent={(100 * score.earnedPoints) / score.possiblePoints}
          colour={isFailing ? 'red' : 'blue'}
        />
      </Box>
      <Text fw={700} miw="2.5rem" ta="right" c={isFailing ? 'red' : undefined}>
        {formatAnswer(i18n, outcome)}
      </Text>
    </Group>
  );
}

export function ItemOutcomesCard({ inspection }: { inspection: Inspection }) {
  const { t } = useI18n();
  const [isFailingOnly, setIsFailingOnly] = useState(false);
  const outcomes = getItemOutcomes(inspection, inspection.results);
  const failingOutcomes = outcomes.filter((outcome) => outcome.isFailing);
  const rows = (isFailingOnly ? failingOutcomes : outcomes).map((outcome) => ({
    outcome,
    photos: outcome.photoIds.map((id) => ({ id, caption: outcome.label })),
  }));
  const viewerPhotos = rows.flatMap((row) => row.photos);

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
      <DividedList>
        {rows.map(({ outcome, photos }) => (
          <Stack component="li" key={outcome.itemId} gap={6}>
            <Group justify="space-between" wrap="nowrap">
              <Text fw={600}>
                {outcome.label}{' '}
                {outcome.isFailing && (
                  <StatusChip tone="error">{t('console.inspections.items.failing')}</StatusChip>
                )}
              </Text>
              <ItemRating outcome={outcome} />
            </Group>
            {outcome.note && <UserText>{outcome.note}</UserText>}
            {photos.length > 0 && <PhotoGallery photos={photos} viewerPhotos={viewerPhotos} />}
          </Stack>
        ))}
      </DividedList>
    </SectionCard>
  );
}
