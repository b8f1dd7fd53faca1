import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/team';

export const team: Translation<typeof english.team> = {
  title: 'Por inspector',
  description: 'De más a menos inspecciones',
  inspector: 'Inspector',
  median: 'Tiempo mediano',
  seconds: '{{seconds}} s',
  minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  rowSummary_one: '{{count, number}} inspección, en {{median}}',
  rowSummary_other: '{{count, number}} inspecciones, mediana de {{median}}',
  definition:
    'El tiempo de una inspección va desde su inicio hasta su envío, con las pausas. El promedio también refleja las áreas que inspecciona cada persona. No se cuentan las inspecciones anuladas.',
};
