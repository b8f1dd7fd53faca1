import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/userImport';

export const userImport: Translation<typeof english.userImport> = {
  createdUsers_one: '{{count, number}} usuario nuevo',
  createdUsers_other: '{{count, number}} usuarios nuevos',
  updatedUsers_one: '{{count, number}} usuario con cambios',
  updatedUsers_other: '{{count, number}} usuarios con cambios',
  notices: {
    allSites_one: '{{count, number}} persona tendría todos los sitios: {{names}}.',
    allSites_other: '{{count, number}} personas tendrían todos los sitios: {{names}}.',
    admin_one: '{{count, number}} persona sería administradora: {{names}}.',
    admin_other: '{{count, number}} personas serían administradoras: {{names}}.',
  },
  confirm: {
    title_one: '¿Enviar {{count, number}} invitación?',
    title_other: '¿Enviar {{count, number}} invitaciones?',
    text: 'Cada usuario nuevo con correo recibe ahora un enlace para elegir su contraseña.',
    submit: 'Importar e invitar',
  },
  allSites: 'Todos los sitios',
  noSites: 'Sin sitios',
  roleFor: 'Rol para “{{value}}”',
  chooseRole: 'Elija un rol',
  unknownSite: 'Ningún sitio se llama “{{value}}”',
  unknownRole: 'Elija un rol para “{{value}}”',
  unknownLanguage: '“{{value}}” no es inglés ni español',
  ambiguousUser: 'Más de un usuario coincide con esta fila. Indique un solo correo o usuario',
  differentSignInName: '{{name}} inicia sesión como {{value}}. Cámbielo en Usuarios',
  repeatedName:
    'La fila {{row}} tiene el mismo nombre. Agregue un correo o un usuario a estas filas',
  repeatedSignInName: 'La fila {{row}} tiene el mismo correo o usuario, con otros datos',
  repeatedUser: 'Es la misma persona de la fila {{row}}, con los sitios de ambas filas',
  ownRole: 'Una importación no puede cambiar su propio rol',
  clientSites: 'Un cliente no puede tener todos los sitios. Indique los suyos',
  inactive: 'Este usuario está desactivado, y así queda',
  remark: 'Tiene una sola celda, así que parece una nota',
  sameName: 'Otro usuario ya tiene este nombre',
  passwords: {
    title: 'Contraseñas iniciales',
    description:
      'Para las personas sin correo. Solo se muestran ahora: imprima la hoja, recórtela y entregue a cada persona la suya.',
    instructions: 'Inicie sesión en Tallywalk con estos datos y luego elija su propia contraseña.',
    server: 'Dirección del servidor',
    leave: '¿Ya imprimió las contraseñas?',
    leaveText: 'No se pueden mostrar de nuevo. Si se pierde una, cree otra en Usuarios.',
    leaveSubmit: 'Continuar',
  },
};
