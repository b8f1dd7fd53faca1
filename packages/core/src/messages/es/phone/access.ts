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
  noSitesToReport:
    'Los informes cubren sus sitios y usted no tiene ninguno. Si los necesita, consulte a su administrador.',
  noSitesForOrder:
    'Puede reportar una falla en sus sitios o donde tenga una orden de trabajo. Pida un sitio a su administrador.',
  otherStaff: 'No es de este sitio',
  formerSiteDraft:
    'Usted ya no tiene este sitio. Esta inspección se envía de todos modos y luego se quita de su teléfono.',
  formerSiteRound:
    'Usted ya no tiene este sitio, así que su ronda terminó. Sus inspecciones se envían de todos modos y luego se quitan de su teléfono.',
  formerSiteInspection:
    'Esta inspección está guardada en el servidor. Como usted ya no tiene su sitio, no está en su teléfono.',
};
