export const office = {
  name: 'Office',
  description: 'Routine cleaning of offices, meeting rooms and reception areas.',
  items: {
    carpets: {
      heading: 'Floors',
      label: 'Carpets and mats',
      reasons: 'Not vacuumed; Stains; Debris under desks',
      guidance: 'Look under two desks and behind the door.',
    },
    hardFloors: { label: 'Hard floors', reasons: 'Dust or grit; Spills; Mop streaks; Scuffs' },
    edges: { label: 'Edges, corners and skirting', reasons: 'Dust; Build-up; Mop splashes' },
    desks: {
      heading: 'Surfaces',
      label: 'Desks, tables and counters',
      reasons: 'Dust; Cup rings; Crumbs',
      guidance: 'Rate only what the cleaner could reach without moving papers or belongings.',
    },
    touchPoints: {
      label: 'Handles, switches and shared equipment',
      reasons: 'Fingerprints; Sticky; Grime',
    },
    chairs: {
      label: 'Chairs and soft seating',
      reasons: 'Dusty bases; Crumbs; Stains; Out of place',
    },
    glass: {
      label: 'Inside glass and doors',
      reasons: 'Fingerprints; Streaks; Tape marks',
      guidance: 'Look from the side, against the light.',
    },
    ledges: { label: 'Sills, shelves and blinds', reasons: 'Dust; Dead insects; Marks' },
    highLevel: {
      label: 'Vents, light fittings and high surfaces',
      reasons: 'Dust; Cobwebs; Stained ceiling',
      guidance: 'Check from the floor. Do not climb on furniture.',
    },
    bins: {
      heading: 'Waste and condition',
      label: 'Waste and recycling bins',
      reasons: 'Not emptied; No liner; Dirty; Mixed waste',
    },
    lights: {
      label: 'Lights and fittings are in working order',
      reasons: 'Light out; Flickering; Damaged furniture; Damaged socket',
    },
    walkways: {
      label: 'Walkways are free of trip hazards',
      reasons: 'Trailing cable; Boxes; Lifted flooring',
    },
    feedback: { label: 'Comments from the people who work here' },
  },
};
