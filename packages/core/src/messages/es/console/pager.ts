import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/pager';

export const pager: Translation<typeof english.pager> = {
  previous: {
    page: 'Página anterior',
    photo: 'Foto anterior',
    sites: 'Sitios anteriores',
  },
  next: {
    page: 'Página siguiente',
    photo: 'Foto siguiente',
    sites: 'Sitios siguientes',
  },
  printNote: 'Las demás páginas de la lista no están en esta impresión.',
  pageNumber: 'Página {{pageNumber}}',
  range: '{{first, number}}–{{last, number}} de {{total, number}}',
};
