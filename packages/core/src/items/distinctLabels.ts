import type { TemplateItem } from './itemSchemas';

type LabelledItems = readonly Pick<TemplateItem, 'id' | 'label' | 'section'>[];

const labelsByItems = new WeakMap<LabelledItems, readonly string[]>();

function createDistinctLabels(items: LabelledItems): string[] {
  const lastIdByLabel = new Map(items.map(({ id, label }) => [label, id]));
  const repeatedLabels = new Set(
    items.filter(({ id, label }) => lastIdByLabel.get(label) !== id).map(({ label }) => label),
  );
  return items.map(({ label, section }) =>
    section && repeatedLabels.has(label) ? `${section}: ${label}` : label,
  );
}

/**
 * Returns each item's label for use away from its section's heading. Where several items have one
 * label, it starts with the section: `Sink: Clean`.
 */
export function getDistinctLabels(items: LabelledItems): readonly string[] {
  let labels = labelsByItems.get(items);
  if (!labels) {
    labels = createDistinctLabels(items);
    labelsByItems.set(items, labels);
  }
  return labels;
}
