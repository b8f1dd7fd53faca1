import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/sites';

export const sites: Translation<typeof english.sites> = {
  listLabel: 'Sitios',
  subtitle: 'Dónde inspecciona y quién recibe las puntuaciones',
  search: 'Buscar sitios',
  add: 'Agregar sitio',
  scoresGoTo: 'Destinatarios',
  escalation: 'Escalamiento',
  noRule: 'Sin regla',
  empty: {
    title: 'Aún no hay sitios',
    description:
      'Un sitio es un edificio, y sus áreas son los espacios que se inspeccionan. Agregue uno o impórtelos todos de una hoja de cálculo.',
  },
  area: {
    count_one: '{{count, number}} área',
    count_other: '{{count, number}} áreas',
    none: 'Sin áreas',
  },
  recipient: {
    count_one: '{{count, number}} destinatario',
    count_other: '{{count, number}} destinatarios',
    none: 'Sin destinatarios',
  },
  back: 'Todos los sitios',
  notFound: 'No se encontró este sitio',
  edit: 'Editar sitio',
  archivedNotice:
    'Este sitio está archivado. Los teléfonos ya no lo ofrecen, y sus inspecciones pasadas siguen en los informes.',
  noRecipientsNotice: 'Nadie recibe por correo las puntuaciones de este sitio.',
  dialog: {
    recipients: 'Destinatarios',
    recipientsHint:
      'Reciben la puntuación, las notas y las fotos de cada inspección, y no necesitan cuenta. Escriba las direcciones, o péguelas de un correo o una hoja de cálculo.',
    invalidRecipient: '“{{entry}}” no es una dirección como nombre@example.org',
    rule: 'Regla de escalamiento',
    noRulesHint: 'Agregue una en Escalamiento y luego elíjala aquí.',
  },
  restore: 'Restaurar sitio',
  archive: {
    button: 'Archivar sitio',
    title: '¿Archivar {{name}}?',
    text_one:
      'Tiene {{count, number}} orden de trabajo abierta. Archivar no cancela nada: el trabajo abierto sigue con su responsable y aún puede escalar. Los teléfonos dejan de ofrecer el sitio para trabajo nuevo.',
    text_other:
      'Tiene {{count, number}} órdenes de trabajo abiertas. Archivar no cancela nada: el trabajo abierto sigue con su responsable y aún puede escalar. Los teléfonos dejan de ofrecer el sitio para trabajo nuevo.',
    link: 'Ver sus órdenes de trabajo',
  },
};
