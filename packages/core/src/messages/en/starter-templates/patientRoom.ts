export const patientRoom = {
  name: 'Patient room',
  description: 'High-touch surfaces and infection risks, after a daily or a discharge clean.',
  items: {
    cleanType: {
      heading: 'On entering',
      label: 'Kind of clean',
      options: 'Daily; Discharge; Isolation',
      guidance:
        'Follow the precautions on the door. Keep patients and their details out of notes and photos.',
    },
    bodyFluids: {
      label: 'No blood or body fluids on any surface',
      reasons: 'On the bed; On the floor; On equipment; In the bathroom',
      guidance: 'Tell the nurse in charge at once, and have it cleaned before you leave.',
    },
    handHygiene: {
      label: 'Hand rub, soap and towels stocked',
      reasons: 'No hand rub; No soap; No towels; Broken dispenser',
    },
    bedRails: {
      heading: 'High-touch surfaces',
      label: 'Bed rails, frame and controls',
      reasons: 'Soiled; Dust; Tape residue',
      guidance: 'Check the underside of each rail, and the joints.',
    },
    callButton: {
      label: 'Call button, phone and remote control',
      reasons: 'Soiled; Sticky; Damaged cord',
    },
    table: {
      label: 'Overbed table, locker and chair',
      reasons: 'Food residue; Dust; Torn cover',
      guidance: 'Include the underside of the table, the drawer handles and the armrests.',
    },
    handles: { label: 'Door handles and light switches', reasons: 'Fingerprints; Grime' },
    equipment: {
      label: 'Drip stand and bedside equipment',
      reasons: 'Splashes; Dust; Dirty wheels',
      guidance: 'Do not touch equipment that is in use.',
    },
    mattress: {
      heading: 'Room and bathroom',
      label: 'Mattress, pillows and linen',
      reasons: 'Stains; Torn cover; Damp',
      guidance:
        'After a discharge, check both sides of the mattress. One with a torn cover must be replaced.',
    },
    curtains: {
      label: 'Privacy curtains and blinds',
      reasons: 'Stains; Change overdue; Off the hooks',
    },
    highLevel: {
      label: 'Vents, lights and high ledges',
      reasons: 'Dust; Cobwebs; Stained ceiling',
    },
    floor: { label: 'Floor, corners and under the bed', reasons: 'Dust; Litter; Spills' },
    toilet: { label: 'Toilet, flush and grab rails', reasons: 'Soiled; Limescale; Loose rail' },
    basin: {
      label: 'Basin, taps and shower',
      reasons: 'Soap residue; Limescale; Mould; Slow drain',
    },
    sharps: {
      heading: 'Waste and handover',
      label: 'Sharps safely contained',
      reasons: 'Loose sharp; Above the fill line; Container not secured',
      guidance: 'Look only. Never reach into a container or pick up a sharp by hand.',
    },
    waste: { label: 'Waste and used linen removed', reasons: 'Not emptied; Wrong bag; Dirty bin' },
    signature: { label: 'Nurse in charge' },
  },
};
