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
  "storedScale": "{{ratings}}; falla con: {{failingRatings}}",
  "storedChange": "{{label}}: modificado",
  "storedRemoval": "{{label}}: eliminado",
  "addSection": "Agregar sección",
  "optionsHeading": "Ajustes",
  "item": {
    "empty": "Qué revisar",
    "label": "Texto del punto {{position}}",
    "answer": "Respuesta del punto {{position}}",
    "weight": "Peso del punto {{position}}",
    "options": "Ajustes del punto {{position}}",
    "select": "Seleccionar el punto {{position}}",
    "move": "Mover el punto {{position}}",
    "remove": "Quitar el punto {{position}}"
  },
  "heading": {
    "empty": "Sin título",
    "label": "Título de la sección {{position}}",
    "addItem": "Agregar un punto a la sección {{position}}",
    "select": "Seleccionar la sección {{position}}",
    "move": "Mover el título de la sección {{position}}",
    "remove": "Quitar el título de la sección {{position}}"
  },
  "drag": {
    "role": "control para arrastrar",
    "instructions": "Pulse Espacio para tomarlo, las flechas para moverlo y Espacio para soltarlo. Escape cancela.",
    "start": "Tomó “{{name}}”",
    "before": "Antes de “{{name}}”",
    "after": "Después de “{{name}}”",
    "end": "Soltó “{{name}}”",
    "cancel": "No se movió nada"
  },
  "bulk": {
    "all": "Todo",
    "selectAll": "Seleccionar todos los puntos",
    "clear": "Quitar la selección",
    "menu_one": "Editar {{count, number}} punto",
    "menu_other": "Editar {{count, number}} puntos",
    "change": "Cambiar respuesta y ajustes",
    "move": "Mover",
    "addHeading": "Agregar un título arriba",
    "remove": "Quitar",
    "changeTitle_one": "Cambiar {{count, number}} punto",
    "changeTitle_other": "Cambiar {{count, number}} puntos",
    "unchanged": "Sin cambios",
    "reasonsHint": "Uno por línea. Reemplazan los motivos que tengan estos puntos.",
    "apply": "Aplicar",
    "moveTitle": "Mover la selección",
    "destination": "Destino",
    "top": "Al principio",
    "afterItem": "Después de {{position}}. {{label}}",
    "afterHeading": "Al inicio de “{{label}}”",
    "changed_one": "Se cambió {{count, number}} punto",
    "changed_other": "Se cambiaron {{count, number}} puntos",
    "moved_one": "Se movió {{count, number}} punto",
    "moved_other": "Se movieron {{count, number}} puntos",
    "removed_one": "Se quitó {{count, number}} punto",
    "removed_other": "Se quitaron {{count, number}} puntos"
  },
};
