import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/errors';

export const errors: Translation<typeof english.errors> = {
  network_error: 'No se puede conectar con el servidor. Revise su conexión y vuelva a intentarlo.',
  service_unavailable: 'El servidor está ocupado. Vuelva a intentarlo en un momento.',
  unauthenticated: 'Su sesión terminó. Inicie sesión y vuelva a intentarlo.',
  user_inactive: 'Esta cuenta fue desactivada. Consulte a su administrador.',
  forbidden: 'Su rol no permite esto. Consulte a su administrador.',
  not_found: 'No se encontró este registro en su organización.',
  conflict: 'Esto choca con lo que ya está guardado. Recargue la página y vuelva a intentarlo.',
  stale_record: 'Otra persona también está cambiando esto. Vuelva a intentarlo.',
  unknown_reference: 'Algo que eligió ya no existe. Recargue la página y vuelva a intentarlo.',
  validation_failed: 'Parte de lo que escribió no es válido. Revíselo y vuelva a intentarlo.',
  payload_too_large: 'Es demasiado para enviarlo de una vez. Divídalo en partes más pequeñas.',
  too_many_rows:
    'Son más filas de las que caben en una hoja de Excel. Elija un periodo más corto o expórtelo como CSV.',
  rate_limited: 'Demasiados intentos. Espere unos minutos y vuelva a intentarlo.',
  unknown: 'Algo salió mal. Vuelva a intentarlo en un momento.',
};
