import { Box, Button, Group, Text, ThemeIcon } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { mdiCheck } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';
import { areasQuery } from '../../api/areas';
import { useSetupData } from '../../api/bootstrap';
import { usePermission } from '../../api/session';
import { DividedList } from '../../components/DividedList';
import { Icon } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { StatusChip } from '../../components/StatusChip';
import { useI18n } from '../../hooks/useI18n';
import { useSetupSteps } from '../setup/common/useSetupSteps';

/** Tells an admin what the organisation still lacks. Its optional steps can be hidden. */
export function SetupChecklist({ reportedAreaCount }: { reportedAreaCount?: number }) {
  const { t } = useI18n();
  const { organisation, sites } = useSetupData();
  const isAdmin = usePermission('manageSetup');
  // A report with an area proves that one exists. A report with none may only be filtered.
  const { data, isEnabled } = useQuery({
    ...areasQuery,
    enabled: isAdmin && reportedAreaCount === 0,
  });
  const hasNoAreas = sites.length === 0 || (isEnabled && data?.areas.length === 0);
  const steps = useSetupSteps(!hasNoAreas);
  const [isHidden, setIsHidden] = useLocalStorage({
    key: `setupChecklistHidden:${organisation.id}`,
    defaultValue: false,
    getInitialValueInEffect: false,
  });
  const openSteps = steps.filter(({ isDone }) => !isDone);
  const canHide = !openSteps.some(({ isRequired }) => isRequired);
  // An organisation that inspects without schedules lacks nothing.
  const isComplete = openSteps.every(({ name }) => name === 'schedules');
  if (!isAdmin || isComplete || (isHidden && canHide)) return null;

  return (
    <div data-print="hidden">
      <SectionCard
        title={t('console.setupChecklist.title')}
        description={t('console.setupChecklist.progress', {
          doneCount: steps.length - openSteps.length,
          total: steps.length,
        })}
        actions={
          canHide && (
            <Button variant="subtle" onClick={() => setIsHidden(true)}>
              {t('console.setupChecklist.hide')}
            </Button>
          )
        }
      >
        <DividedList>
          {(canHide ? openSteps : steps).map((step) => (
            <Group component="li" key={step.name} gap="sm">
              <ThemeIcon
                variant="light"
                color={step.isDone ? 'green' : 'blue'}
                size={32}
                radius="50%"
                fw={700}
                aria-hidden
              >
                {step.isDone ? <Icon path={mdiCheck} /> : steps.indexOf(step) + 1}
              </ThemeIcon>
              <Box flex="1 1 12rem">
                <Text fw={600}>{t(`console.setupChecklist.${step.name}.title`)}</Text>
                {!step.isDone && (
                  <Text size="sm" c="dimmed">
                    {t(`console.setupChecklist.${step.name}.description`)}
                  </Text>
                )}
              </Box>
              {step.isDone ? (
                <StatusChip tone="success">{t('console.setupChecklist.done')}</StatusChip>
              ) : (
                <Group gap="xs">
                  {step.isRequired && (
                    <Button component={Link} to={step.path} variant="subtle">
                      {t('console.setupChecklist.addByHand')}
                    </Button>
                  )}
                  <Button
                    component={Link}
                    to={step.isRequired ? `${step.path}/import` : step.path}
                    variant={step === openSteps[0] ? 'filled' : 'outline'}
                    miw="13.5rem"
                  >
                    {t(`console.setupChecklist.${step.name}.action`)}
                  </Button>
                </Group>
              )}
            </Group>
          ))}
        </DividedList>
      </SectionCard>
    </div>
  );
}
