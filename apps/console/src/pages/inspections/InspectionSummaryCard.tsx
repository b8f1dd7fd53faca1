import { Box, Group, Stack, Text } from '@mantine/core';
import {
  evaluateInspection,
  formatBand,
  formatProgress,
  formatScore,
  type Inspection,
} from '@tallywalk/core';
import upperFirst from 'lodash/upperFirst.js';
import { DetailList } from '../../components/DetailList';
import { SectionCard } from '../../components/SectionCard';
import { useNames } from '../../hooks/useNames';
import { useI18n } from '../../hooks/useI18n';

export function InspectionSummaryCard({ inspection }: { inspection: Inspection }) {
  const i18n = useI18n();
  const { t, formatFullTime, formatDuration } = i18n;

  const { getTemplateName, getUserName } = useNames();
  const { passed, startedAt, submittedAt, results, items } = inspection;
  const colour = passed ? 'green' : 'red';
  return (
    <SectionCard>
      <Group gap="lg" align="stretch">
        <Stack
          flex="1 1 15rem"
          gap={0}
          justify="center"
          p="md"
          bg={`${colour}.0`}
          c={colour}
          bdrs="sm"
        >
          <Group gap="sm" align="baseline">
            <Text fz={44} fw={700} lh={1.2}>
              {formatScore(inspection.scorePercent)}
            </Text>
            <Text size="xl" fw={700}>
              {formatBand(i18n, passed)}
            </Text>
          </Group>
          <Text size="sm" fw={500}>
            {t('console.inspections.passMark', { passThreshold: inspection.passThreshold })} ·{' '}
            {formatProgress(
              i18n,
              evaluateInspection(inspection, results).answeredCount,
              items.length,
            )}
          </Text>
        </Stack>
        <Box flex="20 1 20rem" miw={0}>
          <DetailList
            entries={{
              [t('console.fields.template')]: t('console.inspections.templateVersion', {
                name: getTemplateName(inspection.templateId),
                version: inspection.templateVersion,
              }),
              [t('console.inspections.inspector')]:
                inspection.inspectorName ?? getUserName(inspection.inspectorId),
              [t('console.inspections.submitted')]: formatFullTime(submittedAt),
              [t('console.inspections.duration')]: upperFirst(
                formatDuration(Date.parse(submittedAt) - Date.parse(startedAt)),
              ),
            }}
          />
        </Box>
      </Group>
    </SectionCard>
  );
}
