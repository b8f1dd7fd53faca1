import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/templateImport';

export const templateImport: Translation<typeof english.templateImport> = {
  items_one: '{{count, number}} punto',
  items_other: '{{count, number}} puntos',
  sections_one: '{{count, number}} sección',
  sections_other: '{{count, number}} secciones',
  unlistedItems_one:
    '{{name}} también tiene {{count, number}} punto que no está en esta lista. Se conserva.',
  unlistedItems_other:
    '{{name}} también tiene {{count, number}} puntos que no están en esta lista. Se conservan.',
  pasteProblems: 'Corrija u omita las filas que tienen un problema',
  created: 'Plantilla nueva {{name}}: {{contents}}',
  updated: 'Nueva versión de {{name}}: {{contents}}',
  problem: '{{name}}: {{problem}}',
  archived: '{{name}} está archivada, y así queda. Use otro nombre para crear una plantilla nueva.',
  tooManyItems:
    '{{itemCount, number}} puntos superan el límite de {{maxCount}}. Omita algunas secciones o filas, e impórtelas después con otro nombre.',
  withinLimit:
    '{{name}} ya está dentro del límite de {{maxCount}} puntos. Después puede importar las demás secciones con otro nombre.',
  chooseSections: 'Secciones de {{name}} por importar',
  sectionOption: '{{name}} ({{itemCount, number}})',
  noSection: 'Sin sección',
  makeSection: 'Convertir en sección',
  makeItem: 'Convertir en punto',
  export: 'Exportar a Excel',
  exportFailed: 'No se pudo crear el archivo. Revise su conexión e intente de nuevo.',
  notInList: 'No es parte de la lista',
  emptyHeading: 'Es un título sin puntos',
  unknownScale: '“{{value}}” no es una escala como 0 a 5 o Cumple / No cumple',
  noLimits: 'Ninguna lectura lo hará fallar hasta que defina sus límites en la plantilla',
  notNumber: '“{{value}}” no es un número como 1.5',
  notFlag: '“{{value}}” no es Sí ni No',
  weight: 'Peso {{weight}}',
  scales: {
    rating: '0 a {{maxRating}}',
    number: 'Número',
    choice: 'Una opción',
    multipleChoice: 'Varias opciones',
    text: 'Texto',
    signature: 'Firma',
  },
  photo: {
    none: 'Nunca',
    on_failure: 'Si falla',
    always: 'Siempre',
  },
};
