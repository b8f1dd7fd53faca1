import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/inspections';

export const inspections: Translation<typeof english.inspections> = {
  areaLink: 'Todas las inspecciones de esta área',
  inspector: 'Inspector',
  filters: {
    allAreas: 'Área',
    failingItem: 'Punto con falla',
    allItems: 'Punto con falla',
    allInspectors: 'Inspector',
    anyResult: 'Resultado',
    failedItem: 'Falló: {{label}}',
    failedRemovedItem: 'Falló: un punto ya eliminado',
  },
  noMatches: {
    title: 'Ninguna inspección coincide',
    description: 'Elija un periodo más largo o quite los filtros.',
  },
  empty: {
    title: 'Aún no hay inspecciones',
    description:
      'Haga una en la app del teléfono. Aparecerá aquí en cuanto el teléfono se sincronice.',
  },
  location: 'Área y sitio',
  submitted: 'Enviada',
  failingItems: 'Puntos con falla',
  score: 'Puntuación',
  emailFailed: 'Falló el correo',
  scoreWithheld: 'Puntuación sin enviar',
  passMark: 'Aprueba con {{passThreshold}}',
  templateVersion: '{{name}}, versión {{version}}',
  duration: 'Duración',
  noWorkOrders: 'Ninguna surgió de esta inspección',
  items: {
    staffNote: 'Nota interna. Los clientes no la ven',
    signature: 'Firma de {{signerName}}',
    title: 'Puntos',
    failingOnly: 'Solo con falla',
    failing: 'Con falla',
    someFailing_one: '{{count, number}} punto, {{failingCount}} con falla',
    someFailing_other: '{{count, number}} puntos, {{failingCount}} con falla',
    noneFailing_one: '{{count, number}} punto, sin fallas',
    noneFailing_other: '{{count, number}} puntos, sin fallas',
  },
};
