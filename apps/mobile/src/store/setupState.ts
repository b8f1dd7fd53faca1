import type {
  Area,
  Organisation,
  SetupIndexes,
  Site,
  Template,
  Translate,
  User,
} from '@tallywalk/core';
import type { ChangePassword } from './passwordChange';
import type { SavePreferences } from './preferences';

/** The indexes include archived records and inactive users, because past records refer to them. */
export interface SetupState extends SetupIndexes {
  organisation: Organisation;
  currentUser: User;
  savePreferences: SavePreferences;
  changePassword: ChangePassword;
  getUserLabels: (t: Translate) => ReadonlyMap<string, string>;
  /** The possible assignees, in natural order. */
  activeUsers: readonly User[];
  /** Each search returns unarchived records in natural order; an empty `query` matches all. */
  searchSites: (query: string) => readonly Site[];
  /** The user's own sites, as in `searchSites`, and those at which they only have an order. */
  searchWorkOrderSites: (query: string) => readonly Site[];
  /** Matches the name and the code. */
  searchAreas: (siteId: string, query: string) => readonly Area[];
  searchTemplates: (query: string) => readonly Template[];
}
