export const accounts = {
  signInNameRequired: 'Enter an e-mail address or a username',
  usernameFormat: 'A username can’t contain @',
  usernameInUse: 'This username is taken. Choose another',
  adminEmailRequired: 'An admin must have an e-mail address',
  firstPasswordRequired: 'Someone without e-mail needs a password from you',
  wrongCurrentPassword: 'This isn’t your current password',
  signInName: 'E-mail or username',
  passwordChange: {
    title: 'Change password',
    introduction: 'You stay signed in here, and are signed out on your other devices.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    hint: 'At least {{minLength}} characters',
    save: 'Save password',
    success: 'Your password is changed',
  },
} as const;
