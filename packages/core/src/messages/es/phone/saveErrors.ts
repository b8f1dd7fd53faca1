import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/saveErrors';

export const saveErrors: Translation<typeof english.saveErrors> = {
  storage_full: 'No se guardó. Libere espacio en este teléfono e intente de nuevo.',
  unexpected: 'No se guardó porque algo falló en la aplicación. Intente de nuevo.',
};
