import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/emailLog';

export const emailLog: Translation<typeof english.emailLog> = {
  all: 'Todos',
  failedOnly: 'Fallidos ({{count, number}})',
  noFailures: 'No hay correos fallidos',
  empty: {
    title: 'Aún no hay correos',
    description:
      'Aquí aparecerán las puntuaciones, las órdenes de trabajo y las invitaciones. Envíese un correo de prueba para comprobar que pueden salir.',
  },
  sendTest: 'Enviar correo de prueba',
  testQueued: 'Enviando un correo de prueba a {{email}}',
  retryAll: 'Reenviar los fallidos',
  retryQueued_one: 'Reenviando {{count, number}} correo',
  retryQueued_other: 'Reenviando {{count, number}} correos',
  nothingToRetry: 'No queda nada por enviar a los destinatarios actuales',
  banner: {
    text_one: 'No se pudo enviar {{count, number}} correo.',
    text_other: 'No se pudieron enviar {{count, number}} correos.',
    link: 'Ver el motivo',
  },
  listLabel: 'Correos',
  retry: 'Reenviar',
  retryTo: 'Reenviar a {{email}}',
  recipient: 'Para {{email}}',
  attempts_one: '{{count, number}} intento',
  attempts_other: '{{count, number}} intentos',
  attemptsAndNext_one: '{{count, number}} intento; próximo: {{time}}',
  attemptsAndNext_other: '{{count, number}} intentos; próximo: {{time}}',
  errors: {
    throttled: 'El servidor de correo está limitando la velocidad de envío.',
    render_failed: 'No se pudo preparar el mensaje. La causa está en el registro del servidor.',
  },
  kinds: {
    score: 'Puntuación',
    daily_summary: 'Resumen diario',
    void_notice: 'Inspección retirada',
    work_order: 'Orden de trabajo',
    escalation: 'Escalamiento',
    inactive_assignee: 'Trabajo por reasignar',
    former_inspector: 'Exinspector',
    morning: 'Omitidas y pendientes',
    request_fixed: 'Solicitud resuelta',
    invitation: 'Invitación',
    password_reset: 'Cambio de contraseña',
    test: 'Prueba',
  },
  skipReasons: {
    recipient_removed: 'Esta dirección se quitó de la lista del sitio.',
    unsubscribed: 'Este destinatario ya no recibe estos correos.',
    user_deactivated: 'Este usuario fue desactivado.',
    address_changed: 'La dirección de este usuario cambió.',
    obsolete: 'Ya no era necesario.',
  },
  statuses: {
    pending: 'Enviando',
    retrying: 'Se reintentará',
    sent: 'Enviado',
    failed: 'Falló',
    skipped: 'No enviado',
  },
};
