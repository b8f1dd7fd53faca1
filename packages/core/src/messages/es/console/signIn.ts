import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/signIn';

export const signIn: Translation<typeof english.signIn> = {
  title: 'Iniciar sesión',
  phoneHint: 'Para hacer una inspección o un trabajo, use la app Tallywalk en su teléfono.',
  submit: 'Iniciar sesión',
  forgotPassword: '¿Olvidó su contraseña?',
  invalidCredentials: 'El correo, el usuario o la contraseña son incorrectos.',
  noOrganisation: 'Esta cuenta no está vinculada a ninguna organización',
  phoneOnly:
    'Esta página es para supervisores, administradores y clientes. Inicie sesión con los mismos datos en la app Tallywalk de su teléfono.',
  expired: {
    title: 'Vuelva a iniciar sesión',
    text: 'Su sesión terminó. Inicie sesión para continuar.',
  },
  otherUser:
    '{{name}} tiene la sesión abierta en este navegador. Si inicia sesión aquí, la reemplazará.',
};
