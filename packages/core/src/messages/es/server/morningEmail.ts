import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/morningEmail';

export const morningEmail: Translation<typeof english.morningEmail> = {
  missed_one: '{{count, number}} inspección omitida',
  missed_other: '{{count, number}} inspecciones omitidas',
  dueToday_one: '{{count, number}} inspección vence hoy',
  dueToday_other: '{{count, number}} inspecciones vencen hoy',
  heading: 'Sus sitios el {{date}}',
  titles: {
    missed: 'Omitidas',
    due: 'Vencen al final del día',
  },
  areasAndMore_one: '{{labels}} y {{count, number}} área más',
  areasAndMore_other: '{{labels}} y {{count, number}} áreas más',
  progress: '{{completedCount, number}} de {{requiredCount, number}} hasta ahora',
  omitted_one: 'La página Cobertura tiene {{count, number}} más.',
  omitted_other: 'La página Cobertura tiene {{count, number}} más.',
  lateSync: 'Una inspección que sigue en un teléfono cuenta en cuanto ese teléfono se sincroniza.',
  open: 'Abrir Cobertura',
  footer: 'Recibe este correo porque supervisa estos sitios.',
};
