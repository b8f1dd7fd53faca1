import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/itemOrders';

export const itemOrders: Translation<typeof english.itemOrders> = {
  checkFix: '{{name}} se resolvió {{day}}. ¿Sigue bien?',
  createNew: 'Crear otra',
  colleagueOrder: 'La creó otra persona. Ella, el responsable y los supervisores ven los detalles.',
};
