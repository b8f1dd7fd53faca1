import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/time';

const dateFormats = {
  short: '{{day}} {{month}}',
  long: '{{day}} de {{month}}',
  shortWithYear: '{{dayAndMonth}} {{year}}',
  longWithYear: '{{dayAndMonth}} de {{year}}',
};

export const time: Translation<typeof english.time> = {
  months: {
    short: 'ene,feb,mar,abr,may,jun,jul,ago,sep,oct,nov,dic',
    long: 'enero,febrero,marzo,abril,mayo,junio,julio,agosto,septiembre,octubre,noviembre,diciembre',
  },
  dayFirst: dateFormats,
  // Spanish writes the day before a month's name in every country.
  monthFirst: dateFormats,
  am: '{{time}} a. m.',
  pm: '{{time}} p. m.',
  range: '{{start}} al {{end}}',
  monthWithYear: '{{month}} de {{year}}',
  monthRange: '{{start}} a {{end}}',
  periods: { thisMonth: 'Este mes', lastMonth: 'Mes pasado', lastQuarter: 'Trimestre pasado' },
  cityTime: 'hora de {{cityName}}',
  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
  daysAgo_one: 'Hace {{count}} día',
  daysAgo_other: 'Hace {{count}} días',
  lessThanMinute: 'menos de un minuto',
  days_one: '{{count}} día',
  days_other: '{{count}} días',
  hours_one: '{{count}} hora',
  hours_other: '{{count}} horas',
  minutes_one: '{{count}} minuto',
  minutes_other: '{{count}} minutos',
};
