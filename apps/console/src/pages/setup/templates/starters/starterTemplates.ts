import { createRatingPreset, type RatingPresetName } from '@tallywalk/core';
import {
  loadStarterTexts,
  type StarterItemText,
  type StarterTexts,
} from '@tallywalk/core/messages/starterTemplates';
import type { ConsoleI18n } from '../../../../hooks/useI18n';
import type { ItemFields } from '../itemValues';

export interface StarterTemplate {
  name: string;
  description: string;
  passThreshold: number;
  items: ItemFields[];
}

type Limits = Pick<ItemFields, 'minValue' | 'maxValue'>;

interface ItemSettings extends Partial<ItemFields> {
  presetName?: RatingPresetName;
  /** The limits that are customary in each unit, which are not exact conversions. */
  temperature?: { celsius: Limits; fahrenheit: Limits };
}

interface StarterSettings<ItemKey extends PropertyKey> {
  passThreshold: number;
  presetName: RatingPresetName;
  /** An item that is left out is a required rating of weight 1. */
  items: Partial<Record<ItemKey, ItemSettings>>;
}

const LIST_SEPARATOR = '; ';
const YES_NO: ItemSettings = { presetName: 'yesNo' };
const CRITICAL: ItemSettings = { isCritical: true, photoRequirement: 'on_failure' };
const REMARK: ItemSettings = { type: 'text', isRequired: false };

const STARTER_SETTINGS: {
  [Key in keyof StarterTexts]: StarterSettings<keyof StarterTexts[Key]['items']>;
} = {
  washroom: {
    passThreshold: 85,
    presetName: 'threeLevels',
    items: {
      toilets: { weight: 3 },
      urinals: { weight: 2 },
      basins: { weight: 2 },
      floor: { weight: 2 },
      paper: { ...YES_NO, weight: 2 },
      soap: { ...YES_NO, weight: 2 },
      fittings: YES_NO,
      hazards: { ...YES_NO, ...CRITICAL },
      alarmCord: YES_NO,
    },
  },
  office: {
    passThreshold: 80,
    presetName: 'threeLevels',
    items: {
      carpets: { weight: 2 },
      hardFloors: { weight: 2 },
      desks: { weight: 2 },
      touchPoints: { weight: 2 },
      bins: { weight: 2 },
      lights: YES_NO,
      walkways: { ...YES_NO, photoRequirement: 'on_failure' },
      feedback: REMARK,
    },
  },
  kitchen: {
    passThreshold: 90,
    presetName: 'passFail',
    items: {
      fridge: {
        isCritical: true,
        weight: 2,
        temperature: { celsius: { maxValue: 5 }, fahrenheit: { maxValue: 41 } },
      },
      freezer: { temperature: { celsius: { maxValue: -18 }, fahrenheit: { maxValue: 0 } } },
      hotHolding: {
        weight: 2,
        temperature: { celsius: { minValue: 63 }, fahrenheit: { minValue: 135 } },
      },
      dishwasher: { temperature: { celsius: { minValue: 82 }, fahrenheit: { minValue: 180 } } },
      separation: { ...CRITICAL, weight: 2 },
      labels: { weight: 2 },
      surfaces: { weight: 2 },
      handWashing: { weight: 2 },
      pests: { ...CRITICAL, weight: 2 },
      signature: { type: 'signature', isRequired: false },
    },
  },
  patientRoom: {
    passThreshold: 90,
    presetName: 'passFail',
    items: {
      cleanType: { type: 'choice' },
      bodyFluids: { ...CRITICAL, weight: 2 },
      bedRails: { weight: 2 },
      callButton: { weight: 2 },
      table: { weight: 2 },
      handles: { weight: 2 },
      mattress: { weight: 2, photoRequirement: 'on_failure' },
      toilet: { weight: 2 },
      sharps: { ...CRITICAL, weight: 2 },
      signature: { type: 'signature', isRequired: false },
    },
  },
  fireSafety: {
    passThreshold: 90,
    presetName: 'yesNo',
    items: {
      routes: CRITICAL,
      exits: CRITICAL,
      fireDoors: CRITICAL,
      panel: CRITICAL,
      extinguishers: CRITICAL,
      actions: REMARK,
      signature: { type: 'signature' },
    },
  },
  // Level 2 on every item scores 75.
  appa: {
    passThreshold: 75,
    presetName: 'appa',
    items: {
      floors: { weight: 3 },
      edges: { weight: 2 },
      horizontal: { weight: 2 },
      vertical: { weight: 2 },
    },
  },
};

function createStarterItem(
  i18n: ConsoleI18n,
  { label, guidance, reasons, options }: StarterItemText,
  { presetName, temperature, ...fields }: ItemSettings & { presetName: RatingPresetName },
): ItemFields {
  const item = {
    label,
    guidance,
    failureReasons: reasons?.split(LIST_SEPARATOR),
    options: options?.split(LIST_SEPARATOR),
    ...createRatingPreset(i18n, presetName),
    ...fields,
  };
  if (!temperature) return item;
  return i18n.locale === 'en-US'
    ? { ...item, type: 'number', unit: '°F', ...temperature.fahrenheit }
    : { ...item, type: 'number', unit: '°C', ...temperature.celsius };
}

/** Returns the starters in the reader's language, with the temperature unit of their region. */
export async function loadStarterTemplates(i18n: ConsoleI18n): Promise<StarterTemplate[]> {
  const texts = await loadStarterTexts(i18n.language);
  return (Object.keys(STARTER_SETTINGS) as (keyof StarterTexts)[]).map((starterKey) => {
    const { name, description, items: itemTexts } = texts[starterKey];
    const settings: StarterSettings<string> = STARTER_SETTINGS[starterKey];
    const { passThreshold, presetName } = settings;
    let section: string | undefined;
    const items = Object.entries<StarterItemText>(itemTexts).map(([itemKey, text]) => {
      section = text.heading ?? section;
      return createStarterItem(i18n, text, { presetName, section, ...settings.items[itemKey] });
    });
    return { name, description, passThreshold, items };
  });
}
