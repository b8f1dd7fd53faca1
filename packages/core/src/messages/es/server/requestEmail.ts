import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/requestEmail';

export const requestEmail: Translation<typeof english.requestEmail> = {
  subject: 'Resuelto: {{location}} (solicitud #{{number}})',
  button: 'Ver la solicitud',
  requested: 'Solicitada',
  footer:
    'Recibe este único correo porque se indicó esta dirección en la solicitud. Si no fue usted, ignórelo.',
  assigned: 'Es una solicitud del edificio. Usted es el responsable predeterminado del sitio.',
};
