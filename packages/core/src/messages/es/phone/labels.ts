import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/labels';

export const labels: Translation<typeof english.labels> = {
  title: 'Etiqueta de puerta',
  problems: {
    unknown: 'Esta etiqueta es desconocida o fue reemplazada. Pida una nueva a su supervisor.',
    otherSite: 'Esta etiqueta es de un sitio que usted no tiene, o fue reemplazada.',
    notDownloaded:
      'Este teléfono no conoce esta etiqueta. Puede ser nueva, haber sido reemplazada o ser de otro sitio. La aplicación lo revisa al sincronizar.',
    archived: '{{areaName}} ya no está en uso.',
  },
  alreadyOpen: 'Ya está inspeccionando esta área. Termine primero esta orden de trabajo.',
  openPage: 'Reportar un problema',
  noBrowser: 'Este teléfono no tiene un navegador para abrir la página.',
};
