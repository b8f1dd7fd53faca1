import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/photos';
import { saveErrors } from './saveErrors';

export const photos: Translation<typeof english.photos> = {
  addPhoto: 'Agregar foto',
  addingPhoto: 'Agregando su foto',
  permissionTitle: 'Cámara',
  permissionDenied: 'El acceso a la cámara está desactivado; actívelo en los ajustes',
  openSettings: 'Abrir ajustes',
  notNow: 'Ahora no',
  captureInterrupted: 'La cámara se interrumpió y no se agregó ninguna foto. Intente de nuevo.',
  remove: 'Quitar',
  removePhoto: 'Quitar foto',
  removeTitle: '¿Quitar esta foto?',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  before_one: 'Antes: {{count}} foto',
  before_other: 'Antes: {{count}} fotos',
  after_one: 'Después: {{count}} foto',
  after_other: 'Después: {{count}} fotos',
  position: 'Foto {{photoNumber}} de {{photoCount}}',
  photoCount_one: '{{count}} foto',
  photoCount_other: '{{count}} fotos',
  captureErrors: {
    camera_failed: 'La cámara no se abrió. Intente de nuevo.',
    photo_limit: 'Puede agregar hasta {{maxCount}} fotos aquí.',
    order_not_updated:
      'La foto se guardó con este punto, pero no se pudo agregar a su orden de trabajo.',
    ...saveErrors,
  },
  loadErrors: {
    offline: 'Esta foto aún no está en su teléfono. Ábrala cuando tenga señal.',
    unreachable: 'Esta foto aún no está en su teléfono y el servidor no responde.',
    storage_full: 'Este teléfono está lleno. Libere espacio para ver esta foto.',
    unexpected: 'Algo falló al abrir esta foto.',
    needs_sign_in: 'Vuelva a iniciar sesión para ver esta foto.',
    unavailable: 'Esta foto ya no está disponible.',
  },
};
