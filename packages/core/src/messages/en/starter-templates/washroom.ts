export const washroom = {
  name: 'Washroom',
  description: 'Daily cleaning, supplies and safety in a public or staff washroom.',
  items: {
    toilets: {
      heading: 'Toilets',
      label: 'Toilet bowls and seats',
      reasons: 'Soiled; Limescale; Blocked; Loose seat',
      guidance: 'Lift the seat. Look under the rim, at the hinges and around the base.',
    },
    urinals: {
      label: 'Urinals',
      reasons: 'Soiled; Limescale; Debris; Slow drain',
      guidance: 'Include the underside, the pipework and the wall beside each one.',
    },
    partitions: { label: 'Partitions, doors and handles', reasons: 'Marks; Graffiti; Broken lock' },
    basins: {
      heading: 'Basins',
      label: 'Basins, taps and counters',
      reasons: 'Soap residue; Limescale; Hair; Slow drain',
      guidance: 'Run each tap. Check the drain, the overflow and behind the tap.',
    },
    mirrors: { label: 'Mirrors', reasons: 'Streaks; Splashes; Cracked' },
    dispensers: { label: 'Dispensers and hand dryers', reasons: 'Drips; Dust; Loose' },
    floor: {
      heading: 'Room',
      label: 'Floor, corners and drains',
      reasons: 'Litter; Sticky; Dirty grout; Build-up in corners',
      guidance: 'Look behind the toilets and the door.',
    },
    walls: { label: 'Walls, ledges and vents', reasons: 'Splashes; Dust; Mould' },
    bins: { label: 'Waste and sanitary bins', reasons: 'Full; No liner; Dirty lid' },
    odour: {
      label: 'Smell',
      reasons: 'Urine; Drains; Damp',
      guidance: 'Judge it as you walk in, before you get used to it.',
    },
    paper: {
      heading: 'Supplies and safety',
      label: 'Toilet paper at every toilet',
      reasons: 'Empty; Nearly empty; Jammed',
      guidance: 'There must be enough to last until the next service.',
    },
    soap: {
      label: 'Soap and hand drying available',
      reasons: 'No soap; No towels; Dryer not working',
    },
    fittings: {
      label: 'Flushes, taps and lights work',
      reasons: 'Flush fails; Dripping; No hot water; Light out',
    },
    hazards: {
      label: 'Free of slip and health hazards',
      reasons: 'Wet floor with no sign; Leak; Body fluids; Glass or needles',
      guidance: 'Keep people away from a hazard before you go on. Never pick up a needle by hand.',
    },
    alarmCord: {
      label: 'Accessible toilet is ready to use',
      reasons: 'Used for storage; Loose grab rail; Alarm cord tied up',
      guidance:
        'The space beside the toilet must be clear, and any alarm cord must hang to the floor.',
    },
  },
};
