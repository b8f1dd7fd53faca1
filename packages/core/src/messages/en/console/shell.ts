export const shell = {
  setup: 'Set-up',
  adminsOnly: {
    title: 'This page is for admins',
    description: 'Ask an admin to make the change, or to give you the admin role.',
  },
  skipLink: 'Skip to content',
  menu: 'Menu',
  notFound: {
    pageTitle: 'Page not found',
    title: 'There is no page at this address',
    description: 'If you followed a link, check that all of it was copied.',
  },
  mainNavigation: 'Main',
  signOut: 'Sign out',
  tagline: 'Inspections, reports and work orders',
} as const;
