import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/recipientSettings';

export const recipientSettings: Translation<typeof english.recipientSettings> = {
  recipient: 'Destinatario',
  changeFor: 'Cambiar los correos de {{email}}',
  title: 'Qué recibe este destinatario',
  scores: 'Puntuaciones',
  scoresHint: 'Puede cambiarlo por su cuenta, desde un enlace en cualquier correo.',
  unsubscribed: 'Canceló la suscripción',
  unsubscribedHint:
    'Canceló su suscripción. Solo esa persona puede deshacerlo, desde el enlace de un correo anterior.',
  review: 'Revisión mensual',
  reviewHint: 'Un PDF el día 3 de cada mes, sobre los sitios donde la tenga activada.',
  reviewDeclined: 'La desactivó. Debe volver a permitirla, desde el enlace de un correo anterior.',
  language: 'Idioma',
  automaticLanguage: 'Automático',
  applyToOthers_one: 'Usar lo mismo en su otro sitio',
  applyToOthers_other: 'Usar lo mismo en sus otros {{count, number}} sitios',
};
