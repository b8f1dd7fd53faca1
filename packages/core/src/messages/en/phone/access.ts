export const access = {
  useConsole: 'This app is for staff. To see your reports, open {{consoleUrl}} in a browser.',
  openConsole: 'Open my reports',
  clientBanner: 'You now have a client account. This app signs you out once your work is sent.',
  clientUnsentWork:
    'This work was not sent. It stays on this phone, and you can send it if your admin makes you staff again.',
  noSitesToReport: 'Reports cover your sites, and you have none. Ask your admin if you need them.',
  noSitesForOrder:
    'You can report a fault at your sites, or where you have a work order. Ask your admin for a site.',
  otherStaff: 'Not at this site',
  formerSiteDraft:
    'You no longer have this site. This inspection is still sent, and then leaves your phone.',
  formerSiteRound:
    'You no longer have this site, so its round has ended. What you submitted is still sent, and then leaves your phone.',
  formerSiteInspection:
    "This inspection is saved on the server. You no longer have its site, so it isn't on your phone.",
} as const;
