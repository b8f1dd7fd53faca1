import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/importing';

export const importing: Translation<typeof english.importing> = {
  unclosedQuote: 'Hay comillas sin cerrar',
  strayQuote:
    'Una celda tiene tabulaciones y saltos de línea. Busque unas comillas sueltas, que unen filas',
  tooManyCells:
    'Hay más celdas que en el encabezado. Ponga entre comillas los nombres con coma o punto y coma',
  differentHeadings:
    'Los encabezados de esta tabla difieren de los de la fila {{row}}. Importe una tabla a la vez',
  repeatedHeading: 'Hay más de una columna llamada {{column}}',
  empty: 'La celda {{column}} está vacía',
  formulaError: 'La celda {{column}} muestra el error de hoja de cálculo {{value}}',
  tooLong: 'La celda {{column}} tiene más de {{maxLength}} caracteres',
  unreadable: 'La celda {{column}} tiene caracteres que no se pueden leer',
  invalidEmail: '“{{value}}” no es una dirección como nombre@example.org',
  repeatedCode: 'El código {{code}} también se usa para {{name}}, en la fila {{row}}',
  differentName: '{{code}} es {{storedName}} aquí y {{name}} en la lista. Corrija uno de los dos',
  differentCode: '{{name}} es {{code}} aquí, y la lista da ese código a otra área',
  differentClient: 'Una fila anterior da a este sitio el cliente {{name}}',
  ambiguousSite: 'Hay más de un sitio llamado {{name}}. Primero cambie el nombre de uno',
  ambiguousArea:
    'Este sitio tiene más de un área llamada {{name}}. Agregue su código y su piso a la fila',
  repeatedArea:
    'Es la misma área de la fila {{row}}. Si es otra, dele su propio nombre, código o piso',
  archived: 'Está archivada, y así queda',
  similarSite:
    'El sitio nuevo {{name}} tiene casi las mismas áreas que {{storedName}}, que no está en la lista. ¿Cambió de nombre?',
  numericNames:
    'La mayoría de estas áreas tendría un número por nombre. Revise que la columna tenga nombres y no superficies.',
  exclusions: {
    aboveHeader: 'Está sobre los encabezados',
    repeatedHeader: 'Repite los encabezados',
    total: 'Es un total',
    noValues: 'No hay nada en las columnas elegidas',
    chosen: 'Usted lo eligió',
  },
};
