import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/actions';

export const actions: Translation<typeof english.actions> = {
  save: 'Guardar',
  cancel: 'Cancelar',
  close: 'Cerrar',
  edit: 'Editar',
  archive: 'Archivar',
  restore: 'Restaurar',
  retry: 'Reintentar',
  togglePasswordVisibility: 'Mostrar u ocultar la contraseña',
};
