import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/rounds';

export const rounds: Translation<typeof english.rounds> = {
  position: 'Área {{areaNumber, number}} de {{areaCount, number}}',
  submitAndNext: 'Enviar y seguir',
  submitAndFinish: 'Enviar y terminar',
  options: 'Opciones de la ronda',
  skip: 'Saltar esta área',
  chooseAnother: 'Elegir otra área',
  noOtherArea: 'No queda otra área en esta ronda.',
  stop: 'Detener la ronda',
  draftKept: 'Si sale de esta área, lo que ingresó queda en Inicio como borrador.',
  sections: { next: 'Por hacer', skipped: 'Saltadas', other: 'Estas también cuentan' },
  summary: {
    title: 'Resumen de la ronda',
    complete: 'Aquí no queda nada pendiente',
    stillDue: 'Aún pendiente',
    inspected: 'Inspeccionadas',
    failed: 'No aprobadas',
    empty: 'No inspeccionó ningún área en esta ronda.',
  },
};
