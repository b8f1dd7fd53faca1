import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/scoreEmail';

export const scoreEmail: Translation<typeof english.scoreEmail> = {
  subject: {
    complete: '{{score}}: {{location}}',
    partial: '{{score}} (parcial, {{progress}}): {{location}}',
  },
  criticalSubject: {
    complete: '{{score}} (punto crítico): {{location}}',
    partial: '{{score}} (punto crítico; parcial, {{progress}}): {{location}}',
  },
  passMark: 'Se aprueba con {{passThreshold}}.',
  criticalRule:
    'Si falla un punto crítico, la inspección no se aprueba, sea cual sea su puntuación.',
  partial: 'Esta inspección es parcial: {{progress}}.',
  button: 'Abrir el informe completo',
  failingItems_one: '1 punto con fallas',
  failingItems_other: '{{count}} puntos con fallas',
  noFailingItems: 'Ningún punto calificado requiere atención.',
  photos_one: '(1 foto en el informe)',
  photos_other: '({{count}} fotos en el informe)',
  sectionScores: 'Puntuación por sección',
  otherAnswers: 'Otras respuestas',
  footer:
    'Recibe este correo porque está en la lista de destinatarios de {{siteName}}. El enlace no necesita cuenta y funciona durante {{dayCount}} días.',
};
