import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/voiding';

export const voiding: Translation<typeof english.voiding> = {
  reasonRequired: 'Indique por qué se anula',
  voided: 'Anulada',
  byline: 'Anulada por {{name}} el {{time}}',
  reason: 'Motivo: {{reason}}',
  effect: 'No cuenta en ningún informe ni programación.',
};
