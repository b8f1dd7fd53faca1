import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/appLinks';

export const appLinks: Translation<typeof english.appLinks> = {
  title: 'Continúe en la aplicación',
  workOrderHint: '¿No está en su teléfono? La encontrará en la aplicación, en Órdenes de trabajo.',
  installHint: 'Si no se abre nada, pida la aplicación Tallywalk a su administrador.',
};
