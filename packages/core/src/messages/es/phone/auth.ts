import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/auth';

export const auth: Translation<typeof english.auth> = {
  appName: 'Tallywalk',
  tagline: 'Inspecciones que funcionan sin señal',
  signIn: 'Iniciar sesión',
  serverUrl: 'Dirección del servidor',
  serverUrlHint: 'Está en su correo de invitación. Su administrador también la tiene.',
  serverUrlFailed:
    'No se encuentra Tallywalk en esta dirección. Revise la dirección y su conexión.',
  password: 'Contraseña',
  forgotPassword: '¿Olvidó su contraseña?',
  noAccount: '¿No tiene cuenta? Pídala al administrador de su organización.',
  signedOutAsDeactivated: 'Su sesión se cerró porque su cuenta fue desactivada.',
  signInAgain: 'Volver a iniciar sesión',
  signInAgainMessage:
    'Su trabajo está a salvo en este teléfono. Se sincronizará cuando inicie sesión.',
  resetTitle: 'Recuperar contraseña',
  resetMessage:
    'Escriba su correo y le enviaremos un enlace para elegir una nueva contraseña. Si no tiene correo, pida una nueva contraseña a su administrador.',
  sendLink: 'Enviar enlace',
  backToSignIn: 'Volver al inicio de sesión',
  linkSent:
    'Si {{email}} tiene una cuenta, recibirá un enlace. Ábralo, elija una nueva contraseña y luego inicie sesión aquí.',
  linkSentToUsername:
    'Pida a su administrador una nueva contraseña para {{username}}. Si esa cuenta tiene correo, también recibirá allí un enlace.',
  passwordChangeErrors: {
    offline: 'Necesita señal para cambiar su contraseña.',
    unreachable: 'No hay conexión con el servidor. Revise su conexión e intente de nuevo.',
    needs_sign_in: 'Primero vuelva a iniciar sesión.',
    unavailable:
      'Esta cuenta no puede cambiar su contraseña. Consulte al administrador de su organización.',
    rate_limited: 'Demasiados intentos. Espere 15 minutos.',
    unexpected: 'Algo falló en la aplicación. Reiníciela e intente de nuevo.',
    storage_full: 'Este teléfono está lleno. Libere espacio e intente de nuevo.',
  },
  errors: {
    invalid_server_url: 'Escriba una dirección como inspecciones.example.org',
    insecure_server_url: 'La dirección debe empezar con https://',
    invalid_credentials: 'Los datos no coinciden. Revíselos e intente de nuevo.',
    user_inactive: 'Esta cuenta está desactivada. Consulte al administrador de su organización.',
    no_organisation: 'No hay ninguna organización vinculada a esta cuenta',
    upgrade_required: 'Actualice Tallywalk y luego inicie sesión.',
    rate_limited: 'Demasiados intentos. Espere 15 minutos o toque “¿Olvidó su contraseña?”.',
    unreachable: 'No hay conexión con el servidor. Revise su conexión e intente de nuevo.',
    server_error: 'El servidor no respondió bien. Intente de nuevo en un momento.',
    unexpected: 'Algo falló en la aplicación. Reiníciela e intente de nuevo.',
    storage_full: 'Este teléfono no pudo guardar su sesión. Libere espacio e intente de nuevo.',
  },
};
