import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/serviceLevels';

export const serviceLevels: Translation<typeof english.serviceLevels> = {
  overdue: 'Vencida',
  completedLate: 'Completada tarde',
  lateBy: '{{duration}} después del plazo',
  missedDueTime: 'Primer vencimiento: {{time}}',
  workingTime: {
    day_one: '{{count}} día hábil',
    day_other: '{{count}} días hábiles',
    hour_one: '{{count}} hora hábil',
    hour_other: '{{count}} horas hábiles',
    minute_one: '{{count}} minuto hábil',
    minute_other: '{{count}} minutos hábiles',
  },
  issues: {
    dueMinutes: 'Escriba un tiempo de 1 minuto a 365 días, en minutos enteros',
    weekdays: 'Elija al menos un día',
    clockTime: 'Escriba una hora como 08:30',
    tooManyHolidays: 'Una regla puede tener {{maxCount}} feriados como máximo',
  },
};
