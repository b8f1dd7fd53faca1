import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/accounts';

export const accounts: Translation<typeof english.accounts> = {
  ownAccount: 'Su cuenta',
  username: 'Nombre de usuario',
  hasUsername: '¿No tiene correo? Dele un nombre de usuario',
  usernameHint:
    'Le sirve para iniciar sesión. Si la app pide la dirección del servidor, es {{address}}',
  optionalEmailHint: 'Déjelo vacío si no tiene. En ese caso no recibirá correos.',
  userWithoutEmail: '{{name}} (sin correo)',
  usernameReset: {
    title: 'Consulte a su administrador',
    text: 'Pida a su administrador una contraseña nueva para {{username}}. Si esa cuenta tiene correo, también recibirá allí un enlace.',
  },
};
