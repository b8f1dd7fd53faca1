import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/fields';

export const fields: Translation<typeof english.fields> = {
  name: 'Nombre',
  email: 'Correo',
  password: 'Contraseña',
  site: 'Sitio',
  area: 'Área',
  code: 'Código',
  template: 'Plantilla',
  status: 'Estado',
  result: 'Resultado',
  actions: 'Acciones',
};
