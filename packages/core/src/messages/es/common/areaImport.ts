import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/areaImport';

export const areaImport: Translation<typeof english.areaImport> = {
  noHeader:
    'No se encontró el encabezado. Agregue una fila con los nombres de las columnas Sitio y Área',
  noRows: 'No hay filas debajo del encabezado',
  ambiguousTotal:
    'Parece un total, así que borre la fila. Si es un área real, agréguela en la página de su sitio',
  unclosedQuote: 'Hay comillas sin cerrar',
  strayQuote:
    'Una celda tiene tabulaciones y saltos de línea. Busque unas comillas sueltas, que unen filas',
  tooManyCells:
    'Hay más celdas que en el encabezado. Ponga entre comillas los nombres con coma o punto y coma',
  differentHeadings:
    'Estos encabezados difieren de los de la fila {{row}}. Pegue una sola tabla, desde sus encabezados',
  repeatedCode: 'El código {{code}} también se usa para {{name}}, en la fila {{row}}',
  ambiguousSite: 'Hay más de un sitio llamado {{name}}. Primero cambie el nombre de uno',
  site: {
    empty: 'La celda Sitio está vacía',
    formulaError: 'La celda Sitio muestra el error de hoja de cálculo {{value}}',
    tooLong: 'La celda Sitio tiene más de {{maxLength}} caracteres',
    repeatedColumn: 'Hay más de una columna llamada Sitio',
  },
  area: {
    empty: 'La celda Área está vacía',
    formulaError: 'La celda Área muestra el error de hoja de cálculo {{value}}',
    tooLong: 'La celda Área tiene más de {{maxLength}} caracteres',
    repeatedColumn: 'Hay más de una columna llamada Área',
  },
  code: {
    formulaError: 'La celda Código muestra el error de hoja de cálculo {{value}}',
    tooLong: 'La celda Código tiene más de {{maxLength}} caracteres',
    repeatedColumn: 'Hay más de una columna llamada Código',
  },
  summary_one: 'El texto tiene {{count}} fila no válida.',
  summary_other: 'El texto tiene {{count}} filas no válidas.',
};
