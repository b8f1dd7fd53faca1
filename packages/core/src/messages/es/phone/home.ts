import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/home';

export const home: Translation<typeof english.home> = {
  greetings: {
    morning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Buenas noches',
  },
  flaggedCount_one: '{{count}} requiere atención',
  flaggedCount_other: '{{count}} requieren atención',
  clock: {
    behind: 'El reloj de este teléfono está atrasado {{duration}}',
    ahead: 'El reloj de este teléfono está adelantado {{duration}}',
  },
  clockAdvice:
    'Su trabajo se registra con la hora correcta. Active la fecha y hora automáticas en los ajustes del teléfono.',
  newInspection: 'Nueva inspección',
  reports: 'Informes',
  workOrders: 'Órdenes',
  drafts: 'En curso',
  continueDraft: 'Continuar: {{areaName}}',
  changedAt: 'Último cambio: {{time}}',
  inspectAgain: 'Inspeccionar de nuevo',
  openWorkOrders: 'Mis órdenes de trabajo abiertas',
  noOpenWorkOrders: 'No tiene nada asignado.',
  recentInspections: 'Inspecciones recientes',
  noInspections: 'Aún no hay inspecciones. Toque Nueva inspección para empezar la primera.',
  noInspectionsToRead: 'Aún no hay inspecciones. Las de su equipo aparecerán aquí.',
};
