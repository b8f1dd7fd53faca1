import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/requests';

export const requests: Translation<typeof english.requests> = {
  title: 'Solicitud #{{number}}',
  send: 'Enviar solicitud',
  sentAt: 'Enviada el {{time}}',
  afterPhotos: 'Después del trabajo',
  fields: {
    description: '¿Qué necesita atención?',
    photo: 'Foto (opcional)',
    name: 'Su nombre (opcional)',
    email: 'Su correo (opcional)',
  },
  statuses: {
    received: 'Recibida',
    cancelled: 'Cancelada',
  },
  unnamedRequester: 'Alguien del edificio',
  requestedBy: 'Solicitada por {{name}}',
  requestedUnnamed: 'Solicitada desde la etiqueta de la puerta',
  descriptionRequired: 'Indique qué necesita atención',
  photoTooLarge: 'Esta foto es demasiado grande. Elija una más pequeña o no envíe ninguna.',
  photoUnreadable:
    'No podemos leer este archivo. Elija una foto JPEG, PNG o WebP, o no envíe ninguna.',
  assigneeRequired: 'Elija quién recibe las solicitudes de este sitio',
};
