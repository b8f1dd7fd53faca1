import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/common/deliveryModes';

export const deliveryModes: Translation<typeof english.deliveryModes> = {
  immediate: { label: 'Cada puntuación', hint: 'Un correo por inspección, al momento.' },
  failures: {
    label: 'Solo las no aprobadas',
    hint: 'Un correo por inspección no aprobada, al momento.',
  },
  daily: {
    label: 'Resumen diario',
    hint: 'Un correo a las {{time}}, tras un día con inspecciones. Las fallas críticas se envían al momento.',
  },
  none: { label: 'Ninguna puntuación', hint: 'Ni siquiera las fallas críticas.' },
};
