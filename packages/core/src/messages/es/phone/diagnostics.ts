import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/diagnostics';

export const diagnostics: Translation<typeof english.diagnostics> = {
  summary:
    'La versión de la aplicación y los errores recientes, para su administrador. Sin nombres, notas ni fotos.',
  share: 'Compartir diagnóstico',
  shareFailed: 'No se pudo compartir. Intente de nuevo.',
};
