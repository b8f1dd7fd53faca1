import type { Area, EscalationRule, Organisation, Site, Template, User } from '@tallywalk/core';
import type { SavePreferences } from './preferences';

export interface SetupState {
  organisation: Organisation;
  currentUser: User;
  savePreferences: SavePreferences;
  /** The maps include archived records and inactive users, because past records refer to them. */
  siteById: ReadonlyMap<string, Site>;
  areaById: ReadonlyMap<string, Area>;
  templateById: ReadonlyMap<string, Template>;
  userById: ReadonlyMap<string, User>;
  userLabelById: ReadonlyMap<string, string>;
  escalationRuleById: ReadonlyMap<string, EscalationRule>;
  /** The possible assignees, in natural order. */
  activeUsers: readonly User[];
  /** Each search returns unarchived records in natural order; an empty `query` matches all. */
  searchSites: (query: string) => readonly Site[];
  /** Matches the name and the code. */
  searchAreas: (siteId: string, query: string) => readonly Area[];
  searchTemplates: (query: string) => readonly Template[];
}
