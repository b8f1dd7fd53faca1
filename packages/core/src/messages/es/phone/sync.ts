import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/sync';

export const sync: Translation<typeof english.sync> = {
  title: 'Sincronización y ajustes',
  syncNow: 'Sincronizar',
  pendingCount_one: '{{count}} pendiente',
  pendingCount_other: '{{count}} pendientes',
  lastSync: 'Sincronizado: {{time}}',
  neverSynced: 'Aún sin sincronizar',
  lastError: 'Último error, {{time}}',
  tabs: 'Listas de sincronización',
  tabLabels: {
    pending: 'Pendientes',
    history: 'Historial',
  },
  nothingPending: 'No tiene nada pendiente de enviar.',
  noHistory: 'Lo que envíe aparecerá aquí.',
  entity: {
    inspection: 'Inspección',
    workOrder: 'Orden de trabajo',
  },
  photoProgress: 'Enviando foto {{photoNumber}} de {{photoCount}}',
  nextAttempt: 'Próximo intento: {{time}}',
  attemptCount_one: 'Se intentó una vez.',
  attemptCount_other: 'Se intentó {{count}} veces.',
  retry: 'Reintentar',
  retryLabel: 'Reintentar {{name}}',
  discardLabel: 'Descartar {{name}}',
  omitPhotos_one: 'Enviar sin esta foto',
  omitPhotos_other: 'Enviar sin estas fotos',
  omitPhotoTitle: '¿Enviar “{{name}}” sin esta foto?',
  omitPhotoMessage: 'Se omitirá la foto que el servidor rechazó. No se puede deshacer.',
  send: 'Enviar',
  onlyPhotos: 'Este cambio no tiene nada más que enviar.',
  showDetails: 'Detalles',
  hideDetails: 'Ocultar detalles',
  keptOnPhone: 'Está a salvo en su teléfono.',
  account: 'Cuenta',
  signOut: 'Cerrar sesión',
  staySignedIn: 'Mantener sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Necesitará conexión para volver a iniciar sesión.',
  signOutFailed: 'Este teléfono no pudo cerrar su sesión. Intente de nuevo.',
  missingPhotos_one: 'Una foto ya no está en este teléfono.',
  missingPhotos_other: '{{count}} fotos ya no están en este teléfono.',
  failures: {
    network: 'No se pudo conectar con el servidor.',
    timeout: 'El servidor no respondió a tiempo.',
    invalid_reply:
      'La respuesta del servidor no llegó. Si usa wifi, puede que la red le pida iniciar sesión.',
    server_error: 'El servidor tiene problemas.',
    refused: 'El servidor no lo aceptó. Muestre los detalles a su administrador.',
    unauthenticated: 'Su sesión venció.',
    storage: 'Este teléfono está lleno. Libere espacio.',
    unexpected:
      'Algo falló en la aplicación. Si se repite, muestre los detalles a su administrador.',
  },
  refusals: {
    forbidden: 'Su rol ya no permite esto. Consulte a su administrador y reintente.',
    user_inactive: 'Su cuenta está desactivada. Consulte a su administrador.',
    conflict: 'El servidor ya tiene otra versión de esto.',
    unknown_reference:
      'El servidor no conoce su sitio, área, plantilla o responsable. Consulte a su administrador.',
    invalid_transition:
      'Al servidor le falta un cambio de estado anterior. Este se enviará de nuevo cuando llegue aquel.',
    payload_too_large:
      'Es demasiado grande para el servidor. Consulte a su administrador y reintente.',
    unsupported_media_type: 'El servidor no pudo leer una de sus fotos.',
  },
};
