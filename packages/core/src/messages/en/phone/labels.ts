export const labels = {
  title: 'Door label',
  problems: {
    unknown: 'This label is unknown, or has been replaced. Ask your supervisor for a new one.',
    otherSite: 'This label is for a site that you don’t have, or it has been replaced.',
    notDownloaded:
      'This phone doesn’t know this label. It may be new, replaced or for another site. The app checks again when it syncs.',
    archived: '{{areaName}} is no longer in use.',
  },
  alreadyOpen: 'You’re already inspecting this area. Finish this work order first.',
  openPage: 'Report a problem online',
  noBrowser: 'This phone has no browser to open the page.',
} as const;
