import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/requests';

export const requests: Translation<typeof english.requests> = {
  assigneeRequired: 'Elija quién recibe las solicitudes de este sitio',
};
