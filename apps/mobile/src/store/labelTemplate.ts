import { type Area, chooseNextTemplate, type DueWork } from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';
import type { UserStores } from './sessionState';

/**
 * Returns the template that a door label opens: that of the user's draft of the area, of their round,
 * of the most pressing schedule, of the area's last inspection, or the only one that applies.
 * Returns `null` where the user has to choose.
 */
export function chooseLabelTemplateId(
  stores: UserStores,
  area: Area,
  today: string,
): string | null {
  const { id: areaId, siteId } = area;
  const { draftById, resumableDraftIds } = stores.drafts.getState();
  const draft = resumableDraftIds
    .map((id) => draftById.get(id))
    .find((entry) => entry?.areaId === areaId);
  if (draft) return draft.template.id;

  const { getDueWork, getSiteWork } = stores.due.getState();
  const isDue = (work: DueWork) => work.siteId === siteId && work.getDueAreaIds().includes(areaId);
  const dueIds = [...getDueWork(today), ...sortBy(getSiteWork(siteId, today), 'period.to')]
    .filter(isDue)
    .map(({ period }) => period.terms.templateId);
  const { getStep } = stores.rounds.getState();
  const dueId =
    dueIds.find((templateId) => getStep({ siteId, areaId, templateId }, today)) ?? dueIds[0];
  if (dueId) return dueId;

  const templates = stores.setup.getState().searchTemplates('');
  const lastId = stores.inspections.getState().getLastInspection(areaId)?.templateId ?? null;
  const { template, candidates } = chooseNextTemplate(templates, area, lastId);
  return (template ?? (candidates.length === 1 ? candidates[0] : null))?.id ?? null;
}
