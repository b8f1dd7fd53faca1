import {
  mdiAccountMultipleOutline,
  mdiArrowUpBoldOutline,
  mdiCalendarEdit,
  mdiCogOutline,
  mdiEmailOutline,
  mdiFormatListChecks,
  mdiOfficeBuildingOutline,
} from '@mdi/js';
import { createLazyRoutes } from '../../shell/lazyRoutes';
import type { NavigationEntry } from '../../shell/navigation';

export { FailedEmailBanner } from './email-log/FailedEmailBanner';

/** An entry without a `permission` is for admins. */
export const SETUP_NAVIGATION: NavigationEntry[] = [
  { to: '/sites', labelKey: 'console.navigation.sites', icon: mdiOfficeBuildingOutline },
  { to: '/templates', labelKey: 'console.navigation.templates', icon: mdiFormatListChecks },
  {
    to: '/schedules',
    labelKey: 'console.navigation.schedules',
    icon: mdiCalendarEdit,
    permission: 'manageSchedules',
  },
  { to: '/users', labelKey: 'console.navigation.users', icon: mdiAccountMultipleOutline },
  {
    to: '/escalation-rules',
    labelKey: 'console.navigation.escalationRules',
    icon: mdiArrowUpBoldOutline,
  },
  { to: '/emails', labelKey: 'console.navigation.emailLog', icon: mdiEmailOutline },
  { to: '/organisation', labelKey: 'console.navigation.organisation', icon: mdiCogOutline },
];

export const setupRoutes = createLazyRoutes({
  sites: async () => (await import('./sites/SitesPage')).SitesPage,
  'sites/import': async () => (await import('./import/AreaImportPage')).AreaImportPage,
  'sites/:siteId': async () => (await import('./sites/SitePage')).SitePage,
  templates: async () => (await import('./templates/TemplatesPage')).TemplatesPage,
  'templates/import': async () => (await import('./import/TemplateImportPage')).TemplateImportPage,
  'templates/:templateId': async () => (await import('./templates/TemplatePage')).TemplatePage,
  users: async () => (await import('./users/UsersPage')).UsersPage,
  'users/import': async () => (await import('./import/UserImportPage')).UserImportPage,
  'escalation-rules': async () => (await import('./escalation-rules/RulesPage')).RulesPage,
  emails: async () => (await import('./email-log/EmailLogPage')).EmailLogPage,
  organisation: async () => (await import('./organisation/OrganisationPage')).OrganisationPage,
});
