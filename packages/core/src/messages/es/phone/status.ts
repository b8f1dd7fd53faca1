import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/status';

export const status: Translation<typeof english.status> = {
  loading: 'Cargando',
  sessionExpired: 'Vuelva a iniciar sesión para sincronizar',
  deactivated: 'Su cuenta fue desactivada. Su sesión se cerrará cuando se envíe su trabajo.',
  notDownloaded: 'Aún no hay nada aquí. A este teléfono le faltan datos por descargar.',
  notSaved: 'Sin guardar',
};
