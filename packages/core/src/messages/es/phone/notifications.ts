import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/notifications';

export const notifications: Translation<typeof english.notifications> = {
  channelName: 'Órdenes de trabajo y trabajo sin enviar',
  assigned: 'Asignada a usted: {{title}}',
  dueSoon: 'Vence pronto: {{title}}',
  overdue: 'Vencida: {{title}}',
  unsent: {
    title: 'Su trabajo no se ha enviado',
    oneRecord: '{{name}} sigue en este teléfono. Abra Tallywalk donde haya señal.',
    severalRecords_one:
      '{{name}} y 1 más siguen en este teléfono. Abra Tallywalk donde haya señal.',
    severalRecords_other:
      '{{name}} y {{count}} más siguen en este teléfono. Abra Tallywalk donde haya señal.',
  },
  refused: {
    title: 'Su trabajo requiere atención',
    oneRecord: 'No se pudo enviar {{name}}. Abra Tallywalk para ver por qué.',
    severalRecords_one: 'No se pudieron enviar {{name}} y 1 más. Abra Tallywalk para ver por qué.',
    severalRecords_other:
      'No se pudieron enviar {{name}} y {{count}} más. Abra Tallywalk para ver por qué.',
  },
  prompt: {
    unsentWork: '¿Quiere un aviso si su trabajo sigue sin enviarse después de una hora?',
    workOrders: '¿Quiere un aviso cuando le asignen una orden de trabajo o cuando esté por vencer?',
  },
  turnOn: 'Activar',
  notNow: 'Ahora no',
  permissions: {
    granted: 'Notificaciones activadas',
    requestable: 'Activar notificaciones',
    blocked: 'Activar notificaciones en los ajustes',
  },
  summary: 'Para el trabajo sin enviar y sus órdenes de trabajo nuevas o por vencer.',
};
