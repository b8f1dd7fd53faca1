import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/emailLayout';

export const emailLayout: Translation<typeof english.emailLayout> = {
  preferences: 'Elegir qué recibe o cancelar la suscripción',
  turnOff: 'Desactivar este correo',
  signature: 'Enviado por Tallywalk para {{organisationName}}',
};
