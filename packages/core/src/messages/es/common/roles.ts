import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/roles';

export const roles: Translation<typeof english.roles> = {
  inspector: 'Inspector',
  assignee: 'Responsable',
  supervisor: 'Supervisor',
  admin: 'Administrador',
  client: 'Cliente',
};
