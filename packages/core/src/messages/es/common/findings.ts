import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/findings';

export const findings: Translation<typeof english.findings> = {
  title: 'Ya se reportó',
  advice:
    'Alguien ya se ocupa de esto. Agregue lo que encontró, con su nota y sus fotos, o cree otra orden de trabajo.',
  add: 'Agregar mi hallazgo',
};
