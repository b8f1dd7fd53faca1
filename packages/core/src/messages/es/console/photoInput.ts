import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/photoInput';

export const photoInput: Translation<typeof english.photoInput> = {
  label: 'Fotos (opcional)',
  add: 'Agregar fotos',
  remove: 'Quitar la foto {{position}}',
  unusable: 'Elija una foto JPEG, PNG o WebP de hasta 15 MB.',
};
