import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/areas';

export const areas: Translation<typeof english.areas> = {
  title: 'Áreas',
  search: 'Buscar áreas',
  add: 'Agregar área',
  empty: {
    title: 'Aún no hay áreas',
    description: 'Este sitio se podrá inspeccionar cuando tenga un área, como una sala o un piso.',
  },
  edit: 'Editar área',
  code: 'Código (opcional)',
  codeHint: 'Un número de sala que los inspectores pueden buscar',
  duplicate: {
    name: {
      active: 'Otra área de este sitio tiene este nombre',
      archived: 'Un área archivada de este sitio tiene este nombre',
    },
    code: {
      active: 'Otra área de este sitio tiene este código',
      archived: 'Un área archivada de este sitio tiene este código',
    },
  },
  groupName: {
    heading: 'Piso o grupo',
    label: 'Piso o grupo (opcional)',
    hint: 'Las listas y los informes muestran juntas sus áreas',
  },
  typeName: {
    heading: 'Tipo',
    label: 'Tipo (opcional)',
    hint: 'Por ejemplo, Baño. Una plantilla puede ser para ciertos tipos',
  },
};
