export const kitchen = {
  name: 'Kitchen with temperatures',
  description: 'Food storage, hygiene and four temperature readings with limits.',
  items: {
    fridge: {
      heading: 'Temperatures',
      label: 'Refrigerator',
      reasons: 'Door left open; Overloaded; Damaged seal; Not cooling',
      guidance:
        'Use a clean probe between packs, not the display. With several units, record the warmest.',
    },
    freezer: {
      label: 'Freezer',
      reasons: 'Iced up; Damaged seal; Food thawing',
      guidance: 'Do not measure during a defrost cycle.',
    },
    hotHolding: {
      label: 'Food held hot',
      reasons: 'Unit not preheated; Unit off; Lids left off',
      guidance: 'Probe the centre of the food. Choose N/A outside service.',
    },
    dishwasher: {
      label: 'Dishwasher final rinse',
      reasons: 'Not heating; Blocked jets',
      guidance:
        'Read the gauge during a cycle. Choose N/A for a machine that sanitises with chemicals.',
    },
    separation: {
      heading: 'Food storage',
      label: 'Raw and ready-to-eat food kept apart',
      reasons: 'Raw stored above; Shared container; Shared utensils',
      guidance: 'Raw meat, poultry, fish and eggs go below everything else.',
    },
    labels: {
      label: 'Food covered, labelled and in date',
      reasons: 'Uncovered; No date; Out of date; Allergens not marked',
      guidance: 'Check at least five containers, some from the back.',
    },
    dryGoods: {
      label: 'Dry goods sealed and off the floor',
      reasons: 'Open packs; On the floor; Spills',
    },
    chemicals: { label: 'Chemicals labelled and away from food', reasons: 'No label; Beside food' },
    surfaces: {
      heading: 'Cleaning',
      label: 'Worktops, boards and utensils',
      reasons: 'Food residue; Grease; Scored boards; No sanitiser',
    },
    equipment: {
      label: 'Ovens, microwaves and small appliances',
      reasons: 'Baked-on food; Grease; Dirty seals',
    },
    extraction: {
      label: 'Extractor hood and filters',
      reasons: 'Grease; Filter missing; Fan not working',
    },
    floors: {
      label: 'Floors, walls and drains',
      reasons: 'Grease; Debris; Standing water',
      guidance: 'Shine a light under and behind the equipment.',
    },
    waste: { label: 'Waste bins', reasons: 'Overflowing; No lid; Dirty' },
    handWashing: {
      heading: 'Hygiene',
      label: 'Hand basin ready to use',
      reasons: 'No soap; No towels; No warm water; Obstructed',
    },
    pests: {
      label: 'No signs of pests',
      reasons: 'Droppings; Insects; Gnawed packs',
      guidance: 'Look along the walls, in the dry store and near warm motors.',
    },
    signature: { label: 'Person in charge of the kitchen' },
  },
};
