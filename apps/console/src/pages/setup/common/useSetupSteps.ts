import { useSetupData } from '../../../api/bootstrap';

/** Returns what a new organisation sets up, in order. An inspection needs the required steps. */
export function useSetupSteps(hasAreas: boolean) {
  const { organisation, schedules, sites, templates, users } = useSetupData();
  const hasRecipients = sites.some(({ recipientEmails }) => recipientEmails.length > 0);
  const hasRule =
    organisation.defaultEscalationRuleId !== null ||
    sites.some(({ escalationRuleId }) => escalationRuleId);
  return [
    { name: 'sites', path: '/sites', isRequired: true, isDone: hasAreas },
    { name: 'templates', path: '/templates', isRequired: true, isDone: templates.length > 0 },
    { name: 'users', path: '/users', isRequired: true, isDone: users.length > 1 },
    { name: 'recipients', path: '/sites', isRequired: false, isDone: hasRecipients },
    { name: 'escalation', path: '/escalation-rules', isRequired: false, isDone: hasRule },
    { name: 'schedules', path: '/schedules', isRequired: false, isDone: schedules.length > 0 },
  ] as const;
}
