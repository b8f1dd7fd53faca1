import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/setupChecklist';

export const setupChecklist: Translation<typeof english.setupChecklist> = {
  title: 'Configure Tallywalk',
  progress: '{{doneCount}} de {{total}} listos',
  hide: 'Ocultar',
  done: 'Listo',
  addByHand: 'Agregar a mano',
  sites: {
    title: 'Agregue sus sitios y áreas',
    description: 'Cada inspección es de un área.',
    action: 'Importar áreas',
  },
  templates: {
    title: 'Agregue una plantilla',
    description: 'Indica qué califican los inspectores.',
    action: 'Importar una lista',
  },
  users: {
    title: 'Agregue a su personal',
    description: 'Inspeccionan y corrigen desde sus teléfonos.',
    action: 'Importar personal',
  },
  recipients: {
    title: 'Elija quién recibe las puntuaciones',
    description:
      'Ningún sitio tiene destinatarios aún. Seleccione sitios para agregarlos a varios a la vez.',
    action: 'Agregar destinatarios',
  },
  escalation: {
    title: 'Elija a quién avisar del trabajo vencido',
    description: 'Ningún sitio tiene una regla de escalamiento aún.',
    action: 'Configurar escalamiento',
  },
  schedules: {
    title: 'Planifique inspecciones periódicas',
    description: 'Opcional. Los teléfonos mostrarán lo pendiente, y los informes, lo omitido.',
    action: 'Programar inspecciones',
  },
};
