import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/organisation';

export const organisation: Translation<typeof english.organisation> = {
  nameHint: 'Aparece en la app del teléfono, en los correos y en los PDF',
  timeZone: {
    label: 'Zona horaria',
    hint: 'Decide en qué día cuenta una inspección. Escriba su país y elija una ciudad que tenga la misma hora que usted',
    noMatches: 'Ninguna zona tiene ese nombre. Este navegador usa',
    useBrowserZone: 'Usar la zona horaria de este navegador, {{timeZone}}',
  },
};
