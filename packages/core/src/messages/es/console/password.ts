import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/password';

export const password: Translation<typeof english.password> = {
  reset: {
    introduction:
      'Escriba su correo para recibir un enlace y elegir una nueva. Si no tiene correo, consulte a su administrador.',
    submit: 'Enviar el enlace',
    back: 'Volver al inicio de sesión',
    sentTitle: 'Revise su correo',
    sent: 'Si {{email}} tiene una cuenta, recibirá un enlace para elegir una contraseña nueva. Si no llega, revise el correo no deseado o consulte a su administrador.',
    otherAddress: 'Usar otra dirección',
  },
  goToSignIn: 'Ir al inicio de sesión',
  invalidLink: {
    title: 'Este enlace ya no funciona',
    text: 'Venció, ya se usó o no se copió completo. Si ya eligió una contraseña, inicie sesión con ella.',
    newLink: 'Pedir un enlace nuevo',
  },
  choose: {
    title: 'Elija una contraseña',
    introduction: 'Para su cuenta en {{organisationName}}.',
    label: 'Contraseña nueva',
    hint: 'Al menos {{minLength}} caracteres',
    submit: 'Guardar contraseña',
  },
  saved: {
    title: 'Se guardó su contraseña',
    phoneToo: 'Para usar Tallywalk también en su teléfono',
    phoneOnly: 'Ahora inicie sesión en su teléfono',
    openApp: 'Abra la app Tallywalk.',
    enterAddress: 'Si pide la dirección del servidor, escriba {{address}}',
    signIn: 'Inicie sesión como {{email}} con su contraseña nueva.',
  },
};
