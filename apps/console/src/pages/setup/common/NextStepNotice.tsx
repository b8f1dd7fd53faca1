import { Alert } from '@mantine/core';
import { useLocation } from 'react-router';
import { useAreas } from '../../../api/areas';
import { ELEMENT_PLACEHOLDER, embedElement } from '../../../components/embedElement';
import { TextLink } from '../../../components/TextLink';
import { useI18n } from '../../../hooks/useI18n';
import { useSetupSteps } from './useSetupSteps';

/** Links to the first thing that a new organisation still lacks, unless this page provides it. */
export function NextStepNotice() {
  const { t } = useI18n();
  const { pathname } = useLocation();
  const nextStep = useSetupSteps(useAreas().areas.length > 0).find((step) => !step.isDone);
  if (!nextStep?.isRequired || pathname.startsWith(nextStep.path)) return null;
  return (
    <Alert role="note" p="sm">
      {embedElement(
        t(`console.setup.nextStep.${nextStep.name}.text`, { link: ELEMENT_PLACEHOLDER }),
        <TextLink to={nextStep.path} underline="always">
          {t(`console.setup.nextStep.${nextStep.name}.link`)}
        </TextLink>,
      )}
    </Alert>
  );
}
