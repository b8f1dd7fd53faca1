import { inspectionSchema, type Inspection } from '@tallywalk/core';
import once from 'lodash/once.js';
import { z } from 'zod';

/**
 * Returns a function that gives the JSON of `inspectionSchema`. `items` is over half of it, and is
 * serialised once for each cached template version.
 */
export function createUploadSerialiser(): (inspection: Inspection) => string {
  const getFieldsSchema = once(() => z.compile(inspectionSchema.omit({ items: true })));
  const jsonByItems = new WeakMap<Inspection['items'], string>();

  return (inspection) => {
    const { items } = inspection;
    const itemsJson =
      jsonByItems.get(items) ?? JSON.stringify(inspectionSchema.shape.items.parse(items));
    jsonByItems.set(items, itemsJson);
    const fieldsJson = JSON.stringify(getFieldsSchema().parse(inspection));
    return `${fieldsJson.slice(0, -1)},"items":${itemsJson}}`;
  };
}
