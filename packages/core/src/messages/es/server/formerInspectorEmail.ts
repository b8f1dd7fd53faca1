import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/server/formerInspectorEmail';

export const formerInspectorEmail: Translation<typeof english.formerInspectorEmail> = {
  withheld: {
    title: 'Una puntuación espera su revisión',
    text: 'Esta inspección llegó de {{name}}, que ya no puede inspeccionar. Su fecha es posterior a la pérdida de ese permiso, así que la puntuación no se envió a nadie. Revísela y envíe la puntuación si es auténtica.',
  },
  released: {
    title: 'De un exinspector',
    text: 'Esta inspección llegó de {{name}}, que ya no puede inspeccionar. La puntuación se envía a los destinatarios del sitio, como siempre.',
  },
  button: 'Abrir la inspección',
  score: 'Puntuación',
  template: 'Plantilla',
  submitted: 'Enviada',
  signOutHint:
    'Para que el teléfono de un usuario desactivado no envíe más, elija Cerrar todas sus sesiones en Usuarios.',
  footer: 'Recibe este correo porque es administrador.',
};
