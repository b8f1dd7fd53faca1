import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/content';

export const content: Translation<typeof english.content> = {
  loadFailed: 'No se pudo cargar',
  loading: 'Cargando',
  refreshFailed: 'No se pudo actualizar y puede estar desactualizado.',
  goTo: 'Ir a {{pageName}}',
  records: {
    inspection: {
      title: 'Inspección',
      notFound: 'Inspección no encontrada',
      missing: 'Esta inspección no está aquí',
    },
    workOrder: {
      title: 'Orden de trabajo',
      notFound: 'Orden de trabajo no encontrada',
      missing: 'Esta orden de trabajo no está aquí',
    },
  },
  missingRecordHint:
    'Puede que siga en un teléfono sin sincronizar o que el enlace esté incompleto.',
  newSite: 'Sitio nuevo',
  newArea: 'Área nueva',
  newTemplate: 'Plantilla nueva',
  newUser: 'Usuario nuevo',
  newestFirst: 'Lo más reciente primero',
};
