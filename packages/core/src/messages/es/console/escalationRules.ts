import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/escalationRules';

export const escalationRules: Translation<typeof english.escalationRules> = {
  title: 'Reglas de escalamiento',
  subtitle:
    'Cuándo vence una orden de trabajo y a quién se avisa si se retrasa, además de su responsable y de quien la creó',
  empty: {
    title: 'Aún no hay reglas de escalamiento',
    description:
      'Sin una regla, nadie recibe un correo cuando una orden de trabajo se retrasa. Una regla predeterminada cubre todos los sitios.',
  },
  add: 'Agregar regla',
  edit: 'Editar',
  editLabel: 'Editar {{name}}',
  editTitle: 'Editar regla',
  usage_one: 'Se usa en {{count, number}} sitio',
  usage_other: 'Se usa en {{count, number}} sitios',
  unused: 'Sin usar',
  chooseForSite: 'Elíjala en un sitio',
  name: 'Nombre',
  level: {
    add: 'Agregar nivel',
    remove: 'Quitar el nivel {{level}}',
    delay: 'Retraso',
    unit: 'Unidad',
    recipients: 'A quién enviar el correo',
    defaultRecipients: 'Los administradores',
    noMatches: 'Nadie más coincide',
  },
  units: {
    minute: 'minutos',
    hour: 'horas',
    day: 'días',
  },
  summary: {
    noLevels: 'Las órdenes de trabajo vencidas no se escalan.',
    immediateLevel: 'Cuando una orden de trabajo vence, se envía un correo a {{names}}',
    firstLevel:
      'Cuando una orden de trabajo lleva {{delay}} de retraso, se envía un correo a {{names}}',
    laterLevel: 'con {{delay}} de retraso, a {{names}}',
    admins: 'los administradores',
  },
};
