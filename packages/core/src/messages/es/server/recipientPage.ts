import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/recipientPage';

export const recipientPage: Translation<typeof english.recipientPage> = {
  score: 'Puntuación: {{score}} de 100',
  photo: '{{label}}, foto {{photoNumber}} de {{photoCount}}',
  downloadPdf: 'Descargar PDF',
  footer:
    'Hecho con Tallywalk. Cualquier persona con este enlace puede leer el informe durante {{dayCount}} días desde su envío. Descargue el PDF para conservarlo.',
  notFound: {
    title: 'Este enlace no abre ningún informe',
    cause:
      'Un enlace funciona durante {{dayCount}} días, y solo mientras usted esté en la lista de destinatarios del sitio.',
    advice:
      'Si lo copió, revise que esté completo. Si lo está, pida un PDF del informe a quienes enviaron el correo.',
  },
  unavailable: {
    title: 'No podemos abrir el informe en este momento',
    advice: 'El problema es nuestro. Vuelva a intentarlo en un minuto.',
  },
};
