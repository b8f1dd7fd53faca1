import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/summaryEmail';

export const summaryEmail: Translation<typeof english.summaryEmail> = {
  subject: 'Resumen diario de {{location}}: {{inspections}}, {{failures}}',
  heading: 'Resumen diario, {{date}}',
  sites_one: '{{count, number}} sitio',
  sites_other: '{{count, number}} sitios',
  inspections_one: '{{count, number}} inspección',
  inspections_other: '{{count, number}} inspecciones',
  failures_one: '{{count, number}} no aprobada',
  failures_other: '{{count, number}} no aprobadas',
  noFailures: 'ninguna sin aprobar',
  counts: '{{inspections}}, {{failures}}',
  average: '{{location}}. Puntuación promedio: {{score}}',
  titles: { failed: 'No aprobadas', passed: 'Aprobadas', sites: 'Puntuación promedio por sitio' },
  failingItems: 'Requiere atención: {{labels}}',
  omitted_one: 'Y {{count, number}} más, con igual o mayor puntuación.',
  omitted_other: 'Y {{count, number}} más, con igual o mayor puntuación.',
  footer:
    'Incluye las inspecciones que llegaron desde su último resumen. Cada enlace abre el informe completo, no necesita cuenta y funciona durante {{dayCount}} días.',
};
