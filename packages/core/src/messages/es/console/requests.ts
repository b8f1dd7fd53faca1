import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/requests';

export const requests: Translation<typeof english.requests> = {
  listTitle: 'Enviadas por usted',
  add: 'Nueva solicitud',
  area: 'Área (opcional)',
  choosePhoto: 'Elegir una foto',
  removePhoto: 'Quitar la foto',
  sent: 'Solicitud #{{number}} enviada',
  notAccepted: 'Las solicitudes están desactivadas en este sitio.',
  rateLimited: 'Alcanzó el límite de solicitudes. Inténtelo más tarde.',
  empty: {
    title: 'Aún no hay solicitudes',
    description: 'Díganos qué necesita atención y siga el avance aquí hasta que se resuelva.',
  },
};
