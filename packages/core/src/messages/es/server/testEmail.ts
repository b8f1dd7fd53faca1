import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/testEmail';

export const testEmail: Translation<typeof english.testEmail> = {
  subject: 'Correo de prueba de Tallywalk',
  heading: 'El correo funciona',
  text: 'Las puntuaciones, las órdenes de trabajo y los escalamientos se envían igual que este mensaje. Use el botón para comprobar que los enlaces también funcionan.',
  button: 'Abrir la consola',
  footer: 'Usted pidió esta prueba el {{time}}.',
};
