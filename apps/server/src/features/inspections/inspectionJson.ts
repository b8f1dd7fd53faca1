import { inspectionSchema, type Inspection } from '@tallywalk/core';
import once from 'lodash/once.js';
import { z } from 'zod';

/**
 * Returns a function that gives the JSON of `inspectionSchema`. `items` is over half of it, and is
 * serialised once for the inspections that share that array.
 */
export function createInspectionSerialiser(): (inspection: Inspection) => Buffer {
  const getFieldsSchema = once(() => z.compile(inspectionSchema.omit({ items: true })));
  const suffixByItems = new WeakMap<Inspection['items'], Buffer>();

  return (inspection) => {
    const { items } = inspection;
    const suffix =
      suffixByItems.get(items) ??
      Buffer.from(`,"items":${JSON.stringify(inspectionSchema.shape.items.parse(items))}}`);
    suffixByItems.set(items, suffix);
    const fieldsJson = JSON.stringify(getFieldsSchema().parse(inspection));
    return Buffer.concat([Buffer.from(fieldsJson.slice(0, -1)), suffix]);
  };
}
