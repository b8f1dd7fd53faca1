export const access = {
  useConsole: 'This app is for staff. To see your reports, open {{consoleUrl}} in a browser.',
  openConsole: 'Open my reports',
  clientBanner: 'You now have a client account. This app signs you out once your work is sent.',
  clientUnsentWork:
    'This work was not sent. It stays on this phone, and you can send it if your admin makes you staff again.',
} as const;
