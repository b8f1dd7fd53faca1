import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/excusals';

export const excusals: Translation<typeof english.excusals> = {
  title: 'Justificadas',
  description: 'No cuentan como hechas ni como omitidas',
  open: 'Justificar omisiones',
  dialogTitle: 'Justificar omisiones en {{name}}',
  introduction: 'Lo omitido en estos periodos deja de restar cobertura. Lo hecho sigue contando.',
  firstPeriod: 'Primer periodo',
  lastPeriod: 'Último periodo',
  reason: 'Motivo',
  reasonHint: 'Aparece en los informes, también para los clientes.',
  summary_one: 'Esto justifica {{count, number}} inspección omitida.',
  summary_other: 'Esto justifica {{count, number}} inspecciones omitidas.',
  noMisses: 'Allí no se omitió nada en estos periodos',
  submit: 'Justificar',
  saved: 'Las omisiones quedaron justificadas',
  withdraw: 'Retirar',
  withdrawn: 'Esas inspecciones vuelven a contar como omitidas',
};
