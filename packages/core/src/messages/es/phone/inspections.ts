import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/inspections';
import { saveErrors } from './saveErrors';

export const inspections: Translation<typeof english.inspections> = {
  unknownSite: 'Sitio desconocido',
  unknownArea: 'Área desconocida',
  noSites: 'Aún no hay sitios. Consulte a su administrador y luego sincronice.',
  noRecipients: 'Este sitio no tiene destinatarios',
  createWorkOrder: 'Crear orden',
  createWorkOrderLabel: 'Crear orden de trabajo para {{itemLabel}}',
  workOrderStatuses: {
    open: 'Orden abierta',
    in_progress: 'Orden en curso',
    completed: 'Orden completada',
    closed: 'Orden cerrada',
    cancelled: 'Orden cancelada',
  },
  resultFlags: { critical: 'Punto crítico', partial: 'Parcial' },
  passMark: 'Aprueba con\u00A0{{passThreshold}}',
  notApplicableCount_one: '{{count}} de {{itemCount}} con N/A',
  notApplicableCount_other: '{{count}} de {{itemCount}} con N/A',
  noteCount_one: '{{count}} nota',
  noteCount_other: '{{count}} notas',
  staleDraftTitle: '¿Continuar su borrador anterior?',
  staleDraftMessage: 'Último cambio: {{time}}',
  continueDraft: 'Continuar',
  startAgain: 'Empezar de nuevo',
  restartTitle: '¿Eliminar este borrador y empezar de nuevo?',
  restartMessage:
    'No podrá recuperar lo que ingresó. Las órdenes de trabajo creadas desde él se conservan.',
  confirmRestart: 'Eliminar borrador',
  startErrors: {
    not_allowed: 'Su cuenta no puede iniciar inspecciones. Consulte a su administrador.',
    unavailable: 'Ese sitio, área o plantilla ya no se usa. Elija otra opción.',
    ...saveErrors,
  },
};
