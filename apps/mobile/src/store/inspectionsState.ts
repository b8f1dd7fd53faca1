import type { Inspection, InspectionSummary } from '@tallywalk/core';
import type { LatestInspection } from '../database/inspectionCache';
import type { ActionResult } from './actionResult';
import type { InspectionTarget } from './draftsState';
import type { LoadErrorCode } from './photosState';

export interface InspectionsState {
  /** All of the user's unsent ones, then the organisation's newest up to a total of 20. */
  recentInspections: readonly InspectionSummary[];
  /** "Inspect again": the user's own distinct, unarchived targets, newest first. */
  recentTargets: readonly InspectionTarget[];
  /** The pickers' recent choices: distinct, unarchived, newest first, at most 3. */
  recentSiteIds: readonly string[];
  getRecentAreaIds: (siteId: string) => readonly string[];
  /** The template last used in the area comes first. */
  getRecentTemplateIds: (areaId: string) => readonly string[];
  /** With `roundTemplateId`, only the templates that such a round would use in the area count. */
  getLastInspection: (areaId: string, roundTemplateId?: string) => LatestInspection | null;
  /** Returns `null` where the user has to choose. See `chooseNextTemplate`. */
  getNextTemplateId: (areaId: string, roundTemplateId: string) => string | null;
  /** Empty unless the phone holds the item results of that latest inspection. */
  getPreviousFailingItemIds: (areaId: string, templateId: string) => ReadonlySet<string>;
  /** Returns `null` unless the phone holds the item results; see `loadInspection`. */
  getInspection: (inspectionId: string) => Inspection | null;
  /** Finds the summary of any inspection that a list has shown. */
  getSummary: (inspectionId: string) => InspectionSummary | null;
  /** Fetches the item results, unless the phone holds them. */
  loadInspection: (inspectionId: string) => Promise<ActionResult<LoadErrorCode>>;
}
