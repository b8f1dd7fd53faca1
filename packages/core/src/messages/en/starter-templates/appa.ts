export const appa = {
  name: 'Cleanliness by APPA levels',
  description: 'For schools and campuses. Level 1 is the best, and the target is level 2.',
  items: {
    floors: {
      heading: 'Floors',
      label: 'Floors and carpets',
      reasons: 'Dust or litter; Stains; Dull finish; Traffic lanes',
      guidance:
        '1: bright, as if just cleaned.\n2: clean, with a day or two of dust at most.\n3: swept, but with stains or dull paths.\n4: dull and stained all over.\n5: dirty, with litter left lying.',
    },
    edges: {
      label: 'Corners, edges and baseboards',
      reasons: 'Build-up; Mop splashes; Old finish',
      guidance:
        '1: nothing, even close up.\n2: a little loose dust.\n3: build-up that you see when you look for it.\n4: build-up that you see from the door.\n5: caked dirt.',
    },
    horizontal: {
      heading: 'Surfaces',
      label: 'Desks, counters and ledges',
      reasons: 'Dust; Smudges; Gum; Spills',
      guidance:
        '1: no dust or marks.\n2: a few marks, seen close up.\n3: dust and marks that are plain to see.\n4: grime that needs scrubbing.\n5: thick dirt everywhere.',
    },
    vertical: {
      label: 'Walls, doors and glass',
      reasons: 'Fingerprints; Scuffs; Graffiti; Tape marks',
      guidance:
        '1: no marks.\n2: a few fingerprints, seen close up.\n3: obvious marks around handles and switches.\n4: marks on most surfaces.\n5: long-standing grime.',
    },
    boards: {
      label: 'Writing boards and their trays',
      reasons: 'Ghosting; Dust in the tray',
      guidance: 'Ignore writing that is marked to be kept.',
    },
    seating: { label: 'Seating and other furniture', reasons: 'Dust; Stains; Gum; Out of place' },
    lights: {
      heading: 'Fixtures',
      label: 'Light fixtures and vents',
      reasons: 'Dust; Dead insects; Lamps out',
      guidance:
        '1: clean, and every lamp works.\n2: a trace of dust.\n3: some dust, or the odd lamp out.\n4: dirty, with several lamps out.\n5: full of dust and insects, with many lamps out.',
    },
    plumbing: {
      label: 'Sinks and washroom fixtures',
      reasons: 'Water spots; Scale; Soiled; Supplies low',
      guidance: 'Choose N/A in a room that has none.',
    },
    bins: {
      label: 'Waste containers',
      reasons: 'Old waste; Overflowing; Stained; Smell',
      guidance:
        '1: clean, with only today’s waste.\n2: the same, with a mark or two.\n3: marked, but with no smell.\n4: old waste, stains or a smell.\n5: overflowing and foul.',
    },
  },
};
