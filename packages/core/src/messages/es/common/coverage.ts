import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/coverage';

export const coverage: Translation<typeof english.coverage> = {
  percent: '{{percent}} de cobertura',
  soFar: '{{completedCount, number}} de {{requiredCount, number}} hasta ahora',
  inspectedAreas_one: '{{inspectedAreaCount, number}} de {{count, number}} área inspeccionada',
  inspectedAreas_other: '{{inspectedAreaCount, number}} de {{count, number}} áreas inspeccionadas',
  outstanding: {
    due_one: '{{count, number}} pendiente',
    due_other: '{{count, number}} pendientes',
    missed_one: '{{count, number}} omitida',
    missed_other: '{{count, number}} omitidas',
    excused_one: '{{count, number}} justificada',
    excused_other: '{{count, number}} justificadas',
  },
};
