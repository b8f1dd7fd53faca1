import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/actions';

export const actions: Translation<typeof english.actions> = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  discard: 'Descartar',
  dismiss: 'Ocultar',
  keepEditing: 'Seguir editando',
  tryAgain: 'Reintentar',
  showMore_one: 'Mostrar {{count}} más',
  showMore_other: 'Mostrar {{count}} más',
};
