import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/templateEditor';

export const templateEditor: Translation<typeof english.templateEditor> = {
  back: 'Todas las plantillas',
  newTitle: 'Plantilla nueva',
  notFound: 'No se encontró esta plantilla',
  subtitle:
    'Versión {{version}}. Los cambios se aplican a las inspecciones nuevas, nunca a puntuaciones pasadas.',
  passMark: 'Aprueba con (0 a 100)',
  itemsTitle: 'Puntos ({{count}})',
  itemsDescription:
    'Los inspectores los ven en este orden. Un peso de 2 cuenta doble en la puntuación.',
  addItem: 'Agregar punto',
  removed: 'Se quitó “{{label}}”',
  undo: 'Deshacer',
  save: 'Guardar plantilla',
  paste: {
    title: 'Pegar una lista',
    description: 'Uno por línea. Se omiten las viñetas, la numeración y las líneas vacías.',
    required: 'Pegue al menos un punto',
    tooMany_one:
      'Una plantilla puede tener {{maxCount}} puntos como máximo. Quite {{count, number}} línea',
    tooMany_other:
      'Una plantilla puede tener {{maxCount}} puntos como máximo. Quite {{count, number}} líneas',
    submit_one: 'Agregar {{count, number}} punto',
    submit_other: 'Agregar {{count, number}} puntos',
    submitEmpty: 'Agregar puntos',
  },
  copyName: 'Copia de {{name}}',
  storedItem: '{{label}}: calificaciones de 0 a {{maxRating}}, peso {{weight}}',
  storedRemoval: '{{label}}: eliminado',
  item: {
    label: {
      heading: 'Texto',
      name: 'Texto del punto {{position}}',
    },
    maxRating: {
      heading: 'Escala',
      name: 'Escala del punto {{position}}',
    },
    weight: {
      heading: 'Peso',
      name: 'Peso del punto {{position}}',
    },
    scale: '0 a {{maxRating}}',
    move: {
      up: 'Subir el punto {{position}}',
      down: 'Bajar el punto {{position}}',
    },
    remove: 'Quitar el punto {{position}}',
  },
};
