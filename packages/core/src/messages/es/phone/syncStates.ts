import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/syncStates';

export const syncStates: Translation<typeof english.syncStates> = {
  labels: {
    waiting_for_signal: 'Esperando señal',
    waiting_for_server: 'Esperando al servidor',
    waiting_for_sign_in: 'Falta iniciar sesión',
    waiting_for_retry: 'Se reintentará',
    queued: 'Se enviará pronto',
    sending: 'Enviando',
    refused: 'No se pudo enviar',
    sent: 'Sincronizada',
  },
  advice: {
    waiting_for_signal: 'Se guardó en este teléfono. Abra la aplicación cuando tenga señal.',
    waiting_for_server:
      'Se guardó en este teléfono. La aplicación sigue intentando mientras está abierta.',
    waiting_for_sign_in: 'Se guardó en este teléfono. Su sesión venció.',
    waiting_for_retry:
      'Se guardó en este teléfono, que tuvo un problema al enviar. La aplicación lo intentará de nuevo.',
    refused: 'Se guardó en este teléfono. No se puede enviar hasta que se resuelva un problema.',
  },
  recordTitle: 'No se avisa a nadie hasta que se envíe',
  changesTitle: 'No se avisa a nadie hasta que se envíen sus cambios',
  seeWhy: 'Ver por qué',
  connection: {
    offline: {
      short: 'Sin conexión',
      full: 'Sin conexión. Su trabajo se guarda en este teléfono.',
    },
    unreachable: {
      short: 'El servidor no responde',
      full: 'El servidor no responde. Su trabajo está guardado.',
    },
  },
};
