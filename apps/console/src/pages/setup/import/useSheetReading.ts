import {
  correctTable,
  exceedsRowLimit,
  type FieldValues,
  FIELD_DEFINITIONS,
  type ImportField,
  type ImportKind,
  type Layout,
  listMissingFields,
  proposeLayout,
  readTable,
  type Replacement,
  type Sheet,
} from '@tallywalk/core/importing';
import omit from 'lodash/omit.js';
import { useMemo, useState } from 'react';

/** A required field with no column asks for one value, which `defaultValues` can suggest. */
function createLayout(
  kind: ImportKind,
  sheet: Sheet,
  defaultValues: FieldValues,
  headerRow?: number,
): Layout {
  const layout = proposeLayout(kind, sheet, headerRow);
  for (const field of listMissingFields(kind, layout)) {
    if (FIELD_DEFINITIONS[field].isShareable)
      layout.sharedValues[field] = defaultValues[field] ?? '';
  }
  return layout;
}

/** Holds the admin's corrections to the proposed reading of `sheet`, until `sheet` changes. */
export function useSheetReading(kind: ImportKind, sheet: Sheet, defaultValues: FieldValues) {
  const createState = () => ({
    sheet,
    layout: createLayout(kind, sheet, defaultValues),
    inclusionByRow: new Map<number, boolean>(),
    headingByRow: new Map<number, boolean>(),
    replacements: [] as Replacement[],
  });
  const [state, setState] = useState(createState);
  if (state.sheet !== sheet) setState(createState());
  const { layout, inclusionByRow, headingByRow, replacements } = state;
  const updateState = (changes: Partial<typeof state>) =>
    setState((current) => ({ ...current, ...changes }));

  const isOverLimit = exceedsRowLimit(sheet, layout);
  const sourceTable = useMemo(() => {
    if (isOverLimit || listMissingFields(kind, layout).length > 0) return null;
    return readTable(kind, sheet, layout);
  }, [kind, sheet, layout, isOverLimit]);
  const table = useMemo(
    () => sourceTable && correctTable(sourceTable, inclusionByRow, replacements),
    [sourceTable, inclusionByRow, replacements],
  );

  /** `source` is a column's index, one value for all rows, or `undefined` for neither. */
  function setFieldSource(field: ImportField, source: number | string | undefined): void {
    setState((current) => {
      const columns: Layout['columns'] = omit(current.layout.columns, field);
      const sharedValues: FieldValues = omit(current.layout.sharedValues, field);
      if (typeof source === 'number') columns[field] = source;
      if (typeof source === 'string') sharedValues[field] = source;
      return { ...current, layout: { ...current.layout, columns, sharedValues } };
    });
  }

  return {
    ...state,
    kind,
    isOverLimit,
    /** `null` until each required field has a column or a value. */
    table,
    setFieldSource,
    setHeaderRow: (headerRow: number) =>
      updateState({
        layout: createLayout(kind, sheet, { ...defaultValues, ...layout.sharedValues }, headerRow),
      }),
    setInclusion: (rows: number[], isIncluded: boolean) =>
      updateState({
        inclusionByRow: new Map([
          ...inclusionByRow,
          ...rows.map((row) => [row, isIncluded] as const),
        ]),
      }),
    setIsHeading: (row: number, isHeading: boolean) =>
      updateState({ headingByRow: new Map(headingByRow).set(row, isHeading) }),
    addReplacement: (replacement: Replacement) =>
      updateState({ replacements: [...replacements, replacement] }),
  };
}

export type SheetReading = ReturnType<typeof useSheetReading>;
