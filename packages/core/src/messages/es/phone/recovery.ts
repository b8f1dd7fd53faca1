import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/recovery';

export const recovery: Translation<typeof english.recovery> = {
  startErrors: {
    unreadable: {
      title: 'No se puede abrir su trabajo guardado',
      message: 'No se ha eliminado nada. Desbloquee o reinicie su teléfono e intente de nuevo.',
    },
    newer_version: {
      title: 'Actualice Tallywalk',
      message:
        'Su trabajo se guardó con una versión más nueva de la aplicación. Está a salvo y se abrirá cuando actualice. No desinstale la aplicación: eso elimina el trabajo sin enviar.',
    },
    migration_failed: {
      title: 'Esta actualización no pudo abrir su trabajo',
      message:
        'Su trabajo sigue en este teléfono. Avise a su administrador e instale la próxima actualización. No desinstale la aplicación: eso elimina el trabajo sin enviar.',
    },
    storage_full: {
      title: 'Este teléfono está lleno',
      message:
        'Su trabajo está a salvo. Elimine algunos videos u otras aplicaciones e intente de nuevo.',
    },
    unexpected: {
      title: 'Algo falló',
      message:
        'No se ha eliminado nada. Intente de nuevo y avise a su administrador si se repite. No desinstale la aplicación: eso elimina el trabajo sin enviar.',
    },
  },
  crashTitle: 'Algo falló',
  crashMessage:
    'Sus borradores y su trabajo sin enviar siguen en este teléfono. Reinicie para continuar.',
  restart: 'Reiniciar',
  retryFailed: 'Aún no se puede abrir.',
  signOutMessage:
    'El trabajo sin enviar queda en este teléfono. Nadie lo recibe hasta que usted vuelva a iniciar sesión aquí.',
  reset: 'Restablecer la aplicación',
  resetTitle: '¿Eliminar lo que no se puede abrir?',
  resetMessage:
    'Pueden ser todos sus borradores y todo lo que aún no se envió. No se puede deshacer. El trabajo sincronizado queda en el servidor.',
  confirmReset: 'Eliminar y restablecer',
  resetFailed: 'No se pudo restablecer la aplicación. Reinicie su teléfono e intente de nuevo.',
};
