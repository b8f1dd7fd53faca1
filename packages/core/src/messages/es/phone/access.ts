import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/phone/access';

export const access: Translation<typeof english.access> = {
  useConsole:
    'Esta aplicación es para el personal. Para ver sus informes, abra {{consoleUrl}} en un navegador.',
  openConsole: 'Abrir mis informes',
  clientBanner:
    'Ahora tiene una cuenta de cliente. La sesión se cerrará cuando se envíe su trabajo.',
  clientUnsentWork:
    'Este trabajo no se envió. Queda en este teléfono y podrá enviarlo si su administrador le devuelve un rol de personal.',
};
