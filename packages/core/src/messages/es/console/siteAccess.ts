import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/siteAccess';

export const siteAccess: Translation<typeof english.siteAccess> = {
  sites: 'Sitios',
  allSites: 'Todos los sitios',
  allSitesHint: 'También los que agregue después.',
  someSites: 'Solo algunos sitios',
  noSites: 'Sin sitios',
  siteCount_one: '{{count, number}} sitio',
  siteCount_other: '{{count, number}} sitios',
  chosenSites: 'Sus sitios',
  search: 'Escriba un sitio o un cliente',
  clientSites: 'Todos los sitios de {{clientName}} ({{siteCount}})',
  archivedSite: '{{name}} (archivado)',
  clear: 'Quitar todos sus sitios',
  staffWithoutSites: 'Sin sitios, solo ve sus propias órdenes de trabajo.',
  clientWithoutSites: 'Sin sitios, no ve nada.',
  moreNames_one: '{{count, number}} más',
  moreNames_other: '{{count, number}} más',
  clientName: 'Cliente',
  clientNameHint: 'Opcional. El cliente al que pertenece este sitio.',
  clientSubtitle: 'Cliente: {{clientName}}',
  people: {
    title: 'Personas',
    description: 'Ven las inspecciones y los informes de este sitio.',
    empty: 'No se ha agregado a nadie a este sitio.',
    withAllSites: 'Con todos los sitios: {{names}}.',
    add: 'Agregar personas',
    addTitle: 'Agregar personas a {{siteName}}',
    submit: 'Agregar',
    hint: 'No aparecen quienes tienen todos los sitios. A una persona nueva, agréguela primero en Usuarios.',
    required: 'Elija al menos una persona',
    added_one: 'Se agregó {{count, number}} persona',
    added_other: 'Se agregaron {{count, number}} personas',
    remove: 'Quitar de este sitio',
    removed: 'Se quitó a {{name}} de este sitio',
  },
  noAccess: {
    title: 'Aún no tiene sitios',
    staff:
      'Pida a su administrador que le asigne algunos. Sus propios trabajos están en Órdenes de trabajo.',
    client: 'Pida a {{organisationName}} que le dé acceso a los suyos.',
  },
  noClientInspections: 'Las inspecciones de sus sitios aparecerán aquí.',
  missingRecordHint:
    'Puede ser de un sitio que usted no tiene, o el enlace puede estar incompleto.',
};
