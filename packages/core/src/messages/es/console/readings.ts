import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/readings';

export const readings: Translation<typeof english.readings> = {
  title: 'Historial de lecturas',
  value: 'Lectura',
  count_one: '{{count, number}} lectura',
  count_other: '{{count, number}} lecturas',
  failingCount_one: '{{count, number}} fuera de los límites',
  failingCount_other: '{{count, number}} fuera de los límites',
  minValue: 'Mín. {{limit}}',
  maxValue: 'Máx. {{limit}}',
  chartLabel: 'Historial de {{label}}. Use las flechas para pasar de una lectura a otra.',
  truncated: 'Se omiten las lecturas más antiguas. Elija un periodo más corto para verlas.',
};
