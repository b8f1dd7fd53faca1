import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/doorLabels';

export const doorLabels: Translation<typeof english.doorLabels> = {
  print: 'Imprimir etiquetas',
  printOne: 'Imprimir etiqueta',
  download: 'Descargar PDF',
  purpose:
    'Pegue una en cada puerta. El inspector la escanea con la cámara del teléfono para abrir esa área.',
  selection: 'Etiquetas para',
  allAreas: 'Todas las áreas ({{areaCount, number}})',
  chosenAreas: 'Áreas elegidas',
  areaRequired: 'Elija al menos un área',
  sheet: 'Hoja de etiquetas',
  sheets: {
    a4: 'A4, {{labelCount}} etiquetas ({{productName}})',
    'us-letter': 'Carta, {{labelCount}} etiquetas ({{productName}})',
  },
  usedCount: 'Etiquetas ya usadas',
  usedCountHint: 'Si la primera hoja está empezada. Cuente desde arriba, fila por fila.',
  summary_one: 'Necesita {{count, number}} hoja. Imprima a tamaño real (100%).',
  summary_other: 'Necesita {{count, number}} hojas. Imprima a tamaño real (100%).',
  replace: {
    action: 'Reemplazar etiqueta',
    title: '¿Reemplazar la etiqueta de {{name}}?',
    text: 'La etiqueta de la puerta dejará de funcionar, y también cualquier foto de ella. Hágalo si se le da un mal uso. Si se perdió o se gastó, solo imprímala de nuevo.',
    done: 'La etiqueta anterior ya no funciona. Imprima la nueva.',
  },
};
