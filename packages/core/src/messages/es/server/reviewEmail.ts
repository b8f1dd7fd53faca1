import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/reviewEmail';

export const reviewEmail: Translation<typeof english.reviewEmail> = {
  subject: 'Revisión mensual de {{location}}: {{period}}',
  figures: 'El mes en cifras',
  attachment:
    'El PDF adjunto muestra qué se inspeccionó, qué se encontró y en cuánto tiempo se resolvió.',
  footer:
    'Recibe este correo el día 3 de cada mes porque {{organisationName}} lo activó para usted.',
};
