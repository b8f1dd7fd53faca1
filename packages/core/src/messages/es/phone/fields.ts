import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/fields';

export const fields: Translation<typeof english.fields> = {
  choose: 'Elegir',
  done: 'Listo',
  clearSearch: 'Borrar búsqueda',
  search: 'Buscar',
  noMatches: 'No hay coincidencias',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  tooLong_one: 'Sobra {{count, number}} carácter. El límite es {{maxLength}}.',
  tooLong_other: 'Sobran {{count, number}} caracteres. El límite es {{maxLength}}.',
};
