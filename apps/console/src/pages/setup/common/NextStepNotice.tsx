import { Alert } from '@mantine/core';
import { useLocation } from 'react-router';
import { useSetupData } from '../../../api/bootstrap';
import { TextLink } from '../../../components/TextLink';

/** Links to the first thing that a new organisation still lacks, unless this page provides it. */
export function NextStepNotice() {
  const { areas, templates, users } = useSetupData();
  const { pathname } = useLocation();
  const nextStep = [
    {
      isDone: areas.length > 0,
      to: '/sites',
      action: 'add a site and its areas',
      reason: 'Every inspection is of one area.',
    },
    {
      isDone: templates.length > 0,
      to: '/templates',
      action: 'create a template',
      reason: 'It lists what inspectors rate.',
    },
    {
      isDone: users.length > 1,
      to: '/users',
      action: 'invite your inspectors',
      reason: 'They get an e-mail that says how to start on their phone.',
    },
  ].find((step) => !step.isDone);
  if (!nextStep || pathname.startsWith(nextStep.to)) return null;
  return (
    <Alert role="note" p="sm">
      Next,{' '}
      <TextLink to={nextStep.to} underline="always">
        {nextStep.action}
      </TextLink>
      . {nextStep.reason}
    </Alert>
  );
}
