import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/accountEmail';

export const accountEmail: Translation<typeof english.accountEmail> = {
  invitation: {
    subject: 'Invitación para unirse a {{organisationName}} en Tallywalk',
    heading: 'Le damos la bienvenida, {{name}}',
    introduction:
      '{{organisationName}} usa Tallywalk para inspecciones y órdenes de trabajo. Su rol es {{role}}. Para empezar, elija una contraseña.',
    button: 'Elegir una contraseña',
    footer:
      'Recibió este correo porque un administrador de {{organisationName}} le creó una cuenta. Si es un error, ignórelo.',
  },
  reset: {
    subject: 'Restablezca su contraseña de Tallywalk',
    heading: 'Restablezca su contraseña',
    introduction:
      'Hola, {{name}}. Una contraseña nueva cierra su sesión en todos los dispositivos.',
    phoneNote:
      'El trabajo guardado en su teléfono se conserva y se envía cuando vuelva a iniciar sesión.',
    button: 'Elegir una contraseña nueva',
    footer: 'Si no pidió este correo, ignórelo. Su contraseña no cambia.',
  },
  instructions:
    'El enlace funciona una sola vez, durante {{duration}}. Cuando tenga su contraseña, abra la app Tallywalk en su teléfono e inicie sesión. Escriba la dirección del servidor si la app la pide. Si no tiene la app, pídala a su administrador.',
  clientInstructions:
    'El enlace funciona una sola vez, durante {{duration}}. Cuando tenga su contraseña, inicie sesión para ver los informes de sus sitios en {{url}}',
  serverAddress: 'Dirección del servidor',
  email: 'Correo',
  consoleHint: 'Para ver informes, también puede iniciar sesión desde una computadora en {{url}}',
};
