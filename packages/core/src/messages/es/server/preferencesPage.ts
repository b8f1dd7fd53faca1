import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/preferencesPage';

export const preferencesPage: Translation<typeof english.preferencesPage> = {
  header: 'Sus correos',
  title: 'Elija qué recibe',
  sites: 'Su elección se aplica en todos los sitios en cuya lista está.',
  noSites:
    'Por ahora no está en la lista de ningún sitio. Su elección se aplicará si se le agrega a una.',
  scores: 'Puntuaciones de las inspecciones',
  unchanged: 'Como ahora, según el sitio',
  review: {
    legend: 'Revisión mensual',
    on: {
      label: 'Recibir la revisión mensual',
      hint: 'Un PDF el día 3 de cada mes.',
    },
    declined: {
      label: 'Permitir la revisión mensual',
      hint: 'Usted la desactivó. Permítala aquí y luego pida a {{organisationName}} que la active.',
    },
  },
  language: 'Idioma',
  save: 'Guardar',
  saved: 'Guardado. Su elección se aplica desde ahora.',
  unsubscribe: {
    title: '¿Dejar de recibir estos correos?',
    text: '{{organisationName}} no le enviará puntuaciones, resúmenes ni revisiones, ni siquiera por una falla crítica.',
    button: 'Cancelar la suscripción',
  },
  unsubscribed: {
    title: 'Canceló su suscripción',
    text: '{{organisationName}} ya no le enviará puntuaciones, resúmenes ni revisiones. Solo usted puede deshacerlo.',
  },
  errors: {
    notFound: {
      title: 'Este enlace no funciona',
      advice:
        'Si lo copió, revise que esté completo. Si lo está, use el enlace al final de su correo más reciente.',
    },
    invalid: {
      title: 'No se cambió nada',
      advice: 'Vuelva a abrir el enlace de su correo y elija en esa página.',
    },
    unavailable: {
      title: 'No podemos hacerlo en este momento',
      advice: 'No se cambió nada. Vuelva a intentarlo en un minuto.',
    },
  },
};
