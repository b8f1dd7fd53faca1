import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/inspectionReport';

export const inspectionReport: Translation<typeof english.inspectionReport> = {
  title: '{{location}}: informe de inspección',
  fields: {
    inspection: 'Inspección',
    template: 'Plantilla',
    inspector: 'Inspector',
    submitted: 'Enviada',
    passMark: 'Mínimo',
    items: 'Puntos',
  },
  passMark: '{{passThreshold}} de 100',
  progressWithFailures_one: '{{answeredCount}} de {{itemCount}} respondidos, 1 con fallas',
  progressWithFailures_other:
    '{{answeredCount}} de {{itemCount}} respondidos, {{count}} con fallas',
  fixedItems: 'Resuelto desde la inspección',
  needsAttention: 'Requiere atención',
  otherItems: 'Otros puntos',
  allItems: 'Todos los puntos',
  limits: 'Límites: {{limits}}',
  signedBy: 'Firmado por {{name}}',
  nameWithoutSignature: '{{name}} (sin firma dibujada)',
};
