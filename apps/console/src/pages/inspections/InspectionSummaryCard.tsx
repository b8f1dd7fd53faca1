import { Alert, Box, Group, Stack, Text } from '@mantine/core';
import { mdiAlertOctagonOutline, mdiAlertOutline } from '@mdi/js';
import {
  evaluateInspection,
  formatProgress,
  formatResult,
  formatScore,
  getResultNotices,
  type Inspection,
  isVoided,
} from '@tallywalk/core';
import upperFirst from 'lodash/upperFirst.js';
import { DetailList } from '../../components/DetailList';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { useNames } from '../../hooks/useNames';
import { useI18n } from '../../hooks/useI18n';

export function InspectionSummaryCard({ inspection }: { inspection: Inspection }) {
  const i18n = useI18n();
  const { t, formatFullTime, formatDuration } = i18n;

  const { getTemplateName, getUserName } = useNames();
  const { passed, startedAt, submittedAt, results, items } = inspection;
  const evaluation = evaluateInspection(inspection, results);
  const passColour = evaluation.isPartial ? 'orange' : 'green';
  const colour = passed ? passColour : 'red';
  const isCounted = !isVoided(inspection);
  return (
    <SectionCard>
      <Group gap="lg" align="stretch">
        <Stack
          flex="1 1 15rem"
          gap={0}
          justify="center"
          p="md"
          bg={isCounted ? `${colour}.0` : 'var(--colour-card)'}
          c={isCounted ? colour : 'dimmed'}
          bdrs="sm"
        >
          <Group gap="0 12px" align="baseline">
            <Text fz={44} fw={700} lh={1.2} td={isCounted ? undefined : 'line-through'}>
              {formatScore(inspection.scorePercent)}
            </Text>
            <Text size="xl" fw={700}>
              {isCounted ? formatResult(i18n, inspection) : t('common.voiding.voided')}
            </Text>
          </Group>
          <Text size="sm" fw={500}>
            {t('console.inspections.passMark', { passThreshold: inspection.passThreshold })} ·{' '}
            {formatProgress(i18n, evaluation.answeredCount, items.length)}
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
      {getResultNotices(i18n, evaluation).map(({ tone, text }) => (
        <Alert
          key={text}
          role="note"
          color={tone === 'error' ? 'red' : 'orange'}
          icon={<Icon path={tone === 'error' ? mdiAlertOctagonOutline : mdiAlertOutline} />}
          p="sm"
          mt="xs"
        >
          {text}
        </Alert>
      ))}
    </SectionCard>
  );
}
