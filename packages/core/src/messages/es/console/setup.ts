import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/setup';

export const setup: Translation<typeof english.setup> = {
  archivedChip: 'En archivo',
  rowActions: 'Acciones para {{name}}',
  saved: 'Se guardó {{name}}',
  archived: 'Se archivó {{name}}',
  restored: 'Se restauró {{name}}',
  merge: {
    title: 'Aún no se guardó. Otra persona acaba de cambiar esto.',
    text: 'El formulario ya tiene los cambios de ambos. Revíselo y vuelva a guardar.',
    conflicts: 'Donde ambos cambiaron lo mismo, quedará lo de usted. La otra persona guardó:',
    differentOrder: 'Un orden distinto',
    emptyValue: 'nada',
  },
  nextStep: {
    sites: {
      text: 'Ahora, {{link}}. Cada inspección es de un área.',
      link: 'agregue un sitio y sus áreas',
    },
    templates: {
      text: 'Ahora, {{link}}. Enumera lo que califican los inspectores.',
      link: 'cree una plantilla',
    },
    users: {
      text: 'Ahora, {{link}}. Recibirán un correo que explica cómo empezar en su teléfono.',
      link: 'invite a sus inspectores',
    },
  },
  duplicateName: {
    sites: {
      active: 'Otro sitio tiene este nombre',
      archived: 'Un sitio archivado tiene este nombre',
    },
    templates: {
      active: 'Otra plantilla tiene este nombre',
      archived: 'Una plantilla archivada tiene este nombre',
    },
    escalationRules: 'Otra regla tiene este nombre',
  },
};
