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
  region: 'Región',
  regions: {
    'en-GB': {
      name: 'Inglés (Reino Unido)',
      description:
        'Primero el día, reloj de 24 horas y papel A4. Los correos van en inglés, salvo que quien los recibe haya elegido un idioma.',
    },
    'en-US': {
      name: 'Inglés (Estados Unidos)',
      description:
        'Primero el mes (solo en inglés), reloj de 12 horas y papel carta. Los correos van en inglés, salvo que quien los recibe haya elegido un idioma.',
    },
    es: {
      name: 'Español',
      description:
        'Primero el día, reloj de 24 horas y papel A4. Los correos van en español, salvo que quien los recibe haya elegido un idioma.',
    },
  },
};
