import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/validation';

export const validation: Translation<typeof english.validation> = {
  invalid: 'Esto no es válido',
};
