import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/voidNotice';

export const voidNotice: Translation<typeof english.voidNotice> = {
  subject: 'Retirada: {{location}}',
  title: 'Esta inspección fue retirada',
  text: '{{organisationName}} la anuló, así que su puntuación ya no cuenta en ningún informe.',
  advice: 'No tome en cuenta la puntuación que recibió.',
  reason: 'Motivo',
  withdrawn: 'Retirada',
  withdrawnBy: 'Por',
  footer: 'Recibe este correo porque se le envió esta inspección.',
};
