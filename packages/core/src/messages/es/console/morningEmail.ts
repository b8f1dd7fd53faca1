import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/morningEmail';

export const morningEmail: Translation<typeof english.morningEmail> = {
  title: 'Correo de la mañana',
  description: 'Llega a las 7 de la mañana, los días en que hay algo que informar.',
  label: 'Avisarme de lo omitido en mis sitios y de lo que vence hoy',
  on: 'El correo de la mañana está activado',
  off: 'El correo de la mañana está desactivado',
};
