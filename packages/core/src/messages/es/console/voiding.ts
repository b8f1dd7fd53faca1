import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/voiding';

export const voiding: Translation<typeof english.voiding> = {
  open: 'Anular',
  title: '¿Anular esta inspección?',
  text: 'Se conserva, marcada como anulada, y deja de contar en los informes y las programaciones. Sus órdenes de trabajo no cambian. No podrá deshacerlo.',
  reason: 'Motivo',
  reasonHint:
    'Este motivo se envía a los destinatarios que recibieron la puntuación, y los clientes pueden leerlo.',
  submit: 'Anular inspección',
  done: 'La inspección quedó anulada',
};
