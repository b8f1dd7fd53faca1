import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/results';

export const results: Translation<typeof english.results> = {
  pass: 'Aprobada',
  fail: 'No aprobada',
  critical: '{{band}} (punto crítico)',
  partial: '{{band}} (parcial)',
  criticalPartial: '{{band}} (punto crítico, parcial)',
  progress: '{{answeredCount}} de {{itemCount}} respondidos',
  labelsAndMore: '{{labels}}; y {{otherCount}} más',
  notices: {
    criticalFailed_one: 'Falló un punto crítico: {{labels}}',
    criticalFailed_other: 'Fallaron {{count}} puntos críticos: {{labels}}',
    criticalUnanswered_one: 'No se respondió un punto crítico: {{labels}}',
    criticalUnanswered_other: 'No se respondieron {{count}} puntos críticos: {{labels}}',
    criticalNotApplicable_one: 'Un punto crítico se marcó N/A: {{labels}}',
    criticalNotApplicable_other: '{{count}} puntos críticos se marcaron N/A: {{labels}}',
    answerMissing_one: 'Falta una respuesta obligatoria: {{labels}}',
    answerMissing_other: 'Faltan {{count}} respuestas obligatorias: {{labels}}',
    photoMissing_one: 'Falta una foto obligatoria: {{labels}}',
    photoMissing_other: 'Faltan {{count}} fotos obligatorias: {{labels}}',
  },
};
