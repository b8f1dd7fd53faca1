import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/newInspection';

export const newInspection: Translation<typeof english.newInspection> = {
  title: 'Nueva inspección',
  nextAreaTitle: 'Siguiente área',
  changeTemplateTitle: 'Cambiar plantilla',
  pickers: {
    site: {
      step: 'Paso 1 de 3: elija un sitio',
      search: 'Buscar sitios',
      others: 'Otros sitios',
      empty: 'Aún no hay sitios. Consulte a su administrador y luego sincronice.',
      noMatch: 'Ningún sitio coincide. Revise lo que escribió o use menos letras.',
    },
    area: {
      step: 'Paso 2 de 3: elija un área',
      search: 'Buscar áreas',
      others: 'Otras áreas',
      empty: 'Este sitio aún no tiene áreas. Consulte a su administrador y luego sincronice.',
      noMatch: 'Ningún área coincide. Pruebe con parte de su nombre o con su código.',
    },
    template: {
      step: 'Paso 3 de 3: elija una plantilla',
      search: 'Buscar plantillas',
      others: 'Otras plantillas',
      empty: 'Aún no hay plantillas. Consulte a su administrador y luego sincronice.',
      noMatch: 'Ninguna plantilla coincide. Revise lo que escribió o use menos letras.',
    },
  },
  recent: 'Recientes',
  upNext: 'A continuación',
  forAreaType: 'Para el tipo de área {{typeName}}',
  groupProgress: '{{groupName}} · {{doneCount}} de {{areaCount}} hoy',
  doneToday: 'Inspeccionadas hoy',
  notInspected: 'Aún sin inspeccionar',
  otherTemplatesOnly: 'Última inspección con otra plantilla',
  notDownloaded: 'Falta descargar las inspecciones anteriores',
  notInspectedSince: 'Sin inspeccionar desde el {{date}}',
  inspected: 'Inspeccionada: {{daysAgo}}',
  itemCount_one: '{{count}} punto',
  itemCount_other: '{{count}} puntos',
};
