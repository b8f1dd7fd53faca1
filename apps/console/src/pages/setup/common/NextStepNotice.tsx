import { Alert } from '@mantine/core';
import { useLocation } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { ELEMENT_PLACEHOLDER, embedElement } from '../../../components/embedElement';
import { TextLink } from '../../../components/TextLink';
import { useI18n } from '../../../hooks/useI18n';

/** Links to the first thing that a new organisation still lacks, unless this page provides it. */
export function NextStepNotice() {
  const { t } = useI18n();
  const { areas, templates, users } = useSetupData();
  const { pathname } = useLocation();
  const steps = [
    { name: 'sites', isDone: areas.length > 0 },
    { name: 'templates', isDone: templates.length > 0 },
    { name: 'users', isDone: users.length > 1 },
  ] as const;
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep || pathname.startsWith(`/${nextStep.name}`)) return null;
  return (
    <Alert role="note" p="sm">
      {embedElement(
        t(`console.setup.nextStep.${nextStep.name}.text`, { link: ELEMENT_PLACEHOLDER }),
        <TextLink to={`/${nextStep.name}`} underline="always">
          {t(`console.setup.nextStep.${nextStep.name}.link`)}
        </TextLink>,
      )}
    </Alert>
  );
}
