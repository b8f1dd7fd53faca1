import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/navigation';

export const navigation: Translation<typeof english.navigation> = {
  reports: 'Informes',
  inspections: 'Inspecciones',
  workOrders: 'Órdenes de trabajo',
  sites: 'Sitios y áreas',
  templates: 'Plantillas',
  users: 'Usuarios',
  escalationRules: 'Escalamiento',
  emailLog: 'Registro de correos',
  organisation: 'Organización',
};
