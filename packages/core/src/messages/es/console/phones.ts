import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/phones';

export const phones: Translation<typeof english.phones> = {
  header: 'Teléfono',
  lastSync: 'Sincronizado: {{time}}',
  version: 'Versión {{version}}',
  silent: 'Sin sincronizar',
  unsent_one: '{{count, number}} sin enviar',
  unsent_other: '{{count, number}} sin enviar',
};
