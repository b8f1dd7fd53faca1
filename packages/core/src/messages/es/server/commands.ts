import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/commands';

export const commands: Translation<typeof english.commands> = {
  escalated_one: 'Se escaló {{count}} orden de trabajo.',
  escalated_other: 'Se escalaron {{count}} órdenes de trabajo.',
  epochReset_one: 'Se reinició la sincronización de {{count}} organización.',
  epochReset_other: 'Se reinició la sincronización de {{count}} organizaciones.',
};
