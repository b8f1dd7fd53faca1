import { Box, Group, Paper, Stack, Text } from '@mantine/core';
import { mdiLockOutline } from '@mdi/js';
import { formatAnswer, formatLimits, type ItemOutcome, SIGNATURE_SIZE } from '@tallywalk/core';
import type { ReactNode } from 'react';
import { CriticalChip } from '../../components/CriticalChip';
import { Icon } from '../../components/Icon';
import { ScoreBar } from '../../components/ScoreBar';
import { StatusChip } from '../../components/StatusChip';
import { TextLink } from '../../components/TextLink';
import { UserText } from '../../components/UserText';
import { useI18n } from '../../hooks/useI18n';

/** The answers that stand beside the label. */
function InlineAnswer({ outcome }: { outcome: ItemOutcome }) {
  const i18n = useI18n();
  const { answer, score, isFailing, missing } = outcome;
  const text = formatAnswer(i18n, outcome);
  if (missing === 'answer')
    return <StatusChip tone="warning">{i18n.t('common.items.missing.answer')}</StatusChip>;
  if (answer.type === 'not_applicable' || answer.type === 'unanswered')
    return <StatusChip>{text}</StatusChip>;
  if (answer.type !== 'rating' && answer.type !== 'number') return null;
  return (
    <Group gap="xs" wrap="nowrap" flex="none" maw="50%">
      <Text fw={700} ta="right" c={isFailing ? 'red' : undefined}>
        {text}
      </Text>
      {score && (
        <Box w="5rem" flex="none" visibleFrom="xs">
          <ScoreBar
            percent={(100 * score.earnedPoints) / score.possiblePoints}
            colour={isFailing ? 'red' : 'blue'}
          />
        </Box>
      )}
    </Group>
  );
}

function SignatureDrawing({ path, signerName }: { path: string; signerName: string }) {
  const { t } = useI18n();
  const { width, height, strokeWidth } = SIGNATURE_SIZE;
  return (
    <Paper withBorder radius="sm" maw="15rem" lh={0}>
      <svg
        role="img"
        aria-label={t('console.inspections.items.signature', { signerName })}
        viewBox={`0 0 ${width} ${height}`}
      >
        <path
          d={path}
          fill="none"
          stroke="currentColor"
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </svg>
    </Paper>
  );
}

interface ItemOutcomeRowProps {
  outcome: ItemOutcome;
  readingsUrl: string;
  children: ReactNode;
}

export function ItemOutcomeRow({ outcome, readingsUrl, children }: ItemOutcomeRowProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { item, answer, reasons, note, staffNote } = outcome;
  return (
    <Stack component="li" gap={6}>
      <Group justify="space-between" wrap="nowrap" gap="xs">
        <Group gap="2px 6px" miw={0}>
          <Text fw={600}>{outcome.label}</Text>
          {item.isCritical && (
            <CriticalChip tone={outcome.isCriticalFailure ? 'error' : 'neutral'} />
          )}
          {outcome.isFailing && (
            <StatusChip tone="error">{t('console.inspections.items.failing')}</StatusChip>
          )}
          {outcome.missing === 'photo' && (
            <StatusChip tone="warning">{t('common.items.missing.photo')}</StatusChip>
          )}
        </Group>
        <InlineAnswer outcome={outcome} />
      </Group>
      {item.type === 'number' && answer.type === 'number' && (
        <Group gap="0 12px" fz="sm" c="dimmed">
          {formatLimits(i18n, item)}
          <TextLink
            to={readingsUrl}
            state={{ readingsItemId: item.id }}
            underline="always"
            data-print="hidden"
          >
            {t('console.readings.title')}
          </TextLink>
        </Group>
      )}
      {answer.type === 'signature' && answer.signaturePath && (
        <SignatureDrawing path={answer.signaturePath} signerName={answer.value} />
      )}
      {['choice', 'text', 'signature'].includes(answer.type) && (
        <UserText>{formatAnswer(i18n, outcome)}</UserText>
      )}
      {reasons.length > 0 && (
        <Text c="red" fw={500}>
          {reasons.join(' · ')}
        </Text>
      )}
      {note && <UserText>{note}</UserText>}
      {staffNote && (
        <Box bg="gray.1" px="xs" py={6} bdrs="sm">
          <Group gap={4} wrap="nowrap" c="dimmed" fz="xs" fw={600}>
            <Icon path={mdiLockOutline} size={14} />
            {t('console.inspections.items.staffNote')}
          </Group>
          <UserText>{staffNote}</UserText>
        </Box>
      )}
      {children}
    </Stack>
  );
}
