import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/due';

export const due: Translation<typeof english.due> = {
  title: 'Por inspeccionar',
  nothingDue: 'Por ahora no tiene nada por inspeccionar.',
  notDownloaded: 'Faltan datos por descargar, así que algunas pueden estar ya hechas.',
  areasLeft_one: 'Falta {{count, number}} área',
  areasLeft_other: 'Faltan {{count, number}} áreas',
  inspectionsLeft_one: 'Falta {{count, number}} inspección',
  inspectionsLeft_other: 'Faltan {{count, number}} inspecciones',
  sample_one: '{{count, number}} área a elegir',
  sample_other: '{{count, number}} áreas a elegir',
  sampleLeft_one: '{{count, number}} área más, a elegir',
  sampleLeft_other: '{{count, number}} áreas más, a elegir',
  deadline: 'Hasta el {{day}}',
  next: 'Sigue: {{areaName}}',
  nextWithDate: 'Sigue: {{areaName}}. Última inspección: {{day}}',
  continueRound: 'Continúe su ronda en {{areaName}}',
};
