import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/newWorkOrder';

export const newWorkOrder: Translation<typeof english.newWorkOrder> = {
  title: 'Nueva orden de trabajo',
  create: 'Crear orden',
  description: 'Descripción (opcional)',
  wholeSite: 'Todo el sitio',
  requesterName: 'Solicitada por (opcional)',
  requesterEmail: 'Su correo (opcional)',
  created: 'Se creó la orden {{number}}',
  findingAdded: 'Se agregó a {{label}}',
};
