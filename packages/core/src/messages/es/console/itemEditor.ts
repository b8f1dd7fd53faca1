import type { Translation } from '../../catalogueTypes';
import type * as english from '../../en/console/itemEditor';

export const itemEditor: Translation<typeof english.itemEditor> = {
  scale: '0 a {{maxRating}}',
  customLabels: 'Sus propias palabras',
  answerGroups: {
    rating: 'Calificación',
    other: 'Otras respuestas',
  },
  types: {
    number: 'Número',
    choice: 'Selección',
    text: 'Texto',
    signature: 'Firma',
  },
  fields: {
    label: 'Texto',
    answer: 'Respuesta',
    weight: 'Peso',
    ratingLabels: 'Palabras de los botones',
    minValue: 'Mínimo',
    maxValue: 'Máximo',
    unit: 'Unidad',
    options: 'Opciones',
    allowsMultiple: 'Permitir más de una',
    isRequired: 'Obligatorio',
    isCritical: 'Crítico',
    photoRequirement: 'Foto',
    failureReasons: 'Motivos de falla',
    guidance: 'Indicaciones',
  },
  hints: {
    ratingLabels: 'Una por línea, de la peor a la mejor.',
    options: 'Una por línea. La selección se registra, pero no puntúa.',
    limits: 'Un número fuera de un límite falla. Sin límites, se registra pero no puntúa.',
    isRequired: 'No se puede enviar sin una respuesta o N/A.',
    isCritical: 'Si falla, la inspección no aprueba, sea cual sea su puntuación.',
    failureReasons: 'Uno por línea, como “Manchas”. Los inspectores los tocan en vez de escribir.',
    guidance: 'Qué revisar. Los inspectores las abren cuando las necesitan.',
  },
  flags: {
    yes: 'Sí',
    no: 'No',
  },
  photoRequirements: {
    none: 'Opcional',
    on_failure: 'Requiere foto si falla',
    always: 'Requiere foto',
  },
  failure: {
    label: 'Falla con',
    criticalLabel: '¿Con qué calificación hace fallar la inspección?',
    choose: 'Elija una calificación',
    automatic: 'Según el mínimo: {{ratings}}',
    orWorse: '{{rating}} o peor',
    never: 'Nunca',
  },
  errors: {
    labelCount: 'Escriba de 2 a {{maxCount}} calificaciones, una por línea',
    criticalRating: 'Elija con qué calificación falla este punto crítico',
    criticalLimit: 'Un número crítico necesita un límite',
  },
  summary: {
    invalid: 'Revise sus ajustes',
    options_one: '{{count, number}} opción',
    options_other: '{{count, number}} opciones',
    reasons_one: '{{count, number}} motivo',
    reasons_other: '{{count, number}} motivos',
  },
  preview: {
    title: 'En el teléfono',
    hint: 'Pruebe una calificación',
    chooseAny: 'Elija una o varias',
    number: 'Número',
    text: 'Su respuesta',
    signature: 'Firmar',
    note: 'Agregar una nota',
  },
  requirements: {
    required: 'Obligatorio',
    optional: 'Opcional',
  },
};
