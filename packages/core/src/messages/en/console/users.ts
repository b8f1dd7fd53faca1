export const users = {
  subtitle: 'Who can sign in, what they may do, and where',
  search: 'Search users',
  add: 'Add user',
  role: 'Role',
  onlyUser: 'It’s only you so far. Add your inspectors, and the people who fix what they find.',
  ownAccount: '(you)',
  statuses: {
    active: 'Active',
    deactivated: 'Deactivated',
    removed: 'Removed',
  },
  invitation: {
    retrying: 'Will retry invite',
    pending: 'Sending invite',
    sent: 'Invited',
    failed: 'Invite failed',
    expired: 'Invite expired',
  },
  resendInvitation: 'Send the invitation again',
  invitationSent: 'An invitation is on its way to {{email}}',
  invitationNotNeeded: '{{name}} no longer needs an invitation.',
  reactivate: 'Reactivate',
  reactivated: '{{name}} is active again',
  signOut: {
    label: 'Sign out everywhere',
    title: 'Sign {{name}} out everywhere?',
    success: '{{name}} is signed out everywhere',
    activeText:
      'Use this for a lost phone. Every phone and browser stops syncing until they sign in again. Work that a phone hasn’t sent stays on it until then.',
    inactiveText:
      'A phone can still send the work that it holds for 30 days after a deactivation. Signing them out stops that at once: inspections and notes that it hasn’t sent won’t arrive.',
  },
  saved: '{{name}} is saved',
  roleDescriptions: {
    inspector: 'Runs inspections and raises work orders, in the phone app.',
    assignee: 'Receives work orders and completes them, in the phone app.',
    supervisor: 'Inspects, manages their sites’ work orders, and reads the reports here.',
    admin: 'Does all that a supervisor does, at every site, and changes the set-up.',
    client: 'Reads the reports and inspections of their own sites here.',
  },
  dialog: {
    editTitle: 'Edit user',
    invite: 'Send invitation',
    invitesNewAddress: 'Sign them out, and invite the new address',
    clearsPassword: 'Sign them out, and clear their password',
    newAddressHint:
      'The old password stops working. Untick this only if both addresses are the same person’s.',
    setsNewPassword: 'Set a new password',
    setsFirstPassword: 'Set a first password instead of inviting by e-mail',
    firstPasswordHint: 'At least {{minLength}} characters. Tell them yourself: it isn’t e-mailed.',
    newPasswordHint:
      'At least {{minLength}} characters. Tell them yourself: it isn’t e-mailed. They will be signed out everywhere.',
    automaticLanguage: 'Automatic',
    languageHint:
      'Automatic follows their phone or browser, and e-mails them in the organisation’s language. They can change it too.',
  },
} as const;
