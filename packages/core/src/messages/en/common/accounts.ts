export const accounts = {
  signInNameRequired: 'Enter an e-mail address or a username',
  usernameFormat: 'A username can’t contain @',
  usernameInUse: 'This username is taken. Choose another',
  adminEmailRequired: 'An admin must have an e-mail address',
  firstPasswordRequired: 'Someone without e-mail needs a password from you',
  wrongCurrentPassword: 'This isn’t your current password',
} as const;
