import { encodeSignature } from '@tallywalk/core';
import range from 'lodash/range.js';
import { createTestOrganisation } from './factories';

export const STAFF_NOTE = 'Second warning for the night shift';

export const SIGNATURE_PATH = encodeSignature([
  range(200).map((step) => ({
    x: 80 + step * 2 + 30 * Math.cos(step / 5),
    y: 130 + (90 - step / 3) * Math.sin(step / 5),
  })),
]);

const RATING_LABELS = ['Poor', 'Fair', 'Good'];

/** Each type of item, with a result that fails the mirrors and the freezer. Together they score 50.0. */
const ITEMS_AND_RESULTS = {
  mirrors: [
    {
      label: 'Mirrors',
      section: 'Basins',
      maxRating: 2,
      ratingLabels: RATING_LABELS,
      failureReasons: ['Streaks', 'Dust'],
    },
    { rating: 0, reasons: ['Streaks'], note: 'Left of the door', staffNote: STAFF_NOTE },
  ],
  water: [
    {
      label: 'Hot water',
      section: 'Basins',
      type: 'number',
      unit: '°C',
      minValue: 38,
      maxValue: 43,
    },
    { value: 41.5 },
  ],
  extinguisher: [
    {
      label: 'Extinguisher is charged',
      section: 'Safety',
      maxRating: 1,
      ratingLabels: ['No', 'Yes'],
      isCritical: true,
      photoRequirement: 'on_failure',
    },
    { rating: 1 },
  ],
  freezer: [
    { label: 'Freezer', section: 'Safety', type: 'number', unit: '°C', maxValue: -18 },
    { value: -12 },
  ],
  supplies: [
    {
      label: 'Restocked',
      section: 'Sign-off',
      type: 'choice',
      options: ['Soap', 'Towels', 'Bags'],
      allowsMultiple: true,
    },
    { value: ['Towels', 'Soap'] },
  ],
  remarks: [
    { label: 'Remarks', section: 'Sign-off', type: 'text' },
    { value: '=Quiet <b>day</b>' },
  ],
  signature: [
    { label: 'Site contact', section: 'Sign-off', type: 'signature', isRequired: true },
    { value: 'Ana Reis', signaturePath: SIGNATURE_PATH },
  ],
};

/** Creates an organisation whose `template` has every type of item, and whose site has a recipient. */
export async function createItemTypeFixture(server, recipientEmails = ['client@example.org']) {
  const organisation = await createTestOrganisation(server, { recipientEmails });
  const entries = Object.entries(ITEMS_AND_RESULTS);
  const template = await organisation.createTemplate({ items: entries.map(([, [item]]) => item) });
  const itemIds = Object.fromEntries(
    entries.map(([name], index) => [name, template.items[index].id]),
  );

  /** `overrides` replaces the results of the items that it names. */
  const createResults = (overrides = {}) =>
    entries.map(([name, [, result]]) => ({
      itemId: itemIds[name],
      ...(overrides[name] ?? result),
    }));
  return { organisation, template, itemIds, createResults };
}
