import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/findings';

export const findings: Translation<typeof english.findings> = {
  title: 'Ya se reportó',
  advice:
    'Este punto ya tiene una orden de trabajo. Agregue lo que encontró, con su nota y sus fotos, o cree otra.',
  add: 'Agregar mi hallazgo',
};
