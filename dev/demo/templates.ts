import type { TemplateItem } from '@tallywalk/core';

export type DemoItem = Partial<TemplateItem> & {
  label: string;
  /** The inspector's note on a failing answer. */
  faultNote?: string;
  /** Multiplies the site's fault probability. */
  faultFactor?: number;
};

export interface DemoTemplate {
  name: string;
  passThreshold: number;
  maxRating: number;
  areaTypes?: string[];
  items: DemoItem[];
}

export type TemplateKey = 'general' | 'washroom' | 'kitchen' | 'safety';

// prettier-ignore
export const DEMO_TEMPLATES: Record<TemplateKey, DemoTemplate> = {
  general: {
    name: 'General cleaning',
    passThreshold: 80,
    maxRating: 5,
    items: [
      { label: 'Hard floors swept and mopped', faultNote: 'Dried coffee spill by the planter.', weight: 2 },
      { label: 'Carpets vacuumed to the edges', faultNote: 'Crumbs and staples along the far wall.', weight: 2 },
      { label: 'Bins emptied and relined', faultNote: 'Two bins still full from yesterday.', weight: 2, faultFactor: 2 },
      { label: 'Desks and counters wiped', faultNote: 'Cup rings on several surfaces.', weight: 2 },
      { label: 'Glass free of smears', faultNote: 'Handprints at door height.', faultFactor: 2 },
      { label: 'Door handles and push plates', faultNote: 'Push plate is sticky.' },
      { label: 'Light switches and sockets', faultNote: 'Grey marks around the switches.' },
      { label: 'Chairs clean and in place', faultNote: 'Dust on the chair bases.' },
      { label: 'Window sills and ledges', faultNote: 'Dead flies on the sills.' },
      { label: 'High surfaces dusted', faultNote: 'Thick dust on top of the cupboards.', faultFactor: 3 },
      { label: 'Skirting boards', faultNote: 'Mop splashes along the skirting.' },
      { label: 'Walls free of marks', faultNote: 'Trolley scuffs by the door.' },
      { label: 'Air vents dust free', faultNote: 'Vent above the door is clogged.', faultFactor: 2 },
      { label: 'Light fittings clean and working', faultNote: 'One panel flickers.' },
      { label: 'Blinds dusted', faultNote: 'Lower slats are dusty.' },
      { label: 'Mats clean and lying flat', faultNote: 'Mat is curling at one corner.' },
      { label: 'Recycling sorted', faultNote: 'Food waste in the paper bin.' },
      { label: 'Shared equipment wiped', faultNote: 'Screen and keypad are smeared.' },
      { label: 'No cobwebs', faultNote: 'Cobwebs in two corners.' },
      { label: 'Room smells fresh', faultNote: 'Stale smell near the bins.' },
    ],
  },
  washroom: {
    name: 'Washroom check',
    passThreshold: 85,
    maxRating: 5,
    items: [
      { label: 'Toilets and urinals', faultNote: 'Limescale in the end cubicle.', weight: 3 },
      { label: 'Basins and taps', faultNote: 'Tap drips and water is pooling under the basin.', weight: 2 },
      { label: 'Soap and paper stocked', faultNote: 'Both soap dispensers are empty.', weight: 2, faultFactor: 3 },
      { label: 'Floor clean and dry', faultNote: 'Wet under the dryer, with no sign out.', weight: 2 },
      { label: 'Mirrors', faultNote: 'Splash marks across the lower half.' },
      { label: 'Cubicle doors and locks', faultNote: 'Second lock does not catch.' },
      { label: 'Sanitary bins serviced', faultNote: 'Service date has passed.' },
      { label: 'Cleaning log signed', faultNote: 'No entry for this morning.', faultFactor: 2 },
    ],
  },
  kitchen: {
    name: 'Kitchen hygiene',
    passThreshold: 80,
    maxRating: 5,
    areaTypes: ['Kitchen'],
    items: [
      { section: 'Preparation', label: 'Worktops sanitised', faultNote: 'Crumbs behind the toaster.', weight: 2 },
      { section: 'Preparation', label: 'Waste removed', faultNote: 'Bin is overflowing onto the floor.', weight: 3, faultFactor: 2 },
      { section: 'Fridge', label: 'Fridge temperature', type: 'number', unit: '°C', minValue: 0, maxValue: 5, isCritical: true, faultFactor: 2, failureReasons: ['Door left open', 'Overloaded', 'Damaged seal'], guidance: 'Use the probe between packs on the top shelf, not the display.' },
      { section: 'Fridge', label: 'Fridge clean, food in date', faultFactor: 2, failureReasons: ['Out of date', 'No label', 'Spills'] },
      { section: 'Cleaning', label: 'Sink and drainer', weight: 2, failureReasons: ['Stains', 'Limescale', 'Slow drain'] },
      { section: 'Cleaning', label: 'Microwave inside and out', faultFactor: 3, failureReasons: ['Baked-on food', 'Grease'] },
      { section: 'Cleaning', label: 'Floor free of grease', faultNote: 'Slippery in front of the sink.' },
      { section: 'Cleaning', label: 'Cloths colour coded', faultNote: 'A red cloth was left on the worktop.', maxRating: 1, ratingLabels: ['No', 'Yes'] },
    ],
  },
  safety: {
    name: 'Fire and safety walk',
    passThreshold: 85,
    maxRating: 3,
    items: [
      { label: 'Escape routes clear', faultNote: 'Deliveries stacked in front of the exit.', weight: 3, faultFactor: 2 },
      { label: 'Fire doors close fully', faultNote: 'Door stops about 10 cm short of the frame.', weight: 3 },
      { label: 'Extinguishers in place and in date', faultNote: 'Tamper seal is missing.', weight: 2 },
      { label: 'Emergency lighting works', faultNote: 'Charge light is off on one fitting.', weight: 2 },
      { label: 'Exit signs visible', faultNote: 'Sign is hidden by a poster.' },
      { label: 'No trip hazards', faultNote: 'Extension lead runs across the walkway.', faultFactor: 2 },
      { label: 'Handrails secure', faultNote: 'Lowest bracket is loose.' },
      { label: 'First aid kit stocked', faultNote: 'No plasters or eye wash left.' },
    ],
  },
};
