import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/users';

export const users: Translation<typeof english.users> = {
  subtitle: 'Quién puede iniciar sesión, qué puede hacer y dónde',
  search: 'Buscar usuarios',
  add: 'Agregar usuario',
  role: 'Rol',
  onlyUser:
    'Por ahora solo está usted. Agregue a sus inspectores y a quienes arreglan lo que ellos encuentran.',
  ownAccount: '(usted)',
  statuses: {
    active: 'Activo',
    deactivated: 'Desactivado',
    removed: 'Retirado',
  },
  invitation: {
    retrying: 'Se reintentará invitar',
    pending: 'Enviando invitación',
    sent: 'Invitado',
    failed: 'Falló la invitación',
    expired: 'Invitación vencida',
  },
  resendInvitation: 'Reenviar la invitación',
  invitationSent: 'Se está enviando una invitación a {{email}}',
  invitationNotNeeded: '{{name}} ya no necesita una invitación.',
  reactivate: 'Reactivar',
  reactivated: 'Se reactivó a {{name}}',
  signOut: {
    label: 'Cerrar todas sus sesiones',
    title: '¿Cerrar todas las sesiones de {{name}}?',
    success: 'Se cerraron todas las sesiones de {{name}}',
    activeText:
      'Úselo si se pierde un teléfono. Todos sus teléfonos y navegadores dejan de sincronizar hasta que vuelva a iniciar sesión. Mientras tanto, el trabajo sin enviar se queda en el teléfono.',
    inactiveText:
      'Un teléfono puede enviar el trabajo que guarda hasta 30 días después de la desactivación. Cerrar sus sesiones lo impide de inmediato: las inspecciones y notas sin enviar no llegarán.',
  },
  saved: 'Se guardaron los datos de {{name}}',
  roleDescriptions: {
    inspector: 'Hace inspecciones y crea órdenes de trabajo en la app del teléfono.',
    assignee: 'Recibe órdenes de trabajo y las completa en la app del teléfono.',
    supervisor:
      'Inspecciona, gestiona las órdenes de trabajo de sus sitios y consulta aquí los informes.',
    admin: 'Hace todo lo que hace un supervisor, en todos los sitios, y cambia la configuración.',
    client: 'Consulta aquí los informes y las inspecciones de sus propios sitios.',
  },
  dialog: {
    editTitle: 'Editar usuario',
    invite: 'Enviar invitación',
    invitesNewAddress: 'Cerrar sus sesiones e invitar a la dirección nueva',
    clearsPassword: 'Cerrar sus sesiones y borrar su contraseña',
    newAddressHint:
      'La contraseña anterior deja de funcionar. Desmarque esto solo si ambas direcciones son de la misma persona.',
    setsNewPassword: 'Poner una contraseña nueva',
    setsFirstPassword: 'Poner una contraseña inicial en vez de invitar por correo',
    firstPasswordHint:
      'Al menos {{minLength}} caracteres. Comuníquesela usted: no se envía por correo.',
    newPasswordHint:
      'Al menos {{minLength}} caracteres. Comuníquesela usted: no se envía por correo. Se cerrarán todas las sesiones de esta persona.',
    automaticLanguage: 'Automático',
    languageHint:
      'Automático sigue a su teléfono o navegador, y usa el idioma de la organización en los correos. La persona también puede cambiarlo.',
  },
};
