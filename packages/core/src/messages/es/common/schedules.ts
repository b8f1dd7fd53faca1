import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/schedules';

export const schedules: Translation<typeof english.schedules> = {
  genericName: 'Inspecciones programadas',
  intervals: {
    day_one: 'al día',
    day_other: 'cada {{count}} días',
    week_one: 'por semana',
    week_other: 'cada {{count}} semanas',
    month_one: 'al mes',
    month_other: 'cada {{count}} meses',
  },
  everyArea: {
    all_one: 'Cada área una vez {{interval}}, desde el {{date}}.',
    all_other: 'Cada área {{count}} veces {{interval}}, desde el {{date}}.',
    chosen_one: 'Cada área elegida una vez {{interval}}, desde el {{date}}.',
    chosen_other: 'Cada área elegida {{count}} veces {{interval}}, desde el {{date}}.',
  },
  sample: {
    all_one: 'Un área cualquiera {{interval}} en cada sitio, desde el {{date}}.',
    all_other: '{{count}} áreas cualesquiera {{interval}} en cada sitio, desde el {{date}}.',
    chosen_one: 'Una de las áreas elegidas {{interval}} en cada sitio, desde el {{date}}.',
    chosen_other: '{{count}} de las áreas elegidas {{interval}} en cada sitio, desde el {{date}}.',
  },
  weekdays: {
    short: 'lun,mar,mié,jue,vie,sáb,dom',
    long: 'lunes,martes,miércoles,jueves,viernes,sábado,domingo',
  },
  onWeekdays: 'Solo en {{dayNames}}.',
  lastDay: 'El último día es el {{date}}.',
  issues: {
    count: 'Escriba un número entero de 1 a {{max}}',
    noTemplate: 'Elija una plantilla',
    noSites: 'Elija al menos un sitio',
    noWeekdays: 'Elija al menos un día',
    earlyStart: 'Elija una fecha de 2000 en adelante',
    tooManyPeriods: 'Elija menos días o menos sitios',
    tooManySchedules: 'Ya hay {{max}} programaciones. Pida a un administrador que elimine una',
    noReason: 'Escriba un motivo',
    notEnded: 'Elija un día anterior a hoy',
    noEndedPeriod: 'Ningún periodo terminó en estos días',
  },
};
