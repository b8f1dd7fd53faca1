import { sortByName } from '../common';
import type { Area } from './locationSchemas';
import { getMatchKey } from './matchKeys';
import type { Template } from './templateSchemas';

type TypedArea = Pick<Area, 'typeName'>;
type Candidate = Pick<Template, 'id' | 'name' | 'areaTypes' | 'archived'>;

export interface TemplateChoice<Entry> {
  /** The template to open without asking, or `null` to ask. */
  template: Entry | null;
  /** The templates to offer, those for the area's type first. */
  candidates: Entry[];
  /** The templates that name the area's type. */
  typedTemplates: Entry[];
}

function namesAreaType(
  { areaTypes }: Pick<Template, 'areaTypes'>,
  { typeName }: TypedArea,
): boolean {
  return !!typeName && areaTypes.map(getMatchKey).includes(getMatchKey(typeName));
}

/** A template with no `areaTypes` applies to every area. Letter case is ignored. */
export function isTemplateForArea(template: Pick<Template, 'areaTypes'>, area: TypedArea): boolean {
  return template.areaTypes.length === 0 || namesAreaType(template, area);
}

/**
 * Keeps the round's template where it applies, else takes the only one for the area's type. It
 * never switches unasked to a template for every type, which may be another kind of round.
 */
export function chooseNextTemplate<Entry extends Candidate>(
  templates: readonly Entry[],
  area: TypedArea,
  roundTemplateId: string | null,
): TemplateChoice<Entry> {
  const available = sortByName(templates.filter(({ archived }) => !archived));
  const typed = available.filter((template) => namesAreaType(template, area));
  const applicable = [...typed, ...available.filter(({ areaTypes }) => areaTypes.length === 0)];
  const onlyTyped = typed.length === 1 ? typed[0] : undefined;
  return {
    template: applicable.find(({ id }) => id === roundTemplateId) ?? onlyTyped ?? null,
    candidates: applicable.length > 0 ? applicable : available,
    typedTemplates: typed,
  };
}
