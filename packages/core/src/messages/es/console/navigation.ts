import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/navigation';

export const navigation: Translation<typeof english.navigation> = {
  reports: 'Informes',
  coverage: 'Cobertura',
  inspections: 'Inspecciones',
  requests: 'Solicitudes',
  workOrders: 'Órdenes de trabajo',
  team: 'Equipo',
  sites: 'Sitios y áreas',
  templates: 'Plantillas',
  schedules: 'Programaciones',
  users: 'Usuarios',
  escalationRules: 'Escalamiento',
  emailLog: 'Registro de correos',
  organisation: 'Organización',
};
