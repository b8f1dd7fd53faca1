import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/pdf';

export const pdf: Translation<typeof english.pdf> = {
  inspectionReport: 'Informe de inspección',
  inspectionFileName: 'Inspección {{names}} {{date}}.pdf',
  pageNumber: 'Página {{pageNumber}} de {{pageCount}}',
};
