import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/photos';

export const photos: Translation<typeof english.photos> = {
  loadFailed: 'No se pudo cargar esta foto',
  loadFailedHint: 'Revise su conexión y vuelva a abrirla.',
  open: 'Abrir la foto {{position}} de {{caption}}',
  position: 'Foto {{position}} de {{total}}',
};
