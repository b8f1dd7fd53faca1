export const fireSafety = {
  name: 'Fire safety walk',
  description:
    'A visual check of escape routes, alarms and equipment between professional services.',
  items: {
    routes: {
      heading: 'Escape',
      label: 'Escape routes and stairs are clear',
      reasons: 'Stored goods; Furniture; Waste',
      guidance: 'Walk the whole route to the outside. Clear what you safely can.',
    },
    exits: {
      label: 'Exit doors open easily without a key',
      reasons: 'Locked; Sticks; Blocked outside',
      guidance: 'Open each one. Warn security first if it is alarmed.',
    },
    fireDoors: {
      label: 'Fire doors close fully by themselves',
      reasons: 'Wedged open; Does not latch; Broken closer; Damaged seals',
      guidance: 'Let the door go from half open. It must shut into its frame.',
    },
    signs: { label: 'Exit signs are visible', reasons: 'Missing; Hidden; Not lit' },
    lighting: {
      label: 'Emergency lights show that they are charging',
      reasons: 'Indicator off; Damaged; Covered',
    },
    panel: {
      heading: 'Alarms and equipment',
      label: 'The alarm panel is on and shows no fault',
      reasons: 'Fault shown; Zone disabled; No power',
      guidance: 'Note the message on the display. Do not reset the panel.',
    },
    callPoints: {
      label: 'Manual alarm points can be seen and reached',
      reasons: 'Obstructed; Damaged; No sign',
    },
    detectors: {
      label: 'Detectors and sprinklers are unobstructed',
      reasons: 'Covered; Storage too close; Damaged',
      guidance: 'Storage must be at least 50 cm (20 in) below a sprinkler head.',
    },
    extinguishers: {
      label: 'Extinguishers are in place and charged',
      reasons: 'Missing; Low pressure; Seal broken; Obstructed',
      guidance: 'The needle must be in the green, with the pin and its seal in place.',
    },
    serviceTags: { label: 'Extinguisher service labels are in date', reasons: 'Overdue; No label' },
    combustibles: {
      heading: 'Prevention',
      label: 'Nothing that burns is near heat or electrical panels',
      reasons: 'Cardboard or paper; Flammable liquids; Waste',
    },
    electrical: {
      label: 'Cables and sockets look safe',
      reasons: 'Overloaded; Damaged cable; Scorch marks; Chained extensions',
    },
    notices: {
      label: 'Evacuation instructions are posted',
      reasons: 'Missing; Out of date; Unreadable',
    },
    actions: { heading: 'Sign-off', label: 'What you put right during the walk' },
    signature: { label: 'Checked by' },
  },
};
