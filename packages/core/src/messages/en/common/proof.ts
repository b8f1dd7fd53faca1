export const proof = {
  before: 'Before',
  after: 'After',
  beingFixed: 'Being fixed',
  fixedOn: 'Fixed on {{date}}',
  audiences: {
    staff: 'Only staff will see these photos and your note.',
    client:
      'The client, and whoever gets this site’s reports, will see these photos. Only staff will see your note.',
    requester: 'The person who asked will see these photos. Only staff will see your note.',
    both: 'The person who asked, the client and whoever gets this site’s reports will see these photos. Only staff will see your note.',
  },
} as const;
