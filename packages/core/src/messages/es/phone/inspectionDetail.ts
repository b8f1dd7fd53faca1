import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/inspectionDetail';

export const inspectionDetail: Translation<typeof english.inspectionDetail> = {
  title: 'Inspección',
  failingItems: 'Requiere atención',
  otherItems: 'Otros puntos',
  allItems: 'Puntos',
  sections: 'Puntuación por sección',
  recipients: 'Correos con la puntuación',
  emailStatuses: {
    pending: 'Pendiente',
    retrying: 'Se reintentará',
    sent: 'Enviado',
    failed: 'Falló',
  },
  emailFailedHint: 'Un supervisor puede volver a enviar la puntuación desde la consola.',
  withheld:
    'Un administrador debe enviar esta puntuación, porque el acceso del inspector ya había terminado.',
  notEmailed: 'Esta puntuación no se ha enviado a nadie por correo',
  home: 'Inicio',
  nextArea: 'Siguiente área',
  loadErrors: {
    offline: 'Estas respuestas aún no están en su teléfono. Ábralas cuando tenga señal.',
    unreachable: 'Estas respuestas aún no están en su teléfono y el servidor no responde.',
    storage_full: 'Este teléfono está lleno. Libere espacio para ver estas respuestas.',
    unexpected: 'Algo falló al abrir estas respuestas.',
    needs_sign_in: 'Vuelva a iniciar sesión para ver estas respuestas.',
    unavailable: 'Esta inspección no está disponible. Puede que aún no se haya enviado.',
  },
};
