import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/emailLayout';

export const emailLayout: Translation<typeof english.emailLayout> = {
  signature: 'Enviado por Tallywalk para {{organisationName}}',
};
