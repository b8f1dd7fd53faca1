import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/dailySummary';

export const dailySummary: Translation<typeof english.dailySummary> = {
  statuses: {
    pending: 'Próximo resumen diario',
    retrying: 'El resumen se reintentará',
    sent: 'Enviado en un resumen',
    failed: 'El resumen falló',
  },
};
