import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/inactiveAssigneeEmail';

export const inactiveAssigneeEmail: Translation<typeof english.inactiveAssigneeEmail> = {
  heading_one: '{{count}} orden de trabajo de {{name}}',
  heading_other: '{{count}} órdenes de trabajo de {{name}}',
  text: 'La cuenta de {{name}} está desactivada, así que nadie hace este trabajo. Elija otro responsable.',
  openList: 'Abrir la lista',
  wholeList_one: '{{count}} orden de trabajo',
  wholeList_other: '{{count}} órdenes de trabajo',
  partialList: 'Las {{listedCount}} que vencen primero',
  footer: 'Recibe este correo porque usted es administrador.',
};
