import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/accounts';

export const accounts: Translation<typeof english.accounts> = {
  signInNameRequired: 'Escriba un correo o un nombre de usuario',
  usernameFormat: 'Un nombre de usuario no puede llevar @',
  usernameInUse: 'Este nombre de usuario ya está en uso. Elija otro',
  adminEmailRequired: 'Un administrador debe tener correo',
  firstPasswordRequired: 'Una persona sin correo necesita que usted le dé una contraseña',
  wrongCurrentPassword: 'Esta no es su contraseña actual',
  signInName: 'Correo o usuario',
  passwordChange: {
    title: 'Cambiar contraseña',
    introduction: 'Su sesión sigue abierta aquí y se cierra en sus otros dispositivos.',
    currentPassword: 'Contraseña actual',
    newPassword: 'Nueva contraseña',
    hint: 'Al menos {{minLength}} caracteres',
    save: 'Guardar contraseña',
    success: 'Se cambió su contraseña',
  },
};
