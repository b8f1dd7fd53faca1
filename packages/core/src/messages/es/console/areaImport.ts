import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/areaImport';

export const areaImport: Translation<typeof english.areaImport> = {
  title: 'Pegar de hoja de cálculo',
  rows: 'Filas',
  rowsHint:
    'Copie las columnas Sitio, Área y, si la tiene, Código, con sus encabezados. Las demás columnas se ignoran, y las áreas que ya tiene no se agregan de nuevo.',
  example: 'Sitio, Área, Código\nSede, Recepción, 001\nSede, Cocina, 1.10',
  excerpt:
    'Se muestran las primeras {{shownCount}} de {{lineCount, number}} líneas. Pegue de nuevo para reemplazarlas, o {{link}}.',
  clearLink: 'bórrelas',
  preview: 'Vista previa',
  row: 'Fila',
  invalidRows: 'No se agregó nada. Corrija las filas de abajo y repita la vista previa.',
  tooLarge: 'Pegue como máximo {{rowCount, number}} filas o {{megabyteCount}} MB a la vez.',
  issues: {
    title: 'Filas por corregir',
    description: 'Contadas desde la primera fila que pegó',
    problem: 'Problema',
  },
  imported: 'Se importó: {{summary}}',
  outcomes: {
    created: 'Nueva',
    updated: 'Código nuevo',
    unchanged: 'Ya existe',
    repeated: 'Repetida',
  },
  summary: {
    createdSiteCount_one: '{{count, number}} sitio nuevo',
    createdSiteCount_other: '{{count, number}} sitios nuevos',
    createdAreaCount_one: '{{count, number}} área nueva',
    createdAreaCount_other: '{{count, number}} áreas nuevas',
    updatedAreaCount_one: '{{count, number}} código nuevo',
    updatedAreaCount_other: '{{count, number}} códigos nuevos',
    unchangedCount_one: '{{count, number}} fila sin cambios',
    unchangedCount_other: '{{count, number}} filas sin cambios',
  },
  ready: 'Listo para importar',
  nothingToAdd: 'Nada que agregar',
  submit: 'Importar',
  repeatedRows_one:
    '{{count, number}} fila no agregará nada, porque una fila anterior nombra la misma área. Si son áreas distintas, dé a cada una su propio nombre o código.',
  repeatedRows_other:
    '{{count, number}} filas no agregarán nada, porque una fila anterior nombra la misma área. Si son áreas distintas, dé a cada una su propio nombre o código.',
  omittedRows: 'y {{count, number}} más',
};
