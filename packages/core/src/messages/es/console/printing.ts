import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/printing';

export const printing: Translation<typeof english.printing> = {
  print: 'Imprimir',
  failed: 'No se imprimió nada. {{reason}}',
  tooManyRows:
    'La lista tiene más de {{maxCount, number}} filas. Use más filtros e imprímala por partes.',
  noAreas:
    'Esta impresión solo tiene las áreas de los sitios que usted abrió. El botón Imprimir de la página las incluye todas.',
  rowCount: {
    inspection_one: '{{count, number}} inspección',
    inspection_other: '{{count, number}} inspecciones',
    workOrder_one: '{{count, number}} orden de trabajo',
    workOrder_other: '{{count, number}} órdenes de trabajo',
  },
  time: 'Impreso el {{time}}',
};
