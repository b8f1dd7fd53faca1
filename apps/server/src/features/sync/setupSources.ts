import { areas, escalationRules, sites, templates, users } from '../../db/schema';
import { listUsers } from '../accounts/userQueries';
import { listAreas, listEscalationRules, listSites, listTemplates } from '../setup/setupQueries';

/**
 * The kinds of set-up record, by change entity. `batchSize` records take about 200 KB when large.
 *
 * Bootstrap reads them in this order, in which a kind precedes those that it refers to. No record is
 * ever deleted, so every reference in its reply resolves, even if set-up changes while it is read.
 */
export const SETUP_SOURCES = {
  template: { field: 'templates', table: templates, listRecords: listTemplates, batchSize: 2 },
  area: { field: 'areas', table: areas, listRecords: listAreas, batchSize: 1000 },
  site: { field: 'sites', table: sites, listRecords: listSites, batchSize: 100 },
  escalation_rule: {
    field: 'escalationRules',
    table: escalationRules,
    listRecords: listEscalationRules,
    batchSize: 100,
  },
  user: { field: 'users', table: users, listRecords: listUsers, batchSize: 500 },
} as const;

export type SetupSource = (typeof SETUP_SOURCES)[keyof typeof SETUP_SOURCES];
