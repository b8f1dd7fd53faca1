import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/pager';

export const pager: Translation<typeof english.pager> = {
  previous: {
    areas: 'Áreas anteriores',
    schedules: 'Programaciones anteriores',
    page: 'Página anterior',
    photo: 'Foto anterior',
    sites: 'Sitios anteriores',
  },
  next: {
    areas: 'Áreas siguientes',
    schedules: 'Programaciones siguientes',
    page: 'Página siguiente',
    photo: 'Foto siguiente',
    sites: 'Sitios siguientes',
  },
  printNote: 'Las demás páginas de la lista no están en esta impresión.',
  pageNumber: 'Página {{pageNumber}}',
  range: '{{first, number}}–{{last, number}} de {{total, number}}',
};
