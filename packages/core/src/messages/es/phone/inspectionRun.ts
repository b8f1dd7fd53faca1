import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/inspectionRun';
import { saveErrors } from './saveErrors';

export const inspectionRun: Translation<typeof english.inspectionRun> = {
  title: 'Inspección',
  draftGone: 'Este borrador se envió o se eliminó.',
  saved: 'Guardado',
  saveErrors: {
    storage_full: 'Sus últimos cambios no se guardaron. Libere espacio en este teléfono.',
    unexpected: 'Sus últimos cambios no se guardaron porque algo falló en la aplicación.',
  },
  failedPreviously: 'No aprobado en la última visita',
  criticalFailure: 'Falla crítica',
  notePlaceholder: 'Agregar nota',
  ratingLabel: '{{itemLabel}}, {{rating}} de {{maxRating}}',
  notApplicableLabel: '{{itemLabel}}, N/A',
  clearLabel: 'Borrar la respuesta de {{itemLabel}}',
  noteLabel: 'Nota para {{itemLabel}}',
  cameraLabel: 'Tomar una foto de {{itemLabel}}',
  fullMarks_one: 'Máximo a {{count}} restante',
  fullMarks_other: 'Máximo a {{count}} restantes',
  undoFullMarks: 'Deshacer máximo',
  submit: 'Enviar',
  filter: 'Filtrar puntos',
  closeFilter: 'Cerrar el filtro',
  filters: {
    all: 'Todos {{itemCount}}',
    unrated: 'Faltan {{itemCount}}',
    failing: 'Con fallas {{itemCount}}',
  },
  noUnratedItems: 'Todos los puntos tienen respuesta o N/A.',
  noFailingItems: 'Ningún punto tiene fallas.',
  showAll: 'Mostrar todos los puntos',
  changeTemplate: 'Cambiar plantilla',
  deleteDraft: 'Eliminar borrador',
  deleteTitle: '¿Eliminar este borrador?',
  deleteMessage:
    'Se eliminarán sus respuestas, notas y fotos. Las órdenes de trabajo creadas desde él se conservan.',
  confirmDelete: 'Eliminar',
  submitTitle: '¿Enviar esta inspección?',
  failingCount_one: '{{count}} con fallas',
  failingCount_other: '{{count}} con fallas',
  goToUnrated: 'Ir a lo que falta',
  recipients: 'La puntuación, las notas y las fotos se envían a {{emails}}.',
  recipientsAndOthers_one:
    'La puntuación, las notas y las fotos se envían a {{emails}} y a {{count}} destinatario más.',
  recipientsAndOthers_other:
    'La puntuación, las notas y las fotos se envían a {{emails}} y a {{count}} destinatarios más.',
  summaryRecipients: 'Va en el próximo resumen diario de {{emails}}.',
  summaryRecipientsAndOthers_one:
    'Va en el próximo resumen diario de {{emails}} y de {{count}} destinatario más.',
  summaryRecipientsAndOthers_other:
    'Va en el próximo resumen diario de {{emails}} y de {{count}} destinatarios más.',
  noneEmailed:
    'Ningún destinatario recibe este resultado por correo. La puntuación, las notas y las fotos sí aparecen en los informes.',
  noRecipients:
    'Este sitio no tiene destinatarios. Su equipo puede ver la puntuación, las notas y las fotos.',
  staffNotesPrivate: 'Solo su equipo ve las notas internas.',
  readOnlyWarning: 'Después no podrá cambiar la inspección.',
  submitErrors: {
    no_rated_items: 'Califique al menos un punto',
    answer_required: 'Responda el punto {{itemNumber}} o márquelo N/A.',
    photo_required: 'Tome una foto para el punto {{itemNumber}}.',
    invalid_number: 'Escriba un número en el punto {{itemNumber}}, como 4.5, -18 o 1200.',
    note_too_long: 'Acorte la nota marcada en rojo y vuelva a enviar.',
    unavailable: 'Este borrador ya no se puede enviar.',
    ...saveErrors,
  },
};
