import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/requestSettings';

export const requestSettings: Translation<typeof english.requestSettings> = {
  title: 'Configurar solicitudes',
  off: 'Desactivadas. Actívelas para que las personas del edificio reporten un problema desde la etiqueta de una puerta.',
  on: {
    chip: 'Activadas',
    text: 'Cada solicitud crea una orden de trabajo para {{name}}.',
  },
  inactiveAssignee: {
    chip: 'Falta un responsable',
    text: 'Las solicitudes siguen llegando a {{name}}, que ya no puede atenderlas.',
  },
  accepts: 'Aceptar solicitudes',
  acceptsHint:
    'Cualquiera que escanee la etiqueta de una puerta puede reportar un problema, sin cuenta. También los clientes de este sitio, al iniciar sesión.',
  assignee: 'Responsable predeterminado',
  assigneeHint: 'Recibe una orden de trabajo de prioridad normal por cada solicitud.',
};
