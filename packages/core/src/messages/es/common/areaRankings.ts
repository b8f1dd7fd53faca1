import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/areaRankings';

export const areaRankings: Translation<typeof english.areaRankings> = {
  lowest: {
    title: 'Áreas más bajas',
    description: 'En todos los sitios de este informe',
    average: 'Promedio',
  },
  skipped: {
    title: 'Áreas sin inspeccionar',
    description_one: '{{count, number}} área se inspeccionó en el periodo anterior y no en este',
    description_other:
      '{{count, number}} áreas se inspeccionaron en el periodo anterior y no en este',
    average: 'Último promedio',
  },
  noDecline: {
    heading: 'No bajó el promedio de ningún sitio',
    warning_one: 'Pero {{count, number}} área del periodo anterior quedó sin inspeccionar.',
    warning_other: 'Pero {{count, number}} áreas del periodo anterior quedaron sin inspeccionar.',
  },
};
