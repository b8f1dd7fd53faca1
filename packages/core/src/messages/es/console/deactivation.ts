import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/deactivation';

export const deactivation: Translation<typeof english.deactivation> = {
  deactivate: {
    label: 'Desactivar',
    title: '¿Desactivar a {{name}}?',
    introduction:
      'No podrá iniciar sesión hasta que usted reactive su cuenta. Su nombre se conserva en sus registros.',
    success: 'Se desactivó a {{name}}',
  },
  remove: {
    label: 'Retirar',
    title: '¿Retirar a {{name}}?',
    introduction: 'Dejará de pertenecer a la organización. Su nombre se conserva en sus registros.',
    success: 'Se retiró a {{name}}',
  },
  handOver: {
    label: 'Traspasar',
    title: 'Traspasar el trabajo de {{name}}',
    introduction: 'Ya no puede iniciar sesión.',
    success: 'Se guardó el traspaso de {{name}}',
  },
  onlyAdmin:
    'Es el único administrador que puede iniciar sesión. Primero haga administrador a otro usuario activo.',
  inactiveAssignee: 'El nuevo responsable fue desactivado. Elija a otra persona.',
  noResponsibilities:
    'No tiene órdenes de trabajo abiertas, no recibe puntuaciones ni está en ninguna regla de escalamiento.',
  workOrders: {
    count_one: '{{count, number}} orden de trabajo abierta',
    count_other: '{{count, number}} órdenes de trabajo abiertas',
    link: 'Ver las {{count, number}}',
    reassignTo: 'Reasignar a',
    nobody: 'Nadie por ahora',
    hint: 'El trabajo que no se reasigne queda marcado como “Por reasignar”.',
    clear: 'No reasignar',
  },
  requestSiteCount_one: 'Recibe las solicitudes de {{count, number}} sitio',
  requestSiteCount_other: 'Recibe las solicitudes de {{count, number}} sitios',
  scores: {
    siteCount_one: 'Recibe las puntuaciones de {{count, number}} sitio',
    siteCount_other: 'Recibe las puntuaciones de {{count, number}} sitios',
    stop: 'Dejar de enviarle puntuaciones',
    hint: 'Sus enlaces a informes también dejan de funcionar. Reactivar su cuenta no deshace esto.',
  },
  escalations: {
    heading: 'Escalamientos que ya no recibirá',
    level: '{{ruleName}}, nivel {{level}}',
    emptyLevel:
      '{{ruleName}}, nivel {{level}}: no hay nadie más con correo, así que se avisará a los administradores',
  },
};
