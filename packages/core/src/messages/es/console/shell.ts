import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/shell';

export const shell: Translation<typeof english.shell> = {
  setup: 'Configuración',
  adminsOnly: {
    title: 'Esta página es para administradores',
    description: 'Pida a un administrador que haga el cambio o que le dé el rol de administrador.',
  },
  skipLink: 'Saltar al contenido',
  menu: 'Menú',
  notFound: {
    pageTitle: 'Página no encontrada',
    title: 'No hay ninguna página en esta dirección',
    description: 'Si siguió un enlace, compruebe que se copió completo.',
  },
  mainNavigation: 'Principal',
  signOut: 'Cerrar sesión',
  tagline: 'Inspecciones, informes y órdenes de trabajo',
};
